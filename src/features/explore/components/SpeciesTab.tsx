import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';

import { ActionButton, MessagePanel, QueryBoundary, ScreenScroll } from '@/components/ui';
import { useNearbySpecies } from '@/features/species/hooks/useNearbySpecies';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
