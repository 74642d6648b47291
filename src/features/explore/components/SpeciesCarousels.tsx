import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
import { useCollectedNames } from '@/hooks/useDexEntries';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme';
import type { SpeciesSection } from '@domain/explore/speciesSections';
import { formatNumber } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';

import { SpeciesTile, TILE_WIDTH } from './SpeciesTile';

const CAROUSEL_TILE_COUNT = 12;
/** This many tiles fit on the screen, so their section needs no "See all". */
const VISIBLE_TILE_COUNT = 2;

interface CarouselProps {
  position: Position;
  onSeeAll: (sectionId: SpeciesSection['id']) => void;
}

function SpeciesCarousel({
  section,
  position,
  onSeeAll,
}: CarouselProps & { section: SpeciesSection }) {
  const tileSpecies = section.species.slice(0, CAROUSEL_TILE_COUNT);
  const collectedNames = useCollectedNames(tileSpecies);
  const seeAllLabel = `See all ${formatNumber(section.species.length)}`;
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          title={section.title}
          action={
            section.species.length > VISIBLE_TILE_COUNT && (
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
        data={tileSpecies}
        renderItem={({ item }) => (
          <View style={styles.tile}>
            <SpeciesTile
              species={item}
              position={position}
              isCollected={collectedNames?.has(item.scientificName)}
            />
          </View>
        )}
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
