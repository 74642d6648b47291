import { createLocalProjection } from '@domain/geo/localProjection';
import type { EntryContent } from '@domain/journal/record';

import { saveRecords, uploadRecordPhoto } from '../functions/saveRecords';
import { uploadMedia } from '../functions/uploadMedia';
import { renderScenePicture, renderSpeciesPicture } from '../samples/pictures';
import { buildSampleWav, buildSampleWaveform } from '../samples/sampleAudio';
import { SAMPLE_ENTRIES, type SampleEntry } from './sampleEntries';
import { getSampleTime } from './sampleTime';
import { SEED_USERS, type SeedUser } from './seedUsers';

function buildCommonContent({ ageDays, time, text, offset }: SampleEntry) {
  const takenAt = getSampleTime(ageDays, time);
  if (!offset) return { takenAt, text, fieldId: null, location: null };

  const [field, x, y] = offset;
  const position = createLocalProjection(field.center).toPosition({ x, y });
  return { takenAt, text, fieldId: field.id, location: { position, accuracyMeters: 4 } };
}

async function buildContent(author: SeedUser, sample: SampleEntry): Promise<EntryContent> {
  const common = buildCommonContent(sample);
  const uploadPicture = async (picture: Promise<Buffer>) =>
    uploadRecordPhoto(author, await picture);

  switch (sample.type) {
    case 'note':
      return { ...sample, ...common, media: null };
    case 'photo': {
      const media = await uploadPicture(renderScenePicture(sample.scene));
      return { seriesId: sample.id, ...sample, ...common, media };
    }
    case 'audio': {
      const { ageDays: seed, durationMs } = sample;
      const file = await uploadMedia(
        author,
        buildSampleWav('wildlife', seed, durationMs),
        'audio/wav',
        durationMs,
      );
      return {
        ...sample,
        ...common,
        media: { ...file, waveform: buildSampleWaveform('wildlife', seed, durationMs) },
      };
    }
    case 'planting': {
      const { pictureSpecies } = sample;
      const media = pictureSpecies
        ? await uploadPicture(renderSpeciesPicture(pictureSpecies))
        : null;
      return { ...sample, ...common, media };
    }
    case 'cover_crop':
      return { ...sample, ...common, media: await uploadPicture(renderScenePicture('cover-crop')) };
  }
}

async function seedEntries(author: SeedUser, samples: SampleEntry[]): Promise<void> {
  await saveRecords(author, await Promise.all(samples.map(sample => buildContent(author, sample))));
}

export async function seedJournal(): Promise<void> {
  await Promise.all([
    seedEntries(SEED_USERS.maya, SAMPLE_ENTRIES.maya),
    seedEntries(SEED_USERS.tom, SAMPLE_ENTRIES.tom),
    seedEntries(SEED_USERS.ruth, SAMPLE_ENTRIES.ruth),
  ]);
}
