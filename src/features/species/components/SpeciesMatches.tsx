import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Column, MessagePanel } from '@/components/ui';
import type { Position } from '@domain/geo/position';
import type { SpeciesSummary } from '@domain/species/species';

import { SpeciesRow } from './SpeciesRow';

interface SpeciesMatchesProps {
  typedName: string;
  matches: SpeciesSummary[];
  position?: Position;
  /** Shown when nothing matches. */
  emptyAction?: ReactNode;
}

export function SpeciesMatches({ typedName, matches, position, emptyAction }: SpeciesMatchesProps) {
  if (matches.length === 0) {
    return (
      <MessagePanel
        icon={SearchX}
        tone="neutral"
        title="No species found"
        message={`We don’t know a species called “${typedName}”. Check the spelling, or try its scientific name.`}
      >
        {emptyAction}
      </MessagePanel>
    );
  }
  return (
    <Column gap="sm">
      {matches.map(species => (
        <SpeciesRow key={species.id} species={species} position={position} />
      ))}
    </Column>
  );
}
