import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';

import { AudioWaveform } from '@/components/audio/AudioWaveform';
import { Landscape } from '@/components/landscape/Landscape';
import { AppText, Card, Column, Notice, RingMeter, showToast, Touchable } from '@/components/ui';
import { useAudioRecording, type Recording } from '@/hooks/useAudioRecording';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { colors, radii, spacing } from '@/theme';
import { formatDuration } from '@domain/format/dates';
import {
  MAX_STORY_DURATION_MS,
  MIN_STORY_DURATION_MS,
  STORY_REFUSALS,
} from '@domain/stories/story';

export function RecorderCard({ onComplete }: { onComplete: (recording: Recording) => void }) {
  const { status, durationMs, levels, startRecording, stopRecording } = useAudioRecording({
    profile: 'speech',
    maxDurationMs: MAX_STORY_DURATION_MS,
    onComplete(recording) {
      if (recording.durationMs >= MIN_STORY_DURATION_MS) return onComplete(recording);
      showToast(`That was too short. ${STORY_REFUSALS.invalidRecording.userMessage}`, 'error');
    },
  });
  const isRecording = status === 'recording';
  useDiscardGuard({
    hasUnsavedWork: isRecording,
    title: 'Discard this recording?',
    message: 'Stop the recording first to keep it.',
    cancelLabel: 'Keep recording',
  });

  return (
    <Card padding="none" style={styles.card}>
      <Landscape seed={0} style={styles.landscape} />
      <Column align="center" gap="md" style={styles.controls}>
        <Column align="center">
          <AppText variant="display" color="textOnDark" role="timer">
            {formatDuration(isRecording ? durationMs : 0)}
          </AppText>
          <AppText color="primaryTint" align="center">
            {isRecording
              ? `Recording. Stops by itself at ${formatDuration(MAX_STORY_DURATION_MS)}`
              : 'Tap the microphone to begin'}
          </AppText>
        </Column>
        <AudioWaveform
          levels={isRecording ? levels : []}
          progress="live"
          height={44}
          activeColor="goldOnGreen"
          inactiveColor="translucentWhite"
        />
        <RingMeter
          fraction={isRecording ? durationMs / MAX_STORY_DURATION_MS : 0}
          size={100}
          thickness={5}
          color="goldOnGreen"
          trackColor="translucentWhite"
        >
          <Touchable
            aria-label={isRecording ? 'Stop recording' : 'Start recording'}
            onPress={isRecording ? stopRecording : startRecording}
            style={[styles.recordButton, isRecording && styles.stopButton]}
          >
            {isRecording ? (
              <Square size={28} color={colors.red} fill={colors.red} />
            ) : (
              <Mic size={32} color={colors.primaryStrong} />
            )}
          </Touchable>
        </RingMeter>
        {status === 'failed' && (
          <Column style={styles.failure}>
            <Notice tone="red" message="Your phone couldn’t record that. Please try again." />
          </Column>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  landscape: { flexGrow: 1, minHeight: 140 },
  controls: {
    marginTop: -spacing.sm,
    backgroundColor: colors.primaryStrong,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  recordButton: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnGreen,
  },
  stopButton: { backgroundColor: colors.card },
  failure: { alignSelf: 'stretch' },
});
