import { FieldDexScreen } from '@/features/fieldDex/screens/FieldDexScreen';
import { IdentifyCaptureScreen } from '@/features/identify/screens/IdentifyCaptureScreen';
import { IdentifyRecordScreen } from '@/features/identify/screens/IdentifyRecordScreen';
import { IdentifyScreen } from '@/features/identify/screens/IdentifyScreen';
import type { Capture } from '@/features/journal/hooks/useSaveCapture';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type IdentifyRouteParams = {
  Identify: undefined;
  /** Identifies a photo or recording that is not saved yet. */
  IdentifyCapture: { capture: Capture; isFromGallery: boolean };
  /** Identifies the photo or recording of an existing journal entry. */
  IdentifyRecord: { recordId: string };
  FieldDex: undefined;
};

export const IDENTIFY_ROUTES: RouteDefinition[] = [
  defineRoute('Identify', IdentifyScreen, { coversTabBar: true }),
  defineRoute('IdentifyCapture', IdentifyCaptureScreen, { coversTabBar: true }),
  defineRoute('IdentifyRecord', IdentifyRecordScreen, { coversTabBar: true }),
  defineRoute('FieldDex', FieldDexScreen),
];
