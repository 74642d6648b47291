import type { Feature, GeoJsonProperties, Geometry } from 'geojson';

import type { MapLayer, MapOverlay } from '@/platform/map';
import { colors, MIN_TOUCH_SIZE } from '@/theme';
import type { Polygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { computeViewOffset } from '@domain/geo/webMercator';

import type { PinIconName } from './mapStyle';

export interface PinMarker {
  id: string;
  position: Position;
  icon: PinIconName;
  color: string;
}

/** Shared by the interactive map and the thumbnail. */
export const OUTLINE_APPEARANCE = {
  color: colors.card,
  fillOpacity: 0.14,
  width: 2.5,
  casingColor: colors.darkSurface,
  casingOpacity: 0.4,
  casingWidth: 5,
};

const OUTLINE_LAYERS: MapLayer[] = [
  {
    id: 'outline-fill',
    type: 'fill',
    paint: {
      'fill-color': OUTLINE_APPEARANCE.color,
      'fill-opacity': OUTLINE_APPEARANCE.fillOpacity,
    },
  },
  {
    id: 'outline-casing',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': OUTLINE_APPEARANCE.casingColor,
      'line-opacity': OUTLINE_APPEARANCE.casingOpacity,
      'line-width': OUTLINE_APPEARANCE.casingWidth,
    },
  },
  {
    id: 'outline-line',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': OUTLINE_APPEARANCE.color, 'line-width': OUTLINE_APPEARANCE.width },
  },
];

const USER_LAYERS: MapLayer[] = [
  {
    id: 'user-halo',
    type: 'circle',
    paint: { 'circle-radius': 18, 'circle-color': colors.blue, 'circle-opacity': 0.3 },
  },
  {
    id: 'user-dot',
    type: 'circle',
    paint: {
      'circle-radius': 6,
      'circle-color': colors.blue,
      'circle-stroke-color': colors.card,
      'circle-stroke-width': 2.5,
    },
  },
];

function buildPinLayers(idPrefix: string, scale: number): MapLayer[] {
  return [
    {
      id: `${idPrefix}-disc`,
      type: 'circle',
      paint: {
        'circle-radius': 14 * scale,
        'circle-color': ['get', 'color'],
        'circle-stroke-color': colors.card,
        'circle-stroke-width': 2 * scale,
      },
    },
    {
      id: `${idPrefix}-icon`,
      type: 'symbol',
      layout: { 'icon-image': ['get', 'icon'], 'icon-size': scale, 'icon-allow-overlap': true },
    },
  ];
}

const PIN_LAYERS = {
  pins: buildPinLayers('pins', 1),
  selectedPin: buildPinLayers('selected-pin', 1.4),
};

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(position: Position, properties?: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: position }, properties);
}

export function createOverlay(id: string, layers: MapLayer[], features: Feature[]): MapOverlay {
  return { id, layers, data: { type: 'FeatureCollection', features } };
}

export function buildOutlineOverlay(outline: Polygon | null): MapOverlay {
  return createOverlay('outline', OUTLINE_LAYERS, outline ? [createFeature(outline)] : []);
}

export function buildUserOverlay(position: Position | null): MapOverlay {
  return createOverlay('user', USER_LAYERS, position ? [createPointFeature(position)] : []);
}

export function buildPinOverlay(
  id: keyof typeof PIN_LAYERS,
  pins: readonly PinMarker[],
): MapOverlay {
  const features = pins.map(({ position, icon, color }) =>
    createPointFeature(position, { icon, color }),
  );
  return createOverlay(id, PIN_LAYERS[id], features);
}

/** Returns the nearest pin whose touch target contains `position` at `zoom`. */
export function findPressedPin(pins: readonly PinMarker[], position: Position, zoom: number) {
  return pins
    .map(pin => {
      const { x, y } = computeViewOffset(position, pin.position, zoom);
      return { pin, distance: Math.hypot(x, y) };
    })
    .filter(({ distance }) => distance <= MIN_TOUCH_SIZE / 2)
    .sort((first, second) => first.distance - second.distance)[0]?.pin;
}
