import { useState } from 'react';

import type { Capture } from '@/features/journal/hooks/useSaveCapture';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { applyLocationFix } from '@domain/journal/draft';

/** Returns `capture` with any more accurate position that arrives shortly after it was taken. */
export function useRefinedCapture(capture: Capture, isEnabled: boolean): Capture {
  const [state, setState] = useState({
    location: capture.location,
    locatingSinceMs: isEnabled ? Date.parse(capture.takenAt) : null,
  });
  const { fix } = useDeviceLocation(state.locatingSinceMs !== null);

  const changes = fix ? applyLocationFix(state, fix) : {};
  if (Object.keys(changes).length > 0) setState({ ...state, ...changes });
  return { ...capture, location: state.location };
}
