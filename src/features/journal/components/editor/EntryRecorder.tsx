import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AudioWaveform } from '@/components/audio/AudioWaveform';
import { AppText, Column, IconButton } from '@/components/ui';
import { useAudioRecording, type Recording } from '@/hooks/useAudioRecording';
import { colors, spacing } from '@/theme';
import { formatDuration } from '@domain/format/dates';
import { MAX_AUDIO_DURATION_MS } from '@domain/media/media';
import { MINUTE_MS } from '@domain/time';

const CAPTIONS = {
  idle: `Tap to record, up to ${MAX_AUDIO_DURATION_MS / MINUTE_MS} minutes`,
  recording: 'Recording. Tap to stop.',
  failed: 'Your phone didn’t save that recording. Tap to try again.',
};

interface EntryRecorderProps {
  onRecordingChange: (isRecording: boolean) => void;
  onComplete: (recording: Recording) => void;
}

export function EntryRecorder({ onRecordingChange, onComplete }: EntryRecorderProps) {
  const { status, durationMs, levels, startRecording, stopRecording } = useAudioRecording({
    // Any audio entry can be identified later, which speech processing would prevent.
    profile: 'wildlife',
    maxDurationMs: MAX_AUDIO_DURATION_MS,
    onComplete,
  });
  const isRecording = status === 'recording';
  useEffect(() => onRecordingChange(isRecording), [isRecording, onRecordingChange]);

  return (
    <Column align="center" gap="md" style={styles.recorder}>
      <AppText variant="display" color="textOnDark" role="timer">
        {formatDuration(durationMs)}
      </AppText>
      <AudioWaveform
        levels={levels}
        progress="live"
        height={48}
        activeColor="goldOnGreen"
        inactiveColor="translucentWhite"
      />
      <IconButton
        icon={isRecording ? Square : Mic}
        label={isRecording ? 'Stop recording' : 'Start recording'}
        variant="gold"
        size={64}
        onPress={isRecording ? stopRecording : startRecording}
      />
      <AppText variant="caption" color="primaryTint" align="center" aria-live="polite">
        {CAPTIONS[status]}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  recorder: { padding: spacing.lg, backgroundColor: colors.primaryStrong },
});
