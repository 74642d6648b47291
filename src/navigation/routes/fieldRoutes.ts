import { FieldsScreen } from '@/features/fields/screens/FieldsScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type FieldRouteParams = {
  Fields: undefined;
  /** With `fieldId`, edits the boundary of that field. */
  MapEditor: { mode?: 'draw' | 'pin' | 'upload' | 'walk'; fieldId?: string };
};

export const FIELD_ROUTES: RouteDefinition[] = [defineRoute('Fields', FieldsScreen)];
