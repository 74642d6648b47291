import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { useAudioPlayback } from '@/hooks/useAudioPlayback';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MediaLocator } from '@/hooks/useMediaUrl';
import { formatDuration } from '@domain/format/dates';

import { AppText, Column, IconButton, Row } from '../ui';
import { AudioWaveform } from './AudioWaveform';

interface PlaybackBarProps {
  locator: MediaLocator;
  durationMs: number;
  waveform: readonly number[];
}

export function PlaybackBar({ locator, durationMs, waveform }: PlaybackBarProps) {
  const { status, positionMs, togglePlayback } = useAudioPlayback(locator);
  const isOnline = useIsOnline();
  const isPlaying = status === 'playing';

  return (
    <Row gap="sm">
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause recording' : 'Play recording'}
        variant="primary"
        size={40}
        isLoading={status === 'loading'}
        onPress={togglePlayback}
      />
      <Column flex={1}>
        {status === 'failed' ? (
          <AppText variant="caption" color="redText" role="alert">
            {isOnline ? 'Couldn’t play this. Try again.' : 'Reconnect to play this.'}
          </AppText>
        ) : (
          <AudioWaveform levels={waveform} progress={positionMs / durationMs} />
        )}
      </Column>
      <AppText variant="caption" color="textSecondary">
        {formatDuration(positionMs > 0 ? positionMs : durationMs)}
      </AppText>
    </Row>
  );
}
