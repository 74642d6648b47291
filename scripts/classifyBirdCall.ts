import { readFile } from 'node:fs/promises';

import { toZonedTime } from '@domain/journal/zonedTime';
import { createBirdNetClassifier } from '@functions/providers/birdnet/birdNetClassifier';

/** Checks BirdNET's files before they are uploaded: here each BIRDNET_*_OBJECT is a local path. */
async function printClassifications(recordingPaths: string[]): Promise<void> {
  const classifier = createBirdNetClassifier(() => process.env, readFile);
  for (const recordingPath of recordingPaths) {
    const audioBytes = await readFile(recordingPath);
    const takenAt = toZonedTime(new Date());
    console.log(recordingPath);
    console.table(await classifier.classifyRecording({ audioBytes, takenAt, position: null }));
  }
}

void printClassifications(process.argv.slice(2));
