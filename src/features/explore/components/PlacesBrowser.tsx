import type { FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PinMarker } from '@/components/map/mapOverlays';
import { SatelliteMap } from '@/components/map/SatelliteMap';
import { ChipScroller, ChoiceChip, Column, IconButton } from '@/components/ui';
import { colors, radii, spacing, TONES } from '@/theme';
import {
  NEARBY_PLACES_RADIUS_METERS,
  PLACE_CATEGORY_LABELS,
  placeCategorySchema,
  type Place,
  type PlaceWithDistance,
} from '@domain/explore/places';
import { formatCount } from '@domain/format/numbers';
import { decodePolygon } from '@domain/geo/polygonEncoding';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { OfflineNotice } from './OfflineNotice';
import { OriginButton } from './OriginButton';
import { PLACE_APPEARANCES } from './placeAppearances';
import { PlaceList } from './PlaceList';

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

  function handleSelectPin(placeId: string | null) {
    selection.setSelectedPlaceId(placeId);
    const index = places.findIndex(place => place.id === placeId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <>
      <Column flex={1.1}>
        <SatelliteMap
          label="Map of the places listed below"
          camera={selection.camera}
          outline={outline}
          userPosition={field ? null : position}
          pins={pins}
          selectedPinId={selectedPlaceId}
          bottomInset={radii.sheet}
          onSelectPin={handleSelectPin}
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
          style={styles.recenterButton}
        />
      </Column>
      <View style={styles.panel}>
        <OriginButton
          subject={formatCount(places.length, 'place')}
          radiusMeters={NEARBY_PLACES_RADIUS_METERS}
          origin={origin}
          onPress={onChangeOrigin}
        />
        <OfflineNotice />
        <PlaceList
          key={selection.category}
          ref={listRef}
          places={places}
          selectedPlaceId={selectedPlaceId}
          onSelect={selection.showPlace}
          onRefresh={onRefresh}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
  recenterButton: { position: 'absolute', right: spacing.md, bottom: radii.sheet + spacing.sm },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
