import { ExploreScreen } from '@/features/explore/screens/ExploreScreen';
import { FieldSpeciesScreen } from '@/features/species/screens/FieldSpeciesScreen';
import { SpeciesProfileScreen } from '@/features/species/screens/SpeciesProfileScreen';
import { SpeciesSearchScreen } from '@/features/species/screens/SpeciesSearchScreen';
import type { Position } from '@domain/geo/position';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type SpeciesRouteParams = {
  Explore: undefined;
  SpeciesProfile: {
    /** May also be a common name, or a name as a user typed it. */
    scientificName: string;
    /** Selects the region of the native status. Defaults to where the user is. */
    position?: Position;
  };
  SpeciesSearch: undefined;
  /** Every species recorded within 5 km of a field, at-risk first. */
  FieldSpecies: { fieldId: string };
};

export const SPECIES_ROUTES: RouteDefinition[] = [
  defineRoute('Explore', ExploreScreen),
  defineRoute('SpeciesProfile', SpeciesProfileScreen),
  defineRoute('SpeciesSearch', SpeciesSearchScreen, { coversTabBar: true }),
  defineRoute('FieldSpecies', FieldSpeciesScreen),
];
