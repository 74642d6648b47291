import type { Position } from '@domain/geo/position';
import { identifyBirdCallContract, identifyPhotoContract } from '@domain/identification/contracts';
import type { RecordMedia, SubmittedSighting } from '@domain/journal/record';
import { SECOND_MS } from '@domain/time';
import { createFixedModels } from '@test/fakes/fixedModels';

import { invokeCallable } from '../functions/invokeCallable';
import { saveRecords, uploadRecordPhoto } from '../functions/saveRecords';
import { uploadMedia } from '../functions/uploadMedia';
import { createRandom } from '../random';
import { renderSpeciesPicture } from '../samples/pictures';
import { buildSampleWav, buildSampleWaveform } from '../samples/sampleAudio';
import { SEED_FIELDS, type SeedField } from './sampleFields';
import { getSampleTime } from './sampleTime';
import type { SeedUser } from './seedUsers';

const CALL_DURATION_MS = 12 * SECOND_MS;
const SCATTER_DEGREES = 0.003;

interface SampleSighting {
  name: string;
  ageDays: number;
  time: string;
  isCall?: boolean;
}

const SAMPLE_SIGHTINGS: SampleSighting[] = [
  { name: 'Danaus plexippus', ageDays: 1, time: '14:20' },
  { name: 'Agelaius phoeniceus', ageDays: 2, time: '07:45', isCall: true },
  { name: 'Lobelia cardinalis', ageDays: 8, time: '10:05' },
  { name: 'Argiope aurantia', ageDays: 9, time: '08:40' },
  { name: 'Lythrum salicaria', ageDays: 12, time: '16:10' },
  { name: 'Rudbeckia hirta', ageDays: 15, time: '11:30' },
  { name: 'Emydoidea blandingii', ageDays: 21, time: '13:15' },
  { name: 'Spinus tristis', ageDays: 26, time: '09:25' },
  { name: 'Asclepias tuberosa', ageDays: 33, time: '15:50' },
  { name: 'Bombus impatiens', ageDays: 41, time: '12:35' },
  { name: 'Quercus alba', ageDays: 48, time: '10:55' },
  { name: 'Mertensia virginica', ageDays: 60, time: '09:10' },
];

async function uploadSampleMedia(
  owner: SeedUser,
  { name, ageDays, isCall }: SampleSighting,
): Promise<RecordMedia> {
  if (!isCall) return uploadRecordPhoto(owner, await renderSpeciesPicture(name));
  const bytes = buildSampleWav('wildlife', ageDays, CALL_DURATION_MS);
  const file = await uploadMedia(owner, bytes, 'audio/wav', CALL_DURATION_MS);
  return { ...file, waveform: buildSampleWaveform('wildlife', ageDays, CALL_DURATION_MS) };
}

async function identifySample(
  field: SeedField,
  sample: SampleSighting,
): Promise<SubmittedSighting> {
  const random = createRandom(sample.name);
  const scatterDegrees = (degrees: number) => degrees + (random() - 0.5) * SCATTER_DEGREES;
  const { id: fieldId, center, owner } = field;
  const position: Position = [scatterDegrees(center[0]), scatterDegrees(center[1])];
  const takenAt = getSampleTime(sample.ageDays, sample.time);
  const species = { scientificName: sample.name };

  const media = await uploadSampleMedia(owner, sample);
  const request = { mediaId: media.id, position, takenAt, correction: null };
  const models = createFixedModels([{ ...species, confidence: 0.8 + random() * 0.18 }]);
  const identification = sample.isCall
    ? await invokeCallable(owner, identifyBirdCallContract, request, models)
    : await invokeCallable(owner, identifyPhotoContract, request, models);
  return {
    type: 'sighting',
    identificationId: identification.id,
    species,
    media,
    fieldId,
    takenAt,
    location: { position, accuracyMeters: 5 },
    text: '',
  };
}

async function saveSightings(field: SeedField, samples: SampleSighting[]): Promise<void> {
  const sightings = await Promise.all(samples.map(sample => identifySample(field, sample)));
  await saveRecords(field.owner, sightings);
}

export async function seedSightings(): Promise<void> {
  await saveSightings(SEED_FIELDS.willowSlough, SAMPLE_SIGHTINGS);
  await saveSightings(SEED_FIELDS.oakRidge, SAMPLE_SIGHTINGS.slice(1));
}
