import type { CallableInput } from '@domain/callable';
import {
  PLACE_SEARCH_REFUSALS,
  type PlaceMatch,
  type searchPlacesContract,
} from '@domain/fields/placeSearch';

import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { RefusalError } from '../core/RefusalError';
import { ProviderError } from '../providers/http';
import { searchNominatim } from '../providers/nominatim/searchNominatim';

const PLACE_SEARCH_QUOTA: DailyQuota = {
  name: 'placeSearches',
  limit: 200,
  refusal: PLACE_SEARCH_REFUSALS.dailyLimit,
};

export async function searchPlaces(
  context: AccountContext,
  { query }: CallableInput<typeof searchPlacesContract>,
): Promise<PlaceMatch[]> {
  try {
    return await runWithinDailyQuota(context, PLACE_SEARCH_QUOTA, () =>
      searchNominatim(context, query),
    );
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    throw new RefusalError(PLACE_SEARCH_REFUSALS.unavailable, error.message);
  }
}
