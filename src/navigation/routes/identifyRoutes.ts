import type { RouteDefinition } from '../defineRoute';

export type IdentifyRouteParams = {
  Identify: undefined;
  /** Identifies the photo or recording of an existing journal entry. */
  IdentifyRecord: { recordId: string };
  FieldDex: undefined;
};

export const IDENTIFY_ROUTES: RouteDefinition[] = [];
