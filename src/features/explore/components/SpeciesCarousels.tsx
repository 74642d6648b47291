import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  ActionButton,
  Column,
  Row,
  SectionHeader,
  SkeletonBlock,
  SkeletonGroup,
  usePullToRefresh,
} from '@/components/ui';
import { RecordsCredit } from '@/features/species/components/RecordsCredit';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme';
import type { SpeciesSection } from '@domain/explore/speciesSections';
import { formatNumber } from '@domain/format/numbers';
import type { NearbySpecies } from '@domain/species/species';

import { TILE_WIDTH } from './SpeciesTile';

const CAROUSEL_TILE_COUNT = 12;

interface CarouselProps {
  renderTile: (species: NearbySpecies) => ReactElement;
  onSeeAll: (sectionId: SpeciesSection['id']) => void;
}

function SpeciesCarousel({
  section,
  renderTile,
  onSeeAll,
}: CarouselProps & { section: SpeciesSection }) {
  const seeAllLabel = `See all ${formatNumber(section.species.length)}`;
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          title={section.title}
          action={
            section.species.length > 2 && (
              <ActionButton
                label={seeAllLabel}
                accessibilityLabel={`${seeAllLabel} ${section.title.toLowerCase()}`}
                variant="text"
                size="compact"
                trailingIcon={ChevronRight}
                onPress={() => onSeeAll(section.id)}
              />
            )
          }
        />
      </View>
      <FlatList
        horizontal
        data={section.species.slice(0, CAROUSEL_TILE_COUNT)}
        renderItem={({ item }) => <View style={styles.tile}>{renderTile(item)}</View>}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

/** A row of tiles for each section. `windowSize` is small because each tile starts a lookup. */
export function SpeciesCarousels({
  sections,
  onRefresh,
  ...carouselProps
}: CarouselProps & { sections: SpeciesSection[]; onRefresh: () => Promise<unknown> }) {
  return (
    <FlatList
      data={sections}
      renderItem={({ item }) => <SpeciesCarousel section={item} {...carouselProps} />}
      initialNumToRender={3}
      windowSize={3}
      refreshControl={usePullToRefresh(onRefresh)}
      ListFooterComponent={RecordsCredit}
    />
  );
}

export function SpeciesCarouselsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock width="90%" height={36} radius="pill" />
      {[0, 1].map(rowIndex => (
        <Column key={rowIndex} gap="lg">
          <SkeletonBlock width={88} height={18} />
          <Row gap="sm">
            {[0, 1, 2].map(tileIndex => (
              <SkeletonBlock key={tileIndex} width={TILE_WIDTH} height={200} radius="card" />
            ))}
          </Row>
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
  },
  tiles: { paddingHorizontal: SCREEN_MARGIN - spacing.xs, paddingBottom: spacing.xxs },
  tile: { flexGrow: 1, width: TILE_WIDTH, marginHorizontal: spacing.xs },
  skeleton: { gap: spacing.xl, marginRight: -SCREEN_MARGIN, overflow: 'hidden' },
});
