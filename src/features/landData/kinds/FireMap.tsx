import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { PinMarker } from '@/components/map/mapOverlays';
import { SatelliteMap } from '@/components/map/SatelliteMap';
import { colors, radii } from '@/theme';
import type { Field } from '@domain/fields/field';
import { createLocalProjection } from '@domain/geo/localProjection';
import { computeBounds } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { FIRE_RADIUS_METERS } from '@domain/snapshots/presentation/fire';

import type { FireEvent } from './fireEvents';

interface FireMapProps {
  field: Field;
  events: readonly FireEvent[];
  selectedEventId: string | null;
  onSelectEvent: (eventId: string | null) => void;
}

function computeSearchBounds(center: Position) {
  const { toPosition } = createLocalProjection(center);
  return computeBounds(
    [-FIRE_RADIUS_METERS, FIRE_RADIUS_METERS].map(offset => toPosition({ x: offset, y: offset })),
  );
}

export function FireMap({ field, events, selectedEventId, onSelectEvent }: FireMapProps) {
  const camera = useMemo(() => ({ bounds: computeSearchBounds(field.centroid) }), [field.centroid]);
  const pins: PinMarker[] = [
    { id: field.id, position: field.centroid, icon: 'map-pin', color: colors.primary },
    ...events.map(({ id, position, category }) => ({
      id,
      position,
      icon: category.pinIcon,
      color: category.color,
    })),
  ];

  return (
    <SatelliteMap
      label={`Map of fires around ${field.name}`}
      camera={camera}
      pins={pins}
      selectedPinId={selectedEventId}
      onSelectPin={onSelectEvent}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radii.control, overflow: 'hidden' },
});
