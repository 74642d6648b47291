import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/theme';
import { formatShare } from '@domain/format/numbers';

import { AppText, Column, Row } from '../ui';
import { ChartFrame } from './ChartFrame';
import { summarizeSegments, type ChartSegment } from './chartSegment';
import { ColorSwatch } from './ColorSwatch';

const SIZE = 128;
const RADII = { outerRadius: SIZE / 2, innerRadius: SIZE / 2 - 20 };

const computeSlices = pie<ChartSegment>()
  .value(segment => segment.share)
  .sort(null)
  .padAngle(0.025);

interface DonutChartProps {
  segments: ChartSegment[];
  /** Centered inside the ring. */
  children: ReactNode;
}

export function DonutChart({ segments, children }: DonutChartProps) {
  return (
    <ChartFrame summary={summarizeSegments(segments)} style={styles.chart}>
      <Column align="center" justify="center" style={styles.ring}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          {computeSlices(segments).map(({ data, ...angles }) => (
            <Path key={data.label} d={arc()({ ...angles, ...RADII }) ?? ''} fill={data.color} />
          ))}
        </Svg>
        {children}
      </Column>
      <Column gap="sm" style={styles.legend}>
        {segments.map(({ label, share, color }) => (
          <Row key={label} gap="sm">
            <ColorSwatch color={color} />
            <AppText color="textSecondary" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="smallStrong">{formatShare(share)}</AppText>
          </Row>
        ))}
      </Column>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  ring: { width: SIZE, height: SIZE },
  legend: { flexGrow: 1, flexBasis: 140 },
  legendLabel: { flex: 1 },
});
