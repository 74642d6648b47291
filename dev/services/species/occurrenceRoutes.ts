import type { Router } from 'express';
import { z } from 'zod';

import { positionSchema, type Position } from '@domain/geo/position';
import { sumValues } from '@domain/math';

import type { FakeGbifData, FakeTaxon } from './fakeGbifData';

const searchQuerySchema = z.object({
  speciesKey: z.string().default(''),
  facet: z.enum(['speciesKey', 'month']).optional(),
  geoDistance: z.string().optional(),
  geometry: z.string().default(''),
  facetOffset: z.coerce.number().default(0),
  facetLimit: z.coerce.number().default(10),
});
type SearchQuery = z.infer<typeof searchQuerySchema>;

/** Returns the center of a circle, or the first vertex of a polygon. */
function parseAreaPosition({ geoDistance, geometry }: SearchQuery): Position {
  const numbers = (geoDistance ?? geometry).match(/-?[\d.]+/g) ?? [];
  const coordinates = numbers.slice(0, 2).map(Number);
  return positionSchema.parse(geoDistance ? coordinates.reverse() : coordinates);
}

function buildSpeciesFacetPage(data: FakeGbifData, query: SearchQuery) {
  const counts = data.listRecordCounts(parseAreaPosition(query));
  const pageCounts = counts.slice(query.facetOffset, query.facetOffset + query.facetLimit);
  return {
    count: sumValues(counts.map(bucket => bucket.count)),
    results: [],
    facets: [{ field: 'SPECIES_KEY', counts: pageCounts }],
  };
}

/** A bell curve around the taxon's peak month. */
function buildMonthFacetPage(taxon: FakeTaxon | undefined) {
  const counts = Array.from({ length: 12 }, (_, monthIndex) => {
    const offsetMonths = monthIndex + 1 - (taxon?.peakMonth ?? 6);
    const count = Math.round(180 * Math.exp(-(offsetMonths ** 2) / 5));
    return { name: String(monthIndex + 1), count };
  });
  const count = sumValues(counts.map(bucket => bucket.count));
  return { count, results: [], facets: [{ field: 'MONTH', counts }] };
}

function buildPhotoPage(taxa: FakeTaxon[], speciesKey: string) {
  const taxonIndex = taxa.findIndex(taxon => taxon.key === speciesKey);
  const photo = {
    type: 'StillImage',
    identifier: taxa[taxonIndex]?.photoUrl,
    creator: 'Wildacre sample art',
    license: 'http://creativecommons.org/licenses/by/4.0/',
  };
  const results = photo.identifier ? [{ key: taxonIndex, media: [photo] }] : [];
  return { count: results.length, results, facets: [] };
}

/** The species and month facets, one photographed record a species, and the image cache. */
export function addOccurrenceRoutes(router: Router, data: FakeGbifData): void {
  router.get('/v1/occurrence/search', (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    if (query.facet === 'speciesKey') return response.json(buildSpeciesFacetPage(data, query));
    if (query.facet === undefined)
      return response.json(buildPhotoPage(data.taxa, query.speciesKey));
    return response.json(
      buildMonthFacetPage(data.taxa.find(({ key }) => key === query.speciesKey)),
    );
  });

  router.get('/v1/image/cache/:size/occurrence/:taxonIndex/media/:hash', (request, response) => {
    const photoUrl = data.taxa[Number(request.params.taxonIndex)]?.photoUrl;
    return photoUrl ? response.redirect(photoUrl) : response.sendStatus(404);
  });
}
