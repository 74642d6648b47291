import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AudioWaveform } from '@/components/audio/AudioWaveform';
import { AppText, Column, Row, Touchable } from '@/components/ui';
import { useAudioPlayback } from '@/hooks/useAudioPlayback';
import { colors, radii } from '@/theme';
import { formatDuration } from '@domain/format/dates';
import type { Story } from '@domain/stories/story';
import { SECOND_MS } from '@domain/time';

/** A file can be slightly longer than the duration that the recorder reported. */
const DURATION_TOLERANCE_MS = 3 * SECOND_MS;

interface StoryPlayerProps {
  story: Story;
  /** Playback stops when this becomes false. */
  isActive: boolean;
  /** Whether playback starts when `isActive` becomes true. */
  isAutoPlayEnabled: boolean;
  isCompact: boolean;
}

export function StoryPlayer({ story, isActive, isAutoPlayEnabled, isCompact }: StoryPlayerProps) {
  const { status, positionMs, startPlayback, stopPlayback, togglePlayback } = useAudioPlayback({
    mediaId: story.mediaId,
  });

  const handleActivation = useEffectEvent(() => {
    if (isAutoPlayEnabled) startPlayback();
  });
  useEffect(() => {
    if (!isActive) return;
    handleActivation();
    return stopPlayback;
  }, [isActive, stopPlayback]);

  // The server checks only the declared duration, so the player enforces it.
  const isPastDuration = positionMs > story.durationMs + DURATION_TOLERANCE_MS;
  useEffect(() => {
    if (isPastDuration) stopPlayback();
  }, [isPastDuration, stopPlayback]);

  const isStarted = status === 'playing' || status === 'loading';
  const Icon = isStarted ? Pause : Play;
  const buttonSize = isCompact ? 52 : 64;

  return (
    <Row gap="lg" align="flex-start">
      <Touchable
        aria-label={isStarted ? 'Pause story' : 'Play story'}
        aria-busy={status === 'loading'}
        onPress={togglePlayback}
        style={[styles.playButton, { width: buttonSize, height: buttonSize }]}
      >
        {status === 'loading' ? (
          <ActivityIndicator color={colors.primaryStrong} />
        ) : (
          <Icon size={26} color={colors.primaryStrong} fill={colors.primaryStrong} />
        )}
      </Touchable>
      <Column flex={1} gap="xs">
        <AudioWaveform
          levels={story.waveform}
          progress={positionMs / story.durationMs}
          height={isCompact ? 34 : 60}
          activeColor="goldOnGreen"
          inactiveColor="primaryMuted"
        />
        <Row justify="space-between">
          {status === 'failed' ? (
            <AppText variant="captionStrong" color="redTint" role="alert" style={styles.failure}>
              Couldn’t play this. Try again.
            </AppText>
          ) : (
            <AppText variant="caption" color="textOnDark">
              {formatDuration(positionMs)}
            </AppText>
          )}
          <AppText variant="caption" color="textOnDark">
            {formatDuration(story.durationMs)}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  failure: { flexShrink: 1 },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnGreen,
  },
});
