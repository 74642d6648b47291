import { FieldsScreen } from '@/features/fields/screens/FieldsScreen';
import { MapEditorScreen } from '@/features/mapEditor/screens/MapEditorScreen';
import type { EditorMode } from '@domain/fields/fieldDraft';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type FieldRouteParams = {
  Fields: undefined;
  /** With `fieldId`, resumes the draft of that field, or else edits its boundary. */
  MapEditor: { mode?: EditorMode; fieldId?: string };
};

export const FIELD_ROUTES: RouteDefinition[] = [
  defineRoute('Fields', FieldsScreen),
  defineRoute('MapEditor', MapEditorScreen, { coversTabBar: true }),
];
