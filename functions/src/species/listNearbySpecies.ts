import { decodePolygon } from '@domain/geo/polygonEncoding';
import { NEARBY_SPECIES_RADIUS_METERS, type SpeciesArea } from '@domain/species/nearbySpecies';
import type { NearbySpecies } from '@domain/species/species';

import type { AccountContext } from '../core/context';
import { requireFieldMember } from '../fields/fieldAccess';
import { createBufferArea, createCircleArea, type SearchArea } from '../providers/gbif/searchArea';
import { runWithGbifDeadline } from './gbifDeadline';
import { listSpeciesInArea } from './occurrences';

async function resolveSearchArea(context: AccountContext, area: SpeciesArea): Promise<SearchArea> {
  if ('position' in area) return createCircleArea(area.position, NEARBY_SPECIES_RADIUS_METERS);
  const field = await requireFieldMember(context, area.fieldId);
  return createBufferArea(decodePolygon(field.encodedOutline), NEARBY_SPECIES_RADIUS_METERS);
}

export async function listNearbySpecies(
  context: AccountContext,
  area: SpeciesArea,
): Promise<{ species: NearbySpecies[] }> {
  const searchArea = await resolveSearchArea(context, area);
  const species = await runWithGbifDeadline(signal =>
    listSpeciesInArea(context, searchArea, signal),
  );
  return { species };
}
