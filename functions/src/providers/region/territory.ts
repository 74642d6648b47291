import type { Position } from '@domain/geo/position';

/** The areas by which the coverage of the land data providers differs. */
export type Territory = 'contiguous_us' | 'alaska' | 'hawaii' | 'puerto_rico' | 'other';

/** Keyed by Wikidata id, because the first three have no ISO 3166-1 code. */
const TERRITORY_BY_WIKIDATA_ID: Record<string, Territory> = {
  Q578170: 'contiguous_us',
  Q797: 'alaska',
  Q782: 'hawaii',
  Q1183: 'puerto_rico',
};

/**
 * US services answer "nothing here" and "outside coverage" alike, so coverage is decided first.
 * The borders are bundled, so no card depends on a geocoder's availability.
 */
export async function findTerritory(position: Position): Promise<Territory> {
  const { wikidataQID } = await import('@rapideditor/country-coder');
  return TERRITORY_BY_WIKIDATA_ID[wikidataQID(position, { level: 'territory' }) ?? ''] ?? 'other';
}

export async function findCountry(position: Position) {
  const { feature } = await import('@rapideditor/country-coder');
  const properties = feature(position)?.properties;
  return { countryCode: properties?.iso1A2 ?? null, countryName: properties?.nameEn ?? null };
}
