import { useMemo, useState } from 'react';

import { SectionChips } from '@/features/species/components/SectionChips';
import { useDexEntries } from '@/hooks/useDexEntries';
import { buildSpeciesSections, type SpeciesSection } from '@domain/explore/speciesSections';
import type { Position } from '@domain/geo/position';
import type { NearbySpecies } from '@domain/species/species';

import { OfflineNotice } from './OfflineNotice';
import { SpeciesCarousels } from './SpeciesCarousels';
import { SpeciesGrid } from './SpeciesGrid';
import { SpeciesTile } from './SpeciesTile';

interface SpeciesBrowserProps {
  species: NearbySpecies[];
  position: Position;
  onRefresh: () => Promise<unknown>;
}

export function SpeciesBrowser({ species, position, onRefresh }: SpeciesBrowserProps) {
  const { data: dexEntries = [] } = useDexEntries();
  const [sectionId, setSectionId] = useState<SpeciesSection['id'] | null>(null);
  const sections = useMemo(() => buildSpeciesSections(species), [species]);
  const section = sections.find(({ id }) => id === sectionId);
  const collectedNames = new Set(dexEntries.map(entry => entry.species.scientificName));
  const isCollected = (member: NearbySpecies) => collectedNames.has(member.scientificName);

  const renderTile = (member: NearbySpecies) => (
    <SpeciesTile species={member} position={position} isCollected={isCollected(member)} />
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
          section={section}
          collectedCount={section.species.filter(isCollected).length}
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
