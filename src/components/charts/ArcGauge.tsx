import { arc, pointRadial } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme';
import { clamp } from '@domain/math';

import { ChartFrame } from './ChartFrame';

const RADIUS = 60;
const THICKNESS = 12;
const MARKER_RADIUS = 8;
const CENTER = RADIUS + MARKER_RADIUS + 2;
const HEIGHT = CENTER + MARKER_RADIUS + 2;

interface ArcGaugeProps {
  /** Equal bands, from left to right. */
  bandColors: readonly string[];
  /** Position of the marker, from 0 to 1. */
  fraction: number;
  summary: string;
  children: ReactNode;
}

function computeAngle(fraction: number): number {
  return Math.PI * (clamp(fraction, 0, 1) - 0.5);
}

export function ArcGauge({ bandColors, fraction, summary, children }: ArcGaugeProps) {
  const [markerX, markerY] = pointRadial(computeAngle(fraction), RADIUS);
  return (
    <ChartFrame summary={summary} style={styles.gauge}>
      <Svg width={2 * CENTER} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${CENTER} ${CENTER})`}>
          {bandColors.map((color, index) => {
            const path = arc()({
              innerRadius: RADIUS - THICKNESS / 2,
              outerRadius: RADIUS + THICKNESS / 2,
              startAngle: computeAngle(index / bandColors.length),
              endAngle: computeAngle((index + 1) / bandColors.length),
              padAngle: 0.025,
            });
            return <Path key={color} d={path ?? ''} fill={color} />;
          })}
          <Circle
            cx={markerX}
            cy={markerY}
            r={MARKER_RADIUS}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={3}
          />
        </G>
      </Svg>
      {children}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 2 * CENTER, minHeight: HEIGHT, paddingTop: 30, alignItems: 'center' },
});
