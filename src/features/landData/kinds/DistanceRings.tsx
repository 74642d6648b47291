import { pointRadial } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';

import { ChartFrame } from '@/components/charts';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, fonts, radii } from '@/theme';
import { formatCount } from '@domain/format/numbers';
import { formatLength } from '@domain/format/units';
import { FIRE_RADIUS_METERS } from '@domain/snapshots/presentation/fire';

import type { FireEvent } from './fireEvents';

const RADIUS = 68;
const CENTER = RADIUS + 1;
const MARKER_SIZE = 22;
const MAX_MARKER_COUNT = 12;

const LABEL_PROPS = {
  fontFamily: fonts.regular,
  fontSize: 11,
  fill: colors.textSecondary,
  textAnchor: 'middle',
} as const;

function EventMarker({
  event: { category, distanceMeters, bearingDegrees },
}: {
  event: FireEvent;
}) {
  const [x, y] = pointRadial(
    (bearingDegrees * Math.PI) / 180,
    RADIUS * Math.min(1, distanceMeters / FIRE_RADIUS_METERS),
  );
  const position = { left: CENTER + x - MARKER_SIZE / 2, top: CENTER + y - MARKER_SIZE / 2 };
  return (
    <View style={[styles.marker, position, { backgroundColor: category.color }]}>
      <category.icon size={12} color={colors.textOnDark} />
    </View>
  );
}

/** Plots `events` around the field by distance and bearing, with the first on top. */
export function DistanceRings({ events }: { events: readonly FireEvent[] }) {
  const unitSystem = useUnitSystem();
  const outerLabel = formatLength(FIRE_RADIUS_METERS, unitSystem);
  return (
    <ChartFrame
      summary={`${formatCount(events.length, 'fire or hot spot', 'fires or hot spots')} within ${outerLabel}`}
    >
      <Svg width={2 * CENTER} height={2 * CENTER}>
        <G transform={`translate(${CENTER} ${CENTER})`}>
          <Circle r={RADIUS} fill={colors.page} stroke={colors.chipBorder} />
          <Circle r={RADIUS / 2} fill={colors.card} stroke={colors.chipBorder} />
          <Circle r={7} fill={colors.primary} stroke={colors.primaryTint} strokeWidth={5} />
          <Text {...LABEL_PROPS} y={16 - RADIUS}>
            N
          </Text>
          <Text {...LABEL_PROPS} y={RADIUS / 2 - 10}>
            {formatLength(FIRE_RADIUS_METERS / 2, unitSystem)}
          </Text>
          <Text {...LABEL_PROPS} y={RADIUS - 10}>
            {outerLabel}
          </Text>
        </G>
      </Svg>
      {events
        .slice(0, MAX_MARKER_COUNT)
        .reverse()
        .map(event => (
          <EventMarker key={event.id} event={event} />
        ))}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
