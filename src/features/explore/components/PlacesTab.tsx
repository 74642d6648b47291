import { Column, QueryBoundary, ScreenScroll, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { NEARBY_PLACES_RADIUS_METERS } from '@domain/explore/places';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { useNearbyPlaces } from '../hooks/useNearbyPlaces';
import { OriginButton } from './OriginButton';
import { PlacesBrowser } from './PlacesBrowser';

interface PlacesTabProps {
  origin: ExploreOrigin;
  onChangeOrigin: () => void;
}

function PlacesSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="md">
        {[260, 56, 56, 56].map((height, index) => (
          <SkeletonBlock key={index} height={height} radius="card" />
        ))}
      </Column>
    </SkeletonGroup>
  );
}

export function PlacesTab({ origin, onChangeOrigin }: PlacesTabProps) {
  const query = useNearbyPlaces(origin.position);
  if (query.data) {
    return (
      <PlacesBrowser
        // A new position resets the camera and the selection.
        key={String(origin.position)}
        places={query.data}
        origin={origin}
        onChangeOrigin={onChangeOrigin}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <>
      <OriginButton
        subject="Places"
        radiusMeters={NEARBY_PLACES_RADIUS_METERS}
        origin={origin}
        onPress={onChangeOrigin}
      />
      <ScreenScroll>
        <QueryBoundary
          query={query}
          skeleton={<PlacesSkeleton />}
          offlineMessage="Nearby places will load when you reconnect."
        >
          {() => null}
        </QueryBoundary>
      </ScreenScroll>
    </>
  );
}
