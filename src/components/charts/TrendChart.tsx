import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, fonts, textVariants } from '@/theme';

import { ChartFrame } from './ChartFrame';

const INSETS = { top: 8, bottom: 22, side: 16, valueAxis: 44 };
const YEAR_LABEL_WIDTH = 38;
const VALUE_TICK_COUNT = 3;
const AXIS_TEXT_PROPS = {
  fontFamily: fonts.regular,
  fontSize: textVariants.caption.fontSize,
  fill: colors.textSecondary,
};

export interface TrendPoint {
  year: number;
  value: number;
}

interface TrendChartProps {
  /** At least two, ascending by year. */
  points: TrendPoint[];
  height: number;
  formatValue: (value: number) => string;
  /** Adds a value axis. */
  formatTick?: (value: number) => string;
}

export function TrendChart({ formatValue, ...plotProps }: TrendChartProps) {
  const { width, handleLayout } = useLayoutSize();
  const summary = plotProps.points
    .map(({ year, value }) => `${year}: ${formatValue(value)}`)
    .join(', ');
  return (
    <ChartFrame summary={summary} onLayout={handleLayout} style={{ height: plotProps.height }}>
      {width > 0 && <TrendPlot {...plotProps} width={width} />}
    </ChartFrame>
  );
}

function TrendPlot({
  points,
  width,
  height,
  formatTick,
}: Omit<TrendChartProps, 'formatValue'> & { width: number }) {
  const gradientId = useId();
  const years = points.map(point => point.year);
  const lastYear = Math.max(...years);
  const left = formatTick ? INSETS.valueAxis : 0;
  const scaleX = scaleLinear(
    [Math.min(...years), lastYear],
    [left + INSETS.side, width - INSETS.side],
  );
  const scaleY = scaleLinear(
    [0, Math.max(1, ...points.map(point => point.value))],
    [height - INSETS.bottom, INSETS.top],
  );
  if (formatTick) scaleY.nice(VALUE_TICK_COUNT);

  const coordinates = points.map((point): [number, number] => [
    scaleX(point.year),
    scaleY(point.value),
  ]);
  const yearStep = Math.ceil(YEAR_LABEL_WIDTH / (scaleX(1) - scaleX(0)));
  const labeledPoints = points.filter(({ year }) => (lastYear - year) % yearStep === 0);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primaryMuted} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.primaryMuted} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {formatTick &&
        scaleY.ticks(VALUE_TICK_COUNT).map(tick => (
          <Fragment key={tick}>
            <Line
              x1={left}
              x2={width}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.divider}
            />
            <Text {...AXIS_TEXT_PROPS} x={left - 6} y={scaleY(tick) + 4} textAnchor="end">
              {formatTick(tick)}
            </Text>
          </Fragment>
        ))}
      <Path d={area().y0(scaleY(0))(coordinates) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={line()(coordinates) ?? ''}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {labeledPoints.map(({ year, value }) => (
        <Fragment key={year}>
          <Circle
            cx={scaleX(year)}
            cy={scaleY(value)}
            r={year === lastYear ? 4.5 : 3}
            fill={year === lastYear ? colors.primary : colors.card}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
          <Text
            {...AXIS_TEXT_PROPS}
            {...(year === lastYear && { fontFamily: fonts.semiBold, fill: colors.primary })}
            x={scaleX(year)}
            y={height - 4}
            textAnchor="middle"
          >
            {String(year)}
          </Text>
        </Fragment>
      ))}
    </Svg>
  );
}
