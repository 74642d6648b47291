import type { Position } from '@domain/geo/position';

import { selectNearbyPlaces, type PlaceElement } from '../placeElements';
import { buildPlacesQuery } from '../placesQuery';

const ORIGIN: Position = [10, 50];

function buildWay(id: number, northDegrees: number, tags: Record<string, string>): PlaceElement {
  return { type: 'way', id, center: { lon: 10, lat: 50 + northDegrees }, tags };
}

function selectIds(elements: PlaceElement[]): string[] {
  return selectNearbyPlaces(elements, ORIGIN).map(place => place.id);
}

test('snaps the query box to the grid', () => {
  expect(buildPlacesQuery([-93.523456, 42.104321], 10_000)).toContain(
    '[bbox:42.00,-93.65,42.20,-93.40]',
  );
});

test('keeps only the nearest segment of a trail', () => {
  const tags = { highway: 'path', name: 'Ridge Trail' };

  expect(selectIds([buildWay(1, 0.03, tags), buildWay(2, 0.01, tags)])).toEqual(['way/2']);
});

test('keeps each unnamed garden', () => {
  const tags = { landuse: 'allotments' };

  expect(selectIds([buildWay(1, 0.01, tags), buildWay(2, 0.02, tags)])).toEqual(['way/1', 'way/2']);
});

test('drops a private place', () => {
  expect(selectIds([buildWay(1, 0, { leisure: 'park', access: 'private' })])).toEqual([]);
});

test('drops a long route whose center is beyond 10 km', () => {
  expect(selectIds([buildWay(1, 2, { route: 'hiking', name: 'Coast to Coast' })])).toEqual([]);
});

test('keeps a distant farm when parks exceed their limit', () => {
  const parks = Array.from({ length: 60 }, (_, index) =>
    buildWay(index, 0, { leisure: 'park', name: `Park ${index}` }),
  );

  const ids = selectIds([...parks, buildWay(99, 0.08, { shop: 'farm' })]);

  expect(ids.slice(40)).toEqual(['way/99']);
});
