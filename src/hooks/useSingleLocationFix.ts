import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { computeDistanceMeters, type Position } from '@domain/geo/position';

import { useDeviceLocation } from './useDeviceLocation';
import { useIsForeground } from './useIsForeground';

/** A smaller move keeps the previous position, so GPS noise cannot reload what is on screen. */
const MIN_MOVE_METERS = 100;

/** Takes one fix each time the screen comes into view, instead of keeping the GPS on. */
export function useSingleLocationFix(isEnabled: boolean) {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && isEnabled;
  const [position, setPosition] = useState<Position | null>(null);
  const [hasCurrentFix, setHasCurrentFix] = useState(false);
  const { status, fix } = useDeviceLocation(isActive && !hasCurrentFix);

  if (!isActive && hasCurrentFix) setHasCurrentFix(false);
  if (isActive && !hasCurrentFix && fix) {
    setHasCurrentFix(true);
    if (!position || computeDistanceMeters(position, fix.position) >= MIN_MOVE_METERS) {
      setPosition(fix.position);
    }
  }

  return { status, position: status === 'denied' ? null : position };
}
