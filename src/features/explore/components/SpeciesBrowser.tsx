import { useMemo, useState } from 'react';

import { SectionChips } from '@/features/species/components/SectionChips';
import { buildSpeciesSections, type SpeciesSection } from '@domain/explore/speciesSections';
import type { Position } from '@domain/geo/position';
import type { NearbySpecies } from '@domain/species/species';

import { OfflineNotice } from './OfflineNotice';
import { SpeciesCarousels } from './SpeciesCarousels';
import { SpeciesGrid } from './SpeciesGrid';

interface SpeciesBrowserProps {
  species: NearbySpecies[];
  position: Position;
  onRefresh: () => Promise<unknown>;
}

export function SpeciesBrowser({ species, position, onRefresh }: SpeciesBrowserProps) {
  const [sectionId, setSectionId] = useState<SpeciesSection['id'] | null>(null);
  const sections = useMemo(() => buildSpeciesSections(species), [species]);
  const section = sections.find(({ id }) => id === sectionId);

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
        <SpeciesGrid key={section.id} section={section} position={position} onRefresh={onRefresh} />
      ) : (
        <SpeciesCarousels
          sections={sections}
          position={position}
          onSeeAll={setSectionId}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}
