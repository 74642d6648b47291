import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo, useState } from 'react';

import { ActionButton, MessagePanel, QueryBoundary } from '@/components/ui';
import { SectionChips } from '@/features/species/components/SectionChips';
import { useNearbySpecies } from '@/features/species/hooks/useNearbySpecies';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDexEntries } from '@/hooks/useDexEntries';
import { buildSpeciesSections, type SpeciesSection } from '@domain/explore/speciesSections';
import { formatNumber } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { NEARBY_SPECIES_RADIUS_METERS } from '@domain/species/nearbySpecies';
import type { NearbySpecies } from '@domain/species/species';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { OfflineNotice } from './OfflineNotice';
import { OriginButton } from './OriginButton';
import { SpeciesCarousels, SpeciesCarouselsSkeleton } from './SpeciesCarousels';
import { SpeciesGrid } from './SpeciesGrid';
import { SpeciesTile } from './SpeciesTile';

interface SpeciesBrowserProps {
  species: NearbySpecies[];
  position: Position;
  onRefresh: () => Promise<unknown>;
}

function SpeciesBrowser({ species, position, onRefresh }: SpeciesBrowserProps) {
  const { data: dexEntries = [] } = useDexEntries();
  const [sectionId, setSectionId] = useState<SpeciesSection['id'] | null>(null);
  const sections = useMemo(() => buildSpeciesSections(species), [species]);
  const section = sections.find(({ id }) => id === sectionId);
  const collectedNames = new Set(dexEntries.map(entry => entry.species.scientificName));

  const renderTile = (member: NearbySpecies) => (
    <SpeciesTile
      species={member}
      position={position}
      isCollected={collectedNames.has(member.scientificName)}
    />
  );

  return (
    <>
      <OfflineNotice />
      <SectionChips
        sections={sections}
        totalCount={species.length}
        selectedId={section?.id ?? null}
        onSelect={setSectionId}
      />
      {section ? (
        <SpeciesGrid
          key={section.id}
          species={section.species}
          renderTile={renderTile}
          onRefresh={onRefresh}
        />
      ) : (
        <SpeciesCarousels
          sections={sections}
          renderTile={renderTile}
          onSeeAll={setSectionId}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}

function NoRecordsPanel() {
  const navigation = useAppNavigation();
  return (
    <MessagePanel
      icon={Binoculars}
      title="No records here yet"
      message="Nobody has published a sighting from this area. See what you can find."
    >
      <ActionButton
        label="Identify what you see"
        icon={Camera}
        onPress={() => navigation.navigate('Identify')}
      />
    </MessagePanel>
  );
}

export function SpeciesTab({
  origin,
  onChangeOrigin,
}: {
  origin: ExploreOrigin;
  onChangeOrigin: () => void;
}) {
  const { query, refreshSpecies } = useNearbySpecies(origin);
  return (
    <>
      <OriginButton
        subject={query.data ? `${formatNumber(query.data.length)} species` : 'Species'}
        radiusMeters={NEARBY_SPECIES_RADIUS_METERS}
        origin={origin}
        onPress={onChangeOrigin}
      />
      <QueryBoundary
        query={query}
        skeleton={<SpeciesCarouselsSkeleton />}
        offlineMessage="Nearby species will load when you reconnect."
      >
        {species =>
          species.length === 0 ? (
            <NoRecordsPanel />
          ) : (
            <SpeciesBrowser
              species={species}
              position={roundPosition(origin.position)}
              onRefresh={refreshSpecies}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}
