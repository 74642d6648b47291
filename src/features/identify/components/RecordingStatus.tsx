import { StyleSheet, View } from 'react-native';

import { AudioWaveform } from '@/components/audio/AudioWaveform';
import { AppText, Column, Row } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii } from '@/theme';
import { formatDuration } from '@domain/format/dates';
import { MAX_BIRD_CALL_DURATION_MS } from '@domain/identification/contracts';

interface RecordingStatusProps {
  isRecording: boolean;
  durationMs: number;
  levels: readonly number[];
  /** The instruction below the timer. */
  guidance: string;
}

export function RecordingStatus({
  isRecording,
  durationMs,
  levels,
  guidance,
}: RecordingStatusProps) {
  const { height: waveformHeight, handleLayout } = useLayoutSize();
  return (
    <Column flex={1} justify="space-evenly" gap="sm" style={styles.status}>
      <Column>
        <AppText variant="display" role="heading" color="textOnDark" align="center">
          {isRecording ? 'Listening…' : 'Hear a bird?'}
        </AppText>
        <AppText variant="body" color="primaryTint" align="center">
          Point your phone at the bird and keep still.
        </AppText>
      </Column>
      <View onLayout={handleLayout} style={styles.waveformFrame}>
        <View style={StyleSheet.absoluteFill}>
          <AudioWaveform
            levels={levels}
            progress="live"
            height={waveformHeight}
            activeColor="goldOnGreen"
            inactiveColor="primaryMuted"
          />
        </View>
      </View>
      <Column align="center">
        <Row accessible gap="sm">
          {isRecording && <View style={styles.indicator} />}
          <AppText variant="display" color="textOnDark">
            {formatDuration(durationMs)}
          </AppText>
          <AppText color="primaryTint">of {formatDuration(MAX_BIRD_CALL_DURATION_MS)}</AppText>
        </Row>
        <AppText color="textOnDark" align="center" aria-live="polite">
          {guidance}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { maxHeight: 450 },
  waveformFrame: { flex: 1, maxHeight: 140 },
  indicator: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.red },
});
