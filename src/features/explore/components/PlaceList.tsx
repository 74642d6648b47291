import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, usePullToRefresh } from '@/components/ui';
import { spacing } from '@/theme';
import type { PlaceWithDistance } from '@domain/explore/places';
import { PROVIDER_CREDITS } from '@domain/snapshots/credits';

import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  ref: Ref<FlashListRef<PlaceWithDistance>>;
  places: PlaceWithDistance[];
  selectedPlaceId: string | null;
  /** The height of the list that is out of view. */
  bottomInset: number;
  onSelect: (place: PlaceWithDistance) => void;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls the row at `index` to the top of `list`. */
export function scrollToRow(list: FlashListRef<PlaceWithDistance>, index: number): void {
  const offset = list.getLayout(index)?.y ?? 0;
  // `scrollToIndex` ignores `bottomInset` and stops here, which leaves the last rows out of view.
  const maxIndexOffset = list.getChildContainerDimensions().height - list.getWindowSize().height;
  if (offset > maxIndexOffset) list.scrollToOffset({ offset, animated: true });
  else void list.scrollToIndex({ index, animated: true });
}

function EmptyListMessage() {
  return (
    <Column style={styles.note}>
      <AppText variant="heading" align="center">
        Nothing mapped nearby
      </AppText>
      <AppText color="textSecondary" align="center">
        Try another kind of place, or explore around one of your fields.
      </AppText>
    </Column>
  );
}

function PlacesCredit() {
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.note}>
      Distances are in a straight line. Ask before you visit a farm.{'\n'}
      {PROVIDER_CREDITS.openStreetMap.attribution}
    </AppText>
  );
}

export function PlaceList({
  ref,
  places,
  selectedPlaceId,
  bottomInset,
  onSelect,
  onRefresh,
}: PlaceListProps) {
  return (
    <FlashList
      ref={ref}
      data={places}
      keyExtractor={place => place.id}
      renderItem={({ item: place }) => (
        <PlaceRow
          place={place}
          isSelected={place.id === selectedPlaceId}
          onSelect={() => onSelect(place)}
        />
      )}
      refreshControl={usePullToRefresh(onRefresh)}
      ListEmptyComponent={EmptyListMessage}
      ListFooterComponent={PlacesCredit}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.xl },
});
