import type { Position } from '@domain/geo/position';

import type { Unsubscribe } from './system';

export interface LocationFix {
  position: Position;
  accuracyMeters: number;
  timestampMs: number;
}

export interface LocationProvider {
  /** Reports about one high-accuracy fix a second. The location permission must be granted. */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: () => void) => Unsubscribe;
}
