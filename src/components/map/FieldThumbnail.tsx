import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import {
  fitCamera,
  listViewTiles,
  projectToView,
  type ViewPadding,
  type Viewport,
} from '@domain/geo/webMercator';

import { MapboxLogo } from './ImageryAttribution';
import { OUTLINE_APPEARANCE } from './mapOverlays';
import { DEFAULT_MAP_PADDING, MAX_FITTED_ZOOM } from './mapStyle';

interface FieldThumbnailProps {
  field: Pick<Field, 'bounds' | 'encodedOutline'>;
  padding?: ViewPadding;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the outline and under the Mapbox logo. */
  children?: ReactNode;
}

function ImageryTiles({ viewport }: { viewport: Viewport }) {
  const { tileUrlTemplate } = useDependencies().satelliteImagery;
  return listViewTiles(viewport).map(({ zoom, column, row, frame }) => {
    const uri = tileUrlTemplate
      .replace('{z}', String(zoom))
      .replace('{x}', String(column))
      .replace('{y}', String(row));
    return <Image key={uri} source={{ uri }} style={[styles.tile, frame]} />;
  });
}

function Outline({ viewport, encodedOutline }: { viewport: Viewport; encodedOutline: string }) {
  const pathData = decodePolygon(encodedOutline)
    .coordinates.map(ring => ring.map(position => projectToView(viewport, position)))
    .map(points => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <Path
        d={pathData}
        fill={OUTLINE_APPEARANCE.color}
        fillOpacity={OUTLINE_APPEARANCE.fillOpacity}
        fillRule="evenodd"
        stroke={OUTLINE_APPEARANCE.casingColor}
        strokeOpacity={OUTLINE_APPEARANCE.casingOpacity}
        strokeWidth={OUTLINE_APPEARANCE.casingWidth}
        strokeLinejoin="round"
      />
      <Path
        d={pathData}
        fill="none"
        stroke={OUTLINE_APPEARANCE.color}
        strokeWidth={OUTLINE_APPEARANCE.width}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A static picture of a field, far cheaper than a map view. It takes its size from `style`. */
export const FieldThumbnail = memo(function FieldThumbnail({
  field,
  padding = DEFAULT_MAP_PADDING,
  style,
  children,
}: FieldThumbnailProps) {
  const isOnline = useIsOnline();
  const { handleLayout, ...size } = useLayoutSize();
  const viewport = { ...fitCamera(field.bounds, size, padding, MAX_FITTED_ZOOM), ...size };

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.thumbnail, style]}>
      {size.width > 0 && (
        <>
          {/* An image never retries by itself, so the tiles remount when the connection returns. */}
          <ImageryTiles key={String(isOnline)} viewport={viewport} />
          <Outline viewport={viewport} encodedOutline={field.encodedOutline} />
        </>
      )}
      {children}
      <View style={styles.logo}>
        <MapboxLogo />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', backgroundColor: colors.primaryStrong },
  tile: { position: 'absolute' },
  logo: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
