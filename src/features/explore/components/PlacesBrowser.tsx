import type { FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PinMarker } from '@/components/map/mapOverlays';
import { SatelliteMap } from '@/components/map/SatelliteMap';
import { ChipScroller, ChoiceChip, Column, IconButton } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, spacing, TONES } from '@/theme';
import {
  PLACE_CATEGORY_LABELS,
  placeCategorySchema,
  type Place,
  type PlaceWithDistance,
} from '@domain/explore/places';
import { decodePolygon } from '@domain/geo/polygonEncoding';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { OfflineNotice } from './OfflineNotice';
import { PinLabel } from './PinLabel';
import { PLACE_APPEARANCES } from './placeAppearances';
import { PlaceList, scrollToRow } from './PlaceList';
import { computePanelHeight, PlacesPanel, SNAP_INDEXES } from './PlacesPanel';

/** Keeps the pins and their labels clear of the chips and buttons over the map. */
const CAMERA_PADDING = { top: 112, right: 76, bottom: 44, left: 48 };

interface PlacesBrowserProps {
  places: PlaceWithDistance[];
  origin: ExploreOrigin;
  onChangeOrigin: () => void;
  onRefresh: () => Promise<unknown>;
}

function buildPin({ id, position, category }: Place): PinMarker {
  const { pinIcon, tone } = PLACE_APPEARANCES[category];
  return { id, position, icon: pinIcon, color: colors[TONES[tone].foreground] };
}

export function PlacesBrowser({
  places: allPlaces,
  origin,
  onChangeOrigin,
  onRefresh,
}: PlacesBrowserProps) {
  const { field, position } = origin;
  const selection = usePlaceSelection(allPlaces, position);
  const { places, selectedPlaceId } = selection;
  const listRef = useRef<FlashListRef<PlaceWithDistance>>(null);
  const pins = useMemo(() => places.map(buildPin), [places]);
  const outline = useMemo(() => field && decodePolygon(field.encodedOutline), [field]);
  const selectedPlace = places.find(place => place.id === selectedPlaceId);

  const { height, handleLayout } = useLayoutSize();
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEXES.half);
  const [isMapMoving, setIsMapMoving] = useState(false);
  const controlsInset = computePanelHeight(height, Math.min(snapIndex, SNAP_INDEXES.half));
  const camera = useMemo(() => {
    const bottom = CAMERA_PADDING.bottom + computePanelHeight(height, SNAP_INDEXES.half);
    return { ...selection.camera, padding: { ...CAMERA_PADDING, bottom } };
  }, [selection.camera, height]);

  function scrollToPlace(placeId: string | null) {
    const index = places.findIndex(place => place.id === placeId);
    if (index >= 0 && listRef.current) scrollToRow(listRef.current, index);
  }

  function handleSelectPin(placeId: string | null) {
    selection.setSelectedPlaceId(placeId);
    scrollToPlace(placeId);
  }

  function handleSelectRow(place: Place) {
    selection.showPlace(place);
    if (snapIndex === SNAP_INDEXES.expanded) setSnapIndex(SNAP_INDEXES.half);
  }

  // Keeps the selected row in view when the panel is lowered.
  const scrollToSelection = useEffectEvent(() => scrollToPlace(selectedPlaceId));
  useEffect(() => {
    if (snapIndex !== SNAP_INDEXES.expanded) scrollToSelection();
  }, [snapIndex]);

  return (
    <Column flex={1} onLayout={handleLayout}>
      <SatelliteMap
        label="Map of the places listed below"
        camera={camera}
        outline={outline}
        userPosition={field ? null : position}
        pins={pins}
        selectedPinId={selectedPlaceId}
        bottomInset={controlsInset}
        onSelectPin={handleSelectPin}
        onMoveStart={() => setIsMapMoving(true)}
        onMoveEnd={() => setIsMapMoving(false)}
        // The label is a view, so it cannot follow a moving map.
        renderControls={viewport =>
          selectedPlace && !isMapMoving && <PinLabel place={selectedPlace} viewport={viewport} />
        }
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.chips}>
        <ChipScroller>
          {[null, ...placeCategorySchema.options].map(category => (
            <ChoiceChip
              key={category}
              label={category ? PLACE_CATEGORY_LABELS[category].plural : 'All'}
              isSelected={category === selection.category}
              onPress={() => selection.showCategory(category)}
            />
          ))}
        </ChipScroller>
      </View>
      <IconButton
        icon={LocateFixed}
        label="Show the nearest places"
        variant="light"
        size={44}
        onPress={() => selection.showCategory(selection.category)}
        style={[styles.recenterButton, { bottom: controlsInset + spacing.sm }]}
      />
      <PlacesPanel
        placeCount={places.length}
        origin={origin}
        snapIndex={snapIndex}
        parentHeight={height}
        onSnap={setSnapIndex}
        onChangeOrigin={onChangeOrigin}
      >
        {clippedHeight => (
          <>
            <OfflineNotice />
            <PlaceList
              key={selection.category}
              ref={listRef}
              places={places}
              selectedPlaceId={selectedPlaceId}
              bottomInset={clippedHeight}
              onSelect={handleSelectRow}
              onRefresh={onRefresh}
            />
          </>
        )}
      </PlacesPanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
  recenterButton: { position: 'absolute', right: spacing.md },
});
