import { useEffect, useEffectEvent } from 'react';

import { useDeviceLocation, type DeviceLocation } from '@/hooks/useDeviceLocation';

import type { RecordEditorState } from './useRecordEditor';

/** Passes GPS fixes to the draft. The watch also runs while `isCameraOpen`, to have a fix ready. */
export function useDraftLocation(
  { draft, applyFix }: RecordEditorState,
  isCameraOpen: boolean,
): DeviceLocation['status'] {
  const { status, fix } = useDeviceLocation(isCameraOpen || draft.locatingSinceMs !== null);
  const handleFix = useEffectEvent(() => {
    if (fix) applyFix(fix);
  });
  useEffect(() => handleFix(), [fix, draft.locatingSinceMs]);
  return status;
}
