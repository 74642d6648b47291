import type { ComponentType } from 'react';

import type { FeatureRouteParams, RootStackScreenProps } from './types';

export interface RouteDefinition {
  name: keyof FeatureRouteParams;
  component: ComponentType;
  coversTabBar: boolean;
}

/** Checks the props of `component` against the params of `name`, so routes can share one list. */
export function defineRoute<Name extends keyof FeatureRouteParams>(
  name: Name,
  component: ComponentType<RootStackScreenProps<Name>>,
  { coversTabBar = false } = {},
): RouteDefinition {
  return { name, component: component as ComponentType, coversTabBar };
}
