import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, type ColorName } from '@/theme';
import { resampleLevels } from '@domain/media/waveform';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

interface AudioWaveformProps {
  /** Input levels from 0 to 1. */
  levels: readonly number[];
  /** The played fraction of a stored recording, or `live` to scroll the newest levels in. */
  progress: number | 'live';
  height?: number;
  activeColor?: ColorName;
  inactiveColor?: ColorName;
}

function buildBars(levels: readonly number[], progress: number | 'live', barCount: number) {
  if (progress === 'live') {
    const recentLevels = levels.slice(-barCount);
    return Array.from({ length: barCount }, (_, index) => ({
      level: recentLevels[index] ?? 0,
      isActive: index < recentLevels.length,
    }));
  }
  // A quiet recording is scaled up to its own peak so that its shape stays visible.
  const peakLevel = Math.max(0.1, ...levels);
  return resampleLevels(levels, barCount).map((level, index) => ({
    level: level / peakLevel,
    isActive: index < progress * barCount,
  }));
}

/** Fills the width of its parent column. */
export function AudioWaveform({
  levels,
  progress,
  height = 28,
  activeColor = 'primary',
  inactiveColor = 'chipBorder',
}: AudioWaveformProps) {
  const { width, handleLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.waveform, { height }]}>
      {buildBars(levels, progress, Math.floor(width / BAR_PITCH)).map((bar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, bar.level * height),
              backgroundColor: colors[bar.isActive ? activeColor : inactiveColor],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
