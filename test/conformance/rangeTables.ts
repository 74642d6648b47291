import Papa from 'papaparse';

import type { FakeTaxon } from '@dev/services/species/fakeGbifData';
import { US_REGISTER_KEYS } from '@functions/providers/gbif/invasiveRegisters';

import { readReferenceFile } from './referenceFiles';

const DATASET_KEY_BY_LOCALITY: Record<string, string> = {
  L48: US_REGISTER_KEYS.contiguous,
  AK: US_REGISTER_KEYS.alaska,
  HI: US_REGISTER_KEYS.hawaii,
};
const DEGREE_BY_CATEGORY: Record<string, string> = {
  C3: 'ESTABLISHED',
  D2: 'INVASIVE',
  E: 'WIDESPREAD_INVASIVE',
};

function readTable<Column extends string>(tableName: string): Record<Column, string>[] {
  const csv = readReferenceFile(`species/data/${tableName}.csv`).toString();
  return Papa.parse<Record<Column, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

/** Converts the WCVP and US-RIIS tables to the taxa of a fake GBIF. */
export function readRangeTables(): FakeTaxon[] {
  const taxonByName = new Map<string, FakeTaxon>();
  function getTaxon(scientificName: string, lineage: FakeTaxon['lineage']): FakeTaxon {
    const key = `T${taxonByName.size}`;
    const taxon = taxonByName.get(scientificName) ?? { key, scientificName, lineage };
    taxonByName.set(scientificName, taxon);
    return taxon;
  }

  const regions = readTable<'region_code' | 'tdwg_level3_codes'>('regions');
  const codesByRegion = new Map(regions.map(row => [row.region_code, row.tdwg_level3_codes]));
  const convertRegions = (postalCodes: string) =>
    postalCodes.split(' ').flatMap(postalCode => codesByRegion.get(postalCode)?.split(' ') ?? []);

  type RangeColumn = 'accepted_name' | 'native_regions' | 'introduced_regions';
  for (const row of readTable<RangeColumn>('plant_ranges')) {
    const taxon = getTaxon(row.accepted_name, { KINGDOM: 'Plantae' });
    taxon.nativeRegionCodes = convertRegions(row.native_regions);
    taxon.introducedRegionCodes = convertRegions(row.introduced_regions);
  }

  for (const row of readTable<'synonym' | 'accepted_name'>('plant_synonyms')) {
    (getTaxon(row.accepted_name, { KINGDOM: 'Plantae' }).synonyms ??= []).push(row.synonym);
  }

  type RegisterColumn =
    | 'locality'
    | 'scientific_name'
    | 'accepted_name'
    | 'taxon_rank'
    | 'kingdom'
    | 'taxon_class'
    | 'establishment_category';
  for (const row of readTable<RegisterColumn>('us_riis')) {
    const lineage = { KINGDOM: row.kingdom, CLASS: row.taxon_class };
    const taxon = getTaxon(row.accepted_name || row.scientific_name, lineage);
    const registerRow = {
      countryCode: 'US',
      datasetKey: DATASET_KEY_BY_LOCALITY[row.locality],
      degreeOfEstablishment: DEGREE_BY_CATEGORY[row.establishment_category],
    };
    // GBIF relates a row only to the taxon of the same name, so a species omits its subspecies' rows.
    if (row.taxon_rank === 'Species') (taxon.registerRows ??= []).push(registerRow);
    if (/ (\w+) ssp\. \1$/.test(row.scientific_name)) {
      (taxon.autonymRegisterRows ??= []).push(registerRow);
    }
  }
  return [...taxonByName.values()];
}
