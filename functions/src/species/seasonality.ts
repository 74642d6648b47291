import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { monthlyRecordCountsSchema } from '@domain/species/speciesProfile';

import { readThroughTaxonCache } from '../providers/gbif/gbifClient';
import { countRecordsByMonth } from '../providers/gbif/occurrenceSearch';
import { createCircleArea } from '../providers/gbif/searchArea';
import type { ProviderContext } from '../providers/providerContext';

const SEASONALITY_RADIUS_METERS = 250_000;

/** Returns how often the species has been recorded around `position` in each month. */
export function getMonthlyRecordCounts(
  context: ProviderContext,
  speciesId: string,
  position: Position,
  signal: AbortSignal,
): Promise<number[]> {
  const area = createCircleArea(roundPosition(position, 0), SEASONALITY_RADIUS_METERS);
  const resource = `months/${speciesId}/${JSON.stringify(area)}`;
  return readThroughTaxonCache(context, resource, monthlyRecordCountsSchema, () =>
    countRecordsByMonth(context, speciesId, area, signal),
  );
}
