import { toTestPosition } from '@test/support/boundaryFiles';

import { findPressedPin, type PinMarker } from '../mapOverlays';

const PINS = [0, 30].map((eastMeters): PinMarker => ({
  id: `${eastMeters} m`,
  position: toTestPosition([eastMeters, 0]),
  icon: 'flame',
  color: 'red',
}));

test('a press selects the nearer of two overlapping pins', () => {
  expect(findPressedPin(PINS, toTestPosition([20, 0]), 15)?.id).toBe('30 m');
});

test('a press outside every touch target selects no pin', () => {
  expect(findPressedPin(PINS, toTestPosition([90, 0]), 15)).toBeUndefined();
});
