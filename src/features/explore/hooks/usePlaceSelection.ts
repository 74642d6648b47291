import { useMemo, useState } from 'react';

import type { CameraTarget } from '@/components/map/SatelliteMap';
import type { Place, PlaceCategory, PlaceWithDistance } from '@domain/explore/places';
import { computeBounds } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';

const FRAMED_PLACE_COUNT = 5;
const PLACE_ZOOM = 13.5;

function filterPlaces(places: PlaceWithDistance[], category: PlaceCategory | null) {
  return category === null ? places : places.filter(place => place.category === category);
}

function createCenteredCamera(center: Position): CameraTarget {
  return { center, zoom: PLACE_ZOOM };
}

function createOverviewCamera(origin: Position, places: Place[]): CameraTarget {
  if (places.length === 0) return createCenteredCamera(origin);
  const positions = places.slice(0, FRAMED_PLACE_COUNT).map(place => place.position);
  return { bounds: computeBounds([origin, ...positions]) };
}

/** The filter, selection and camera that the map and the list share. `allPlaces` is nearest first. */
export function usePlaceSelection(allPlaces: PlaceWithDistance[], origin: Position) {
  const [category, setCategory] = useState<PlaceCategory | null>(null);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [camera, setCamera] = useState(() => createOverviewCamera(origin, allPlaces));
  const places = useMemo(() => filterPlaces(allPlaces, category), [allPlaces, category]);

  function showCategory(nextCategory: PlaceCategory | null) {
    setCategory(nextCategory);
    setSelectedPlaceId(null);
    setCamera(createOverviewCamera(origin, filterPlaces(allPlaces, nextCategory)));
  }

  function showPlace(place: Place) {
    setSelectedPlaceId(place.id);
    setCamera(createCenteredCamera(place.position));
  }

  return { places, category, selectedPlaceId, camera, setSelectedPlaceId, showCategory, showPlace };
}
