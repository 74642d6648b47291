/** @jest-environment ./test/support/unsandboxedEnvironment.js */
import { SAMPLE_RATE_HZ, splitIntoSegments } from '@functions/providers/birdnet/waveform';

import { decodeRecording } from '../support/unsandboxedModules';
import { readReferenceFile } from './referenceFiles';

test.each([
  { fileName: 'turdus_migratorius.m4a', expectedSeconds: 15, expectedSegmentCount: 9 },
  { fileName: 'agelaius_phoeniceus.mp4', expectedSeconds: 8, expectedSegmentCount: 5 },
  { fileName: 'geothlypis_trichas.m4a', expectedSeconds: 12, expectedSegmentCount: 7 },
])(
  '$fileName decodes into $expectedSegmentCount audible segments',
  async ({ fileName, expectedSeconds, expectedSegmentCount }) => {
    const samples = await decodeRecording(readReferenceFile(`species/media/audio/${fileName}`));

    const segments = splitIntoSegments(samples);

    expect(samples.length / SAMPLE_RATE_HZ).toBeCloseTo(expectedSeconds, 1);
    expect(segments.filter(segment => segment.some(sample => sample > 0.001))).toHaveLength(
      expectedSegmentCount,
    );
  },
);
