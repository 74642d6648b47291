import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDependencies, useDevice } from '@/hooks/useDependencies';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MapOverlay } from '@/platform/map';
import { colors, spacing } from '@/theme';
import type { Polygon } from '@domain/geo/polygon';
import type { Bounds, Position } from '@domain/geo/position';
import {
  fitCamera,
  type Camera,
  type ViewPadding,
  type Viewport,
  type ViewSize,
} from '@domain/geo/webMercator';

import { ImageryAttribution } from './ImageryAttribution';
import {
  buildOutlineOverlay,
  buildPinOverlay,
  buildUserOverlay,
  findPressedPin,
  type PinMarker,
} from './mapOverlays';
import { buildMapStyle, DEFAULT_MAP_PADDING, MAP_IMAGES, MAX_FITTED_ZOOM } from './mapStyle';

export type CameraTarget = (Camera | { bounds: Bounds }) & { padding?: ViewPadding };

interface SatelliteMapProps {
  /** Describes the map to a screen reader. */
  label: string;
  /** Memoize it: the map moves whenever the object's identity changes. */
  camera: CameraTarget;
  outline?: Polygon | null;
  userPosition?: Position | null;
  pins?: readonly PinMarker[];
  selectedPinId?: string | null;
  /** Drawn above the outline. Their ids and layers must not change. */
  overlays?: readonly MapOverlay[];
  /** The height of whatever covers the bottom of the map; the attribution stays above it. */
  bottomInset?: number;
  /** Receives null for a press beside every pin. */
  onSelectPin?: (pinId: string | null) => void;
  onPress?: (position: Position, zoom: number) => void;
  onMoveStart?: () => void;
  onMoveEnd?: (camera: Camera) => void;
  /** Renders views over the map for the viewport at which it last came to rest. */
  renderControls?: (viewport: Viewport) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

const NO_PINS: readonly PinMarker[] = [];

function resolveCamera(target: CameraTarget, size: ViewSize): Camera {
  const padding = target.padding ?? DEFAULT_MAP_PADDING;
  return 'bounds' in target
    ? fitCamera(target.bounds, size, padding, MAX_FITTED_ZOOM)
    : fitCamera([...target.center, ...target.center], size, padding, target.zoom);
}

/** An interactive satellite map with its attribution. It takes its size from `style`. */
export function SatelliteMap({
  label,
  camera: cameraTarget,
  outline = null,
  userPosition = null,
  pins = NO_PINS,
  selectedPinId,
  overlays = [],
  bottomInset = 0,
  onSelectPin,
  onPress,
  onMoveStart,
  onMoveEnd,
  renderControls,
  style,
}: SatelliteMapProps) {
  const { MapView } = useDevice();
  const { satelliteImagery } = useDependencies();
  const { width, height, handleLayout } = useLayoutSize();
  const [reportedCamera, setReportedCamera] = useState<Camera | null>(null);

  const mapStyle = useMemo(() => buildMapStyle(satelliteImagery), [satelliteImagery]);
  const camera = useMemo(
    () => resolveCamera(cameraTarget, { width, height }),
    [cameraTarget, width, height],
  );
  const outlineOverlay = useMemo(() => buildOutlineOverlay(outline), [outline]);
  const markerOverlays = useMemo(
    () => [
      buildUserOverlay(userPosition),
      buildPinOverlay('pins', pins),
      buildPinOverlay(
        'selectedPin',
        pins.filter(pin => pin.id === selectedPinId),
      ),
    ],
    [userPosition, pins, selectedPinId],
  );
  const viewport = { ...(reportedCamera ?? camera), width, height };

  function handleMoveEnd(nextCamera: Camera) {
    setReportedCamera(nextCamera);
    onMoveEnd?.(nextCamera);
  }

  function handlePress(position: Position) {
    onSelectPin?.(findPressedPin(pins, position, viewport.zoom)?.id ?? null);
    onPress?.(position, viewport.zoom);
  }

  return (
    <View testID="satellite-map" onLayout={handleLayout} style={[styles.map, style]}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <MapView
            mapStyle={mapStyle}
            images={MAP_IMAGES}
            overlays={[outlineOverlay, ...overlays, ...markerOverlays]}
            camera={camera}
            onPress={handlePress}
            onMoveStart={onMoveStart}
            onMoveEnd={handleMoveEnd}
          />
        )}
      </View>
      {width > 0 && renderControls?.(viewport)}
      <ImageryAttribution style={[styles.attribution, { bottom: bottomInset }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.primaryStrong },
  attribution: { position: 'absolute', left: spacing.md },
});
