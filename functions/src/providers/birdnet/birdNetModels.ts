import { z } from 'zod';

import { computeSha256 } from '../../core/hash';
import { parseSettings, type Environment } from '../../core/settings';
import { parseAcousticLabels, parseRangeLabels } from './labels';
import { loadOnnxClassifier, type OnnxClassifier } from './onnxClassifier';

const settingsSchema = z
  .object({
    BIRDNET_MODEL_OBJECT: z.string(),
    BIRDNET_MODEL_SHA256: z.hash('sha256').toLowerCase(),
    BIRDNET_LABELS_OBJECT: z.string(),
    BIRDNET_RANGE_MODEL_OBJECT: z.string().optional(),
    BIRDNET_RANGE_LABELS_OBJECT: z.string().optional(),
  })
  .refine(
    settings => !settings.BIRDNET_RANGE_MODEL_OBJECT === !settings.BIRDNET_RANGE_LABELS_OBJECT,
    'BIRDNET_RANGE_MODEL_OBJECT and BIRDNET_RANGE_LABELS_OBJECT must be set together',
  );
type BirdNetSettings = z.infer<typeof settingsSchema>;

/** Reads an object of the project's bucket. */
export type ObjectReader = (objectKey: string) => Promise<Buffer>;

export interface BirdNetModels {
  acousticModel: OnnxClassifier;
  rangeModel: OnnxClassifier | null;
}

async function loadAcousticModel(settings: BirdNetSettings, readObject: ObjectReader) {
  const modelBytes = await readObject(settings.BIRDNET_MODEL_OBJECT);
  const checksum = computeSha256(modelBytes);
  if (checksum !== settings.BIRDNET_MODEL_SHA256) {
    throw new Error(`BIRDNET_MODEL_SHA256 does not match the model's checksum ${checksum}`);
  }
  const labelBytes = await readObject(settings.BIRDNET_LABELS_OBJECT);
  return loadOnnxClassifier(modelBytes, parseAcousticLabels(labelBytes.toString()));
}

async function loadRangeModel(settings: BirdNetSettings, readObject: ObjectReader) {
  if (!settings.BIRDNET_RANGE_MODEL_OBJECT || !settings.BIRDNET_RANGE_LABELS_OBJECT) return null;
  const modelBytes = await readObject(settings.BIRDNET_RANGE_MODEL_OBJECT);
  const labelBytes = await readObject(settings.BIRDNET_RANGE_LABELS_OBJECT);
  return loadOnnxClassifier(modelBytes, parseRangeLabels(labelBytes.toString()));
}

export async function loadBirdNetModels(
  environment: Environment,
  readObject: ObjectReader,
): Promise<BirdNetModels> {
  const settings = parseSettings(settingsSchema, environment);
  return {
    acousticModel: await loadAcousticModel(settings, readObject),
    rangeModel: await loadRangeModel(settings, readObject),
  };
}
