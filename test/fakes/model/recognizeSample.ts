import sharp from 'sharp';

import { CAMERA_SAMPLE_SPECIES } from '@dev/samples/cameraSamples';
import { renderScenePicture, renderSpeciesPicture, sceneNameSchema } from '@dev/samples/pictures';
import { sumValues } from '@domain/math';

const THUMBNAIL_EDGE_PIXELS = 12;
/** Mean difference per color channel, from 0 to 255, that resizing and re-encoding may cause. */
const MAX_MEAN_DIFFERENCE = 3;

interface SamplePicture {
  /** Null for a landscape. */
  scientificName: string | null;
  thumbnail: Buffer;
}

let samplePictures: Promise<SamplePicture[]> | undefined;

function createThumbnail(imageBytes: Buffer): Promise<Buffer> {
  return sharp(imageBytes)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'fill' })
    .raw()
    .toBuffer();
}

function loadSamplePictures(): Promise<SamplePicture[]> {
  const loadSample = async (scientificName: string | null, picture: Promise<Buffer>) => ({
    scientificName,
    thumbnail: await createThumbnail(await picture),
  });
  return Promise.all([
    ...CAMERA_SAMPLE_SPECIES.map(name => loadSample(name, renderSpeciesPicture(name))),
    ...sceneNameSchema.options.map(name => loadSample(null, renderScenePicture(name))),
  ]);
}

function computeMeanDifference(first: Buffer, second: Buffer): number {
  const differences = [...first].map((value, index) => Math.abs(value - (second[index] ?? 0)));
  return sumValues(differences) / differences.length;
}

/** Returns the sample camera's picture that `imageBytes` encodes, if it encodes one. */
export async function recognizeSample(imageBytes: Buffer): Promise<SamplePicture | undefined> {
  // The fake device's photos are random bytes, which are no image.
  const thumbnail = await createThumbnail(imageBytes).catch(() => null);
  if (!thumbnail) return undefined;
  samplePictures ??= loadSamplePictures();
  return (await samplePictures).find(
    sample => computeMeanDifference(sample.thumbnail, thumbnail) <= MAX_MEAN_DIFFERENCE,
  );
}
