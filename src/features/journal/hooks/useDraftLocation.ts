import { useEffect, useEffectEvent } from 'react';

import { useDeviceLocation, type DeviceLocation } from '@/hooks/useDeviceLocation';
import { applyLocationFix } from '@domain/journal/draft';

import type { RecordEditorState } from './useRecordEditor';

/** Passes GPS fixes to the draft. The watch also runs while `isCameraOpen`, to have a fix ready. */
export function useDraftLocation(
  { draft, updateDraft }: RecordEditorState,
  isCameraOpen: boolean,
): DeviceLocation['status'] {
  const { status, fix } = useDeviceLocation(isCameraOpen || draft.locatingSinceMs !== null);
  const applyFix = useEffectEvent(() => {
    if (fix) updateDraft(applyLocationFix(draft, fix));
  });
  useEffect(() => applyFix(), [fix, draft.locatingSinceMs]);
  return status;
}
