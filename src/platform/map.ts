import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { Position } from '@domain/geo/position';
import type { Camera } from '@domain/geo/webMercator';

export const MAP_IMAGE_PIXEL_RATIO = 3;
export const MAX_MAP_ZOOM = 20;
export const CAMERA_ANIMATION_MS = 500;

export type MapStyle = StyleSpecification;

export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers. Layers move with the imagery, whereas marker views drift. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly MapLayer[];
}

/**
 * A flat, north-up map that fills its parent. Once it is mounted, only `camera`, the handlers and
 * the `data` of each overlay may change.
 */
export interface MapViewProps {
  mapStyle: MapStyle;
  /** Data URIs of the images that symbol layers name, at `MAP_IMAGE_PIXEL_RATIO`. */
  images: Record<string, string>;
  overlays: readonly MapOverlay[];
  /** The map moves here whenever the object's identity changes; in between, the user moves it. */
  camera: Camera;
  /** The only press event. Callers test for hits themselves, so no press is handled twice. */
  onPress: (position: Position) => void;
  onMoveStart?: () => void;
  onMoveEnd: (camera: Camera) => void;
}
