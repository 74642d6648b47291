import Papa from 'papaparse';
import { z } from 'zod';

import { PLANT_CATALOG } from '@domain/plants/catalog';
import type { Plant } from '@domain/plants/plant';
import { getSpeciesGroup } from '@domain/species/classification';
import { conservationStatusSchema, type SpeciesSummary } from '@domain/species/species';

import { createRandom } from '../random';
import { SPECIES_TABLE_COLUMNS, SPECIES_TABLES, type Continent } from './speciesTable';

export interface SampleSpecies extends SpeciesSummary {
  commonName: string;
  continent: Continent;
  origin: 'native' | 'introduced' | 'invasive';
  /** Ancestor names by GBIF rank, from the kingdom down to the family. */
  lineage: Record<string, string>;
  /** False for a species whose name resolves but that no nearby list includes. */
  hasRecords: boolean;
}

const rowSchema = z.object({
  scientificName: z.string(),
  commonName: z.string(),
  class: z.string(),
  order: z.string(),
  family: z.string(),
  redList: conservationStatusSchema.nullable(),
  origin: z.enum(['introduced', 'invasive']).nullable(),
});

const VASCULAR_PLANT_ANCESTORS = { KINGDOM: 'Plantae', PHYLUM: 'Tracheophyta' };

function getAncestorsOfClass(className: string): Record<string, string> {
  if (className.endsWith('opsida')) return VASCULAR_PLANT_ANCESTORS;
  if (className.endsWith('mycetes')) return { KINGDOM: 'Fungi', PHYLUM: 'Basidiomycota' };
  if (['Insecta', 'Arachnida', 'Malacostraca'].includes(className)) {
    return { KINGDOM: 'Animalia', PHYLUM: 'Arthropoda' };
  }
  return { KINGDOM: 'Animalia', PHYLUM: 'Chordata', SUBPHYLUM: 'Vertebrata' };
}

/** Returns a stable, invented key in the format of the Catalogue of Life. */
function createSampleSpeciesId(scientificName: string): string {
  return createRandom(scientificName)().toString(36).slice(2, 8).toUpperCase();
}

function parseTable(continent: Continent): SampleSpecies[] {
  const csv = SPECIES_TABLE_COLUMNS + SPECIES_TABLES[continent];
  const { data } = Papa.parse(csv, { header: true, dynamicTyping: true });
  return z
    .array(rowSchema)
    .parse(data)
    .map(row => {
      const ancestors = getAncestorsOfClass(row.class);
      const lineage = { ...ancestors, CLASS: row.class, ORDER: row.order, FAMILY: row.family };
      return {
        id: createSampleSpeciesId(row.scientificName),
        scientificName: row.scientificName,
        commonName: row.commonName,
        group: getSpeciesGroup(Object.values(lineage)),
        conservationStatus: row.redList,
        continent,
        origin: row.origin ?? 'native',
        lineage,
        hasRecords: true,
      };
    });
}

function convertCatalogPlant(catalogPlant: Plant): SampleSpecies {
  return {
    id: createSampleSpeciesId(catalogPlant.scientificName),
    scientificName: catalogPlant.scientificName,
    commonName: catalogPlant.commonName,
    group: 'plants',
    conservationStatus: null,
    continent: 'americas',
    origin: 'native',
    lineage: VASCULAR_PLANT_ANCESTORS,
    hasRecords: catalogPlant.regions.includes('tallgrass_prairie'),
  };
}

const TABLE_SPECIES = [
  ...parseTable('americas'),
  ...parseTable('africa'),
  ...parseTable('eurasia'),
];
const TABLE_NAMES = new Set(TABLE_SPECIES.map(species => species.scientificName));

export const SAMPLE_SPECIES = [
  ...TABLE_SPECIES,
  ...PLANT_CATALOG.filter(plant => !TABLE_NAMES.has(plant.scientificName)).map(convertCatalogPlant),
];

export function findSampleSpecies(scientificName: string): SampleSpecies | undefined {
  return SAMPLE_SPECIES.find(species => species.scientificName === scientificName);
}
