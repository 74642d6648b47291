/** @jest-environment ./test/support/unsandboxedEnvironment.js */
import { readFileSync } from 'node:fs';

import { IDENTIFICATION_REFUSALS } from '@domain/identification/contracts';
import { roundToDecimals } from '@domain/math';
import { COMMON_REFUSALS } from '@domain/refusal';
import type { Environment } from '@functions/core/settings';
import type { BirdCallRequest } from '@functions/providers/birdnet/birdClassifier';

import { BIRDNET_FILES, BIRDNET_SETTINGS } from '../fixtures/birdNetFiles';
import { expectRefusal } from '../support/refusals';
import { createBirdNetClassifier } from '../support/unsandboxedModules';

/** Six seconds of 48 kHz AAC, silent but for a 3 kHz tone of amplitude 0.8 in the last segment. */
const WHISTLE_BYTES = readFileSync('test/fixtures/syntheticWhistle.m4a');
/** One ADTS frame: 1,024 silent samples at 48 kHz. */
const SILENT_FRAME_HEX = 'fff14c40017ffc01182007';

function classifyRecording(request: Partial<BirdCallRequest> = {}, settings: Environment = {}) {
  const classifier = createBirdNetClassifier(
    () => ({ ...BIRDNET_SETTINGS, ...settings }),
    objectKey => Promise.resolve(Buffer.from(BIRDNET_FILES[objectKey] ?? '')),
  );
  return classifier.classifyRecording({
    audioBytes: WHISTLE_BYTES,
    position: null,
    takenAt: '2026-07-14T08:00:00-05:00',
    ...request,
  });
}

test('ranks the classes above 0.1 by their best segment', async () => {
  const detections = await classifyRecording();

  expect(
    detections.map(({ scientificName, confidence }) => [
      scientificName,
      roundToDecimals(confidence, 1),
    ]),
  ).toEqual([
    ['Agelaius phoeniceus', 0.8],
    ['Corvus albus', 0.6],
    ['Turdus migratorius', 0.4],
  ]);
});

test('drops a species outside its range', async () => {
  const detections = await classifyRecording({ position: [-93.52, 42.1] });

  expect(detections.map(({ scientificName }) => scientificName)).toEqual([
    'Agelaius phoeniceus',
    'Turdus migratorius',
  ]);
});

test('drops a species outside its season', async () => {
  const takenAt = '2026-01-14T08:00:00-06:00';

  const detections = await classifyRecording({ position: [-93.52, 42.1], takenAt });

  expect(detections.map(({ scientificName }) => scientificName)).toEqual(['Agelaius phoeniceus']);
});

test('refuses a truncated file', async () => {
  await expectRefusal(
    classifyRecording({ audioBytes: WHISTLE_BYTES.subarray(0, 500) }),
    IDENTIFICATION_REFUSALS.unreadableRecording,
  );
});

test('refuses a recording of two seconds', async () => {
  await expectRefusal(
    classifyRecording({ audioBytes: Buffer.from(SILENT_FRAME_HEX.repeat(94), 'hex') }),
    IDENTIFICATION_REFUSALS.recordingTooShort,
  );
});

test('refuses without a configured model', async () => {
  await expectRefusal(
    classifyRecording({}, { BIRDNET_MODEL_OBJECT: '' }),
    COMMON_REFUSALS.notConfigured,
  );
});

test('rejects a model with another checksum', async () => {
  await expect(classifyRecording({}, { BIRDNET_MODEL_SHA256: '0'.repeat(64) })).rejects.toThrow(
    'BIRDNET_MODEL_SHA256 does not match',
  );
});

test('rejects labels that do not match the width of the output', async () => {
  await expect(
    classifyRecording({}, { BIRDNET_LABELS_OBJECT: 'short-labels.csv' }),
  ).rejects.toThrow('Expected 1 float32 scores, got 11725');
});
