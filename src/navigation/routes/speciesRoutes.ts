import { ExploreScreen } from '@/features/explore/screens/ExploreScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type SpeciesRouteParams = {
  Explore: undefined;
  SpeciesProfile: { scientificName: string };
  /** Every species recorded within 5 km of a field, at-risk first. */
  FieldSpecies: { fieldId: string };
};

export const SPECIES_ROUTES: RouteDefinition[] = [defineRoute('Explore', ExploreScreen)];
