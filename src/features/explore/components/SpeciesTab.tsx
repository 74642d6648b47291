import { QueryBoundary, ScreenScroll } from '@/components/ui';
import { NoRecordsPanel } from '@/features/species/components/NoRecordsPanel';
import { useNearbySpecies } from '@/features/species/hooks/useNearbySpecies';
import { formatNumber } from '@domain/format/numbers';
import { roundPosition } from '@domain/geo/roundPosition';
import { NEARBY_SPECIES_RADIUS_METERS } from '@domain/species/nearbySpecies';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { OriginButton } from './OriginButton';
import { SpeciesBrowser } from './SpeciesBrowser';
import { SpeciesCarouselsSkeleton } from './SpeciesCarousels';

interface SpeciesTabProps {
  origin: ExploreOrigin;
  onChangeOrigin: () => void;
}

export function SpeciesTab({ origin, onChangeOrigin }: SpeciesTabProps) {
  const { query, refreshSpecies } = useNearbySpecies(origin);
  const species = query.data;
  return (
    <>
      <OriginButton
        subject={species ? `${formatNumber(species.length)} species` : 'Species'}
        radiusMeters={NEARBY_SPECIES_RADIUS_METERS}
        origin={origin}
        onPress={onChangeOrigin}
      />
      {species && species.length > 0 ? (
        <SpeciesBrowser
          species={species}
          position={roundPosition(origin.position)}
          onRefresh={refreshSpecies}
        />
      ) : (
        <ScreenScroll>
          <QueryBoundary
            query={query}
            skeleton={<SpeciesCarouselsSkeleton />}
            offlineMessage="Nearby species will load when you reconnect."
          >
            {() => <NoRecordsPanel />}
          </QueryBoundary>
        </ScreenScroll>
      )}
    </>
  );
}
