import { createHash } from 'node:crypto';

import { z } from 'zod';

import { speciesPhotoSchema, type SpeciesPhoto } from '@domain/species/speciesProfile';

import type { ProviderContext } from '../providerContext';
import { getGbifSettings, readThroughTaxonCache } from './gbifClient';
import { searchOccurrences } from './occurrenceSearch';

const RECORD_LIMIT = 10;
const PHOTO_WIDTH_PIXELS = 1200;
const THUMBNAIL_WIDTH_PIXELS = 480;

/** Leaves out the no-derivatives licenses, because the app crops its photos. */
const ATTRIBUTION_LICENSE_PATTERN =
  /creativecommons\.org\/licenses\/(by(?:-nc)?(?:-sa)?)\/([\d.]+)/;
const PUBLIC_DOMAIN_PATTERN = /creativecommons\.org\/publicdomain\/zero\//;

const mediaSchema = z
  .object({
    type: z.string(),
    identifier: z.string(),
    license: z.string(),
    creator: z.string(),
    rightsHolder: z.string(),
  })
  .partial();

const responseSchema = z.object({
  results: z.array(z.object({ key: z.number(), media: z.array(mediaSchema).default([]) })),
});

function parseLicenseName(licenseUrl = ''): string | null {
  if (PUBLIC_DOMAIN_PATTERN.test(licenseUrl)) return 'CC0';
  const [, terms, version] = ATTRIBUTION_LICENSE_PATTERN.exec(licenseUrl) ?? [];
  return terms ? `CC ${terms.toUpperCase()} ${version}` : null;
}

// A photo has a license of its own, which can be stricter than that of its record.
function parsePhoto(
  context: ProviderContext,
  occurrenceKey: number,
  media: z.infer<typeof mediaSchema>,
): SpeciesPhoto | null {
  const { GBIF_BASE_URL, GBIF_EXCLUDE_NONCOMMERCIAL } = getGbifSettings(context);
  const licenseName = parseLicenseName(media.license);
  const creator = media.creator ?? media.rightsHolder;
  if (media.type !== 'StillImage' || !media.identifier || !creator || !licenseName) return null;
  if (GBIF_EXCLUDE_NONCOMMERCIAL && licenseName.includes('NC')) return null;

  // GBIF's image cache resizes the original, so the phone never contacts the original host.
  const identifierHash = createHash('md5').update(media.identifier).digest('hex');
  const getImageUrl = (widthPixels: number) =>
    `${GBIF_BASE_URL}/v1/image/cache/${widthPixels}x/occurrence/${occurrenceKey}/media/${identifierHash}`;
  return {
    url: getImageUrl(PHOTO_WIDTH_PIXELS),
    thumbnailUrl: getImageUrl(THUMBNAIL_WIDTH_PIXELS),
    creator,
    licenseName,
    sourceUrl: `https://www.gbif.org/occurrence/${occurrenceKey}`,
  };
}

/** Returns a Creative Commons field photo of the species, or null when GBIF has none. */
export function findSpeciesPhoto(
  context: ProviderContext,
  speciesId: string,
  signal: AbortSignal,
): Promise<SpeciesPhoto | null> {
  const parameters = {
    speciesKey: speciesId,
    mediaType: 'StillImage',
    basisOfRecord: 'HUMAN_OBSERVATION',
    limit: RECORD_LIMIT,
  };
  const schema = speciesPhotoSchema.nullable();
  return readThroughTaxonCache(context, `photo/${speciesId}`, schema, async () => {
    const { results } = await searchOccurrences(context, parameters, responseSchema, signal);
    const photos = results.flatMap(record =>
      record.media.map(media => parsePhoto(context, record.key, media)),
    );
    return photos.find(photo => photo !== null) ?? null;
  });
}
