import { useMemo, useState, type ComponentProps } from 'react';

import { SatelliteMap, type CameraTarget } from '@/components/map/SatelliteMap';
import { colors } from '@/theme';
import type { Field } from '@domain/fields/field';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import type { Position } from '@domain/geo/position';

const POSITION_ZOOM = 14.5;
const WORLD_CAMERA: CameraTarget = { center: [0, 20], zoom: 0 };

interface PositionMapProps extends Pick<
  ComponentProps<typeof SatelliteMap>,
  'onPress' | 'renderControls' | 'style'
> {
  field: Field | null;
  position: Position | null;
}

function selectCamera(field: Field | null, position: Position | null): CameraTarget {
  if (position) return { center: position, zoom: POSITION_ZOOM };
  return field ? { bounds: field.bounds } : WORLD_CAMERA;
}

/** A pin at `position` with the outline of `field`. The camera does not follow later changes. */
export function PositionMap({ field, position, ...mapProps }: PositionMapProps) {
  const [camera] = useState(() => selectCamera(field, position));
  const outline = useMemo(() => field && decodePolygon(field.encodedOutline), [field]);
  const pins = useMemo(
    () =>
      position ? [{ id: 'record', position, icon: 'map-pin', color: colors.primary } as const] : [],
    [position],
  );
  return (
    <SatelliteMap
      label="Map of the entry’s location"
      camera={camera}
      outline={outline}
      pins={pins}
      {...mapProps}
    />
  );
}
