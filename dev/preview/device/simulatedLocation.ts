import type { LocationFix, LocationProvider } from '@/platform/location';
import { SECOND_MS } from '@domain/time';

import type { PreviewApi } from '../previewApi';
import { getSwitches } from '../switches';

const WALK_RADIUS_DEGREES = 0.0005;
const WALK_STEP_COUNT = 180;

const listeners = new Set<(fix: LocationFix) => void>();
let currentFix: Omit<LocationFix, 'timestampMs'> = { position: [-93.52, 42.1], accuracyMeters: 6 };

export const setLocation: PreviewApi['setLocation'] = ({ timestampMs = Date.now(), ...fix }) => {
  currentFix = fix;
  listeners.forEach(listener => listener({ ...fix, timestampMs }));
};

export function startSimulatedWalk(): void {
  const [longitude, latitude] = currentFix.position;
  for (let step = 0; step <= WALK_STEP_COUNT; step++) {
    const angle = (2 * Math.PI * step) / WALK_STEP_COUNT;
    const position: LocationFix['position'] = [
      longitude + WALK_RADIUS_DEGREES * Math.sin(angle),
      latitude + WALK_RADIUS_DEGREES * (1 - Math.cos(angle)),
    ];
    setTimeout(() => setLocation({ ...currentFix, position }), step * SECOND_MS);
  }
}

export const simulatedLocation: LocationProvider = {
  watchPosition(onFix) {
    function reportFix() {
      if (getSwitches().gps) onFix({ ...currentFix, timestampMs: Date.now() });
    }
    const timer = setInterval(reportFix, SECOND_MS);
    listeners.add(onFix);
    queueMicrotask(reportFix);
    return () => {
      clearInterval(timer);
      listeners.delete(onFix);
    };
  },
};
