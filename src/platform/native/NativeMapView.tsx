import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef } from 'react';

import { wrapPosition } from '@domain/geo/polygon';

import {
  CAMERA_ANIMATION_MS,
  MAP_IMAGE_PIXEL_RATIO,
  MAX_MAP_ZOOM,
  type MapOverlay,
  type MapViewProps,
} from '../map';

// GeoJSONSource serializes `data` on every render, which is slow for a detailed boundary.
const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView({
  mapStyle,
  images,
  overlays,
  camera,
  onPress,
  onMoveStart,
  onMoveEnd,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const imageEntries = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(images).map(([name, uri]) => [
          name,
          { source: { uri, scale: MAP_IMAGE_PIXEL_RATIO } },
        ]),
      ),
    [images],
  );

  // Until the map is ready it ignores this call, and then it applies the latest `initialViewState`.
  useEffect(() => {
    cameraRef.current?.flyTo({ ...camera, duration: CAMERA_ANIMATION_MS });
  }, [camera]);

  return (
    <MapLibreMap
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      // Otherwise two corners that are placed quickly would zoom the map instead.
      doubleTapZoom={false}
      onPress={({ nativeEvent }) => onPress(wrapPosition(nativeEvent.lngLat))}
      onRegionWillChange={() => onMoveStart?.()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onMoveEnd({ center, zoom })}
    >
      <Camera ref={cameraRef} initialViewState={camera} maxZoom={MAX_MAP_ZOOM} />
      <Images images={imageEntries} />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </MapLibreMap>
  );
}
