import type { Position } from '../../geo/position';
import { describeDirection } from '../photoPoint';

test.each<[string, Position, number]>([
  ['Go 111 m north', [0, -0.001], 5],
  ['Go 157 m southwest', [0.001, 0.001], 5],
  ['Go 11 m west', [0.0001, 0], 5],
  ['You’re at the spot', [0.0001, 0], 12],
  ['Go 111 m east', [-0.001, 0], 500],
])('returns "%s" from %j with an accuracy of %d m', (expectedLabel, position, accuracyMeters) => {
  expect(describeDirection({ position, accuracyMeters }, [0, 0], 'metric').label).toBe(
    expectedLabel,
  );
});
