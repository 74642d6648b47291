import BottomSheet from '@gorhom/bottom-sheet';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, IconButton, Row } from '@/components/ui';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { NEARBY_PLACES_RADIUS_METERS } from '@domain/explore/places';
import { formatCount } from '@domain/format/numbers';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { OriginButton } from './OriginButton';

/** Leaves the category chips uncovered. */
const TOP_INSET = MIN_TOUCH_SIZE + spacing.sm;
/** The lowest position shows the header and about one row. */
const SNAP_HEIGHT_SHARES = [0.25, 0.52, 1];
const SNAP_POINTS = SNAP_HEIGHT_SHARES.map(share => `${share * 100}%`);
export const SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };

/** Returns the height that the panel covers at `snapIndex`. */
export function computePanelHeight(parentHeight: number, snapIndex: number): number {
  return Math.max(0, parentHeight - TOP_INSET) * (SNAP_HEIGHT_SHARES[snapIndex] ?? 0);
}

interface PanelHeaderProps {
  placeCount: number;
  origin: ExploreOrigin;
  snapIndex: number;
  onSnap: (snapIndex: number) => void;
  onChangeOrigin: () => void;
}

function PanelHeader({ placeCount, origin, snapIndex, onSnap, onChangeOrigin }: PanelHeaderProps) {
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  return (
    <View testID="places-panel-header">
      <View style={styles.dragIndicator} />
      <Row style={styles.header}>
        <Column flex={1}>
          <OriginButton
            subject={formatCount(placeCount, 'place')}
            radiusMeters={NEARBY_PLACES_RADIUS_METERS}
            origin={origin}
            onPress={onChangeOrigin}
          />
        </Column>
        <IconButton
          icon={isExpanded ? MapIcon : List}
          label={isExpanded ? 'Show the map' : 'Show the whole list'}
          variant="tint"
          size={40}
          onPress={() => onSnap(isExpanded ? SNAP_INDEXES.half : SNAP_INDEXES.expanded)}
        />
      </Row>
    </View>
  );
}

interface PlacesPanelProps extends PanelHeaderProps {
  parentHeight: number;
  /** Receives the height of the content that is clipped below the parent. */
  children: (clippedHeight: number) => ReactNode;
}

/** A non-modal sheet over the map. Its header drags it, so that its list scrolls at any height. */
export function PlacesPanel({
  placeCount,
  origin,
  snapIndex,
  onSnap,
  onChangeOrigin,
  parentHeight,
  children,
}: PlacesPanelProps) {
  // The sheet remounts its handle whenever this function changes.
  const renderHeader = useCallback(
    () => (
      <PanelHeader
        placeCount={placeCount}
        origin={origin}
        snapIndex={snapIndex}
        onSnap={onSnap}
        onChangeOrigin={onChangeOrigin}
      />
    ),
    [placeCount, origin, snapIndex, onSnap, onChangeOrigin],
  );
  const clippedHeight =
    computePanelHeight(parentHeight, SNAP_INDEXES.expanded) -
    computePanelHeight(parentHeight, snapIndex);

  return (
    <BottomSheet
      accessible={false}
      index={snapIndex}
      snapPoints={SNAP_POINTS}
      topInset={TOP_INSET}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={renderHeader}
      backgroundStyle={styles.background}
      onChange={onSnap}
    >
      {children(clippedHeight)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  dragIndicator: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBorder,
  },
  header: { paddingRight: spacing.lg, paddingBottom: spacing.xs },
});
