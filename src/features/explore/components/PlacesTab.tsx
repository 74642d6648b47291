import { QueryBoundary, SkeletonRows } from '@/components/ui';
import { NEARBY_PLACES_RADIUS_METERS } from '@domain/explore/places';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';
import { useNearbyPlaces } from '../hooks/useNearbyPlaces';
import { OriginButton } from './OriginButton';
import { PlacesBrowser } from './PlacesBrowser';

export function PlacesTab(props: { origin: ExploreOrigin; onChangeOrigin: () => void }) {
  const query = useNearbyPlaces(props.origin.position);
  return (
    <>
      {!query.data && (
        <OriginButton
          subject="Places"
          radiusMeters={NEARBY_PLACES_RADIUS_METERS}
          origin={props.origin}
          onPress={props.onChangeOrigin}
        />
      )}
      <QueryBoundary
        query={query}
        skeleton={<SkeletonRows />}
        offlineMessage="Nearby places will load when you reconnect."
      >
        {places => <PlacesBrowser places={places} onRefresh={query.refetch} {...props} />}
      </QueryBoundary>
    </>
  );
}
