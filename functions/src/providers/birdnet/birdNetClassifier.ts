import type { ScoredName } from '@domain/identification/identification';
import { rankByConfidence } from '@domain/identification/ranking';
import { formatLocalDate } from '@domain/journal/zonedTime';

import type { Environment } from '../../core/settings';
import type { BirdCallRequest, BirdClassifier } from './birdClassifier';
import { loadBirdNetModels, type BirdNetModels, type ObjectReader } from './birdNetModels';
import { decodeRecording } from './decodeRecording';
import type { OnnxClassifier } from './onnxClassifier';
import { splitIntoSegments } from './waveform';

const MIN_ACOUSTIC_SCORE = 0.1;
const MIN_RANGE_SCORE = 0.1;
const WEEKS_PER_MONTH = 4;

/** Returns the range model's week, from 1 to 48, for the local date of `takenAt`. */
export function getRangeModelWeek(takenAt: string): number {
  const month = Number(formatLocalDate(takenAt, 'M'));
  const day = Number(formatLocalDate(takenAt, 'd'));
  return (month - 1) * WEEKS_PER_MONTH + Math.min(WEEKS_PER_MONTH, Math.ceil(day / 7));
}

// One segment at a time keeps the peak memory independent of the recording's length.
async function detectSounds(model: OnnxClassifier, samples: Float32Array): Promise<ScoredName[]> {
  const detections: ScoredName[] = [];
  for (const segment of splitIntoSegments(samples)) {
    detections.push(...(await model.classifyRow(segment, MIN_ACOUSTIC_SCORE)));
  }
  return rankByConfidence(detections, detection => detection.scientificName);
}

async function filterByRange(
  rangeModel: OnnxClassifier | null,
  detections: ScoredName[],
  { position, takenAt }: BirdCallRequest,
): Promise<ScoredName[]> {
  if (!rangeModel || !position) return detections;
  const [longitude, latitude] = position;
  const row = Float32Array.of(latitude, longitude, getRangeModelWeek(takenAt));
  const localSpecies = await rangeModel.classifyRow(row, MIN_RANGE_SCORE);
  // The two models order their classes differently.
  const localNames = new Set(localSpecies.map(species => species.scientificName));
  return detections.filter(detection => localNames.has(detection.scientificName));
}

/** Runs BirdNET 3.0 with the operator's model files, which stay loaded between requests. */
export function createBirdNetClassifier(
  getEnvironment: () => Environment,
  readObject: ObjectReader,
): BirdClassifier {
  let models: BirdNetModels | undefined;

  return {
    async classifyRecording(request) {
      models ??= await loadBirdNetModels(getEnvironment(), readObject);
      const samples = await decodeRecording(request.audioBytes);
      const detections = await detectSounds(models.acousticModel, samples);
      return filterByRange(models.rangeModel, detections, request);
    },
  };
}
