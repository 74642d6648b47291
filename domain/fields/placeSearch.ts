import { z } from 'zod';

import { defineContract } from '../callable';
import { boundsSchema } from '../geo/position';
import { defineRefusal } from '../refusal';
import { singleLineTextSchema } from '../text';

export const MAX_PLACE_QUERY_LENGTH = 300;

const placeMatchSchema = z.object({ name: z.string(), address: z.string(), bounds: boundsSchema });
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

export const searchPlacesContract = defineContract({
  name: 'searchPlaces',
  input: z.object({ query: singleLineTextSchema.min(1).max(MAX_PLACE_QUERY_LENGTH) }),
  output: z.array(placeMatchSchema),
  timeoutSeconds: 30,
});

export const PLACE_SEARCH_REFUSALS = {
  unavailable: defineRefusal(
    'unavailable',
    'place_search_unavailable',
    'Place search isn’t answering. Try again in a moment, or paste coordinates.',
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'daily_place_search_limit',
    'You’ve used today’s place searches. You can still paste coordinates.',
  ),
};
