import Papa from 'papaparse';

import { PLANT_CATALOG } from '@domain/plants/catalog';
import type { Plant } from '@domain/plants/plant';

import { readReferenceFile } from './referenceFiles';

function readTable<Column extends string>(name: string): Record<Column, string>[] {
  const text = readReferenceFile(`species/data/${name}.csv`).toString();
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}

const nativeRegionsByName = new Map(
  readTable<'accepted_name' | 'native_regions'>('plant_ranges').map(row => [
    row.accepted_name,
    row.native_regions.split(' '),
  ]),
);
const acceptedNameBySynonym = new Map(
  readTable<'synonym' | 'accepted_name'>('plant_synonyms').map(row => [
    row.synonym,
    row.accepted_name,
  ]),
);

/** The catalog's names of `plant` and the accepted names that they resolve to. */
function listNames({ scientificName, synonym }: Plant): string[] {
  const names = synonym ? [scientificName, synonym] : [scientificName];
  return names.flatMap(name => [name, acceptedNameBySynonym.get(name) ?? name]);
}

function listPlantsNamed(plants: readonly Plant[], names: string[]): string[] {
  const nameSet = new Set(names);
  return plants
    .filter(plant => listNames(plant).some(name => nameSet.has(name)))
    .map(plant => plant.scientificName);
}

test('every native state is confirmed by the World Checklist of Vascular Plants', () => {
  const unconfirmedClaims = PLANT_CATALOG.flatMap(plant => {
    const regions = listNames(plant).flatMap(name => nativeRegionsByName.get(name) ?? []);
    return plant.nativeStates
      .filter(state => !regions.includes(state))
      .map(state => `${plant.scientificName} in ${state}`);
  });

  expect(unconfirmedClaims).toEqual([]);
});

test('no species is in US-RIIS for the contiguous US', () => {
  const introducedNames = readTable<'locality' | 'scientific_name' | 'accepted_name'>('us_riis')
    .filter(row => row.locality === 'L48')
    .flatMap(row => [row.scientific_name, row.accepted_name]);

  expect(introducedNames).toContain('Lythrum salicaria');
  expect(listPlantsNamed(PLANT_CATALOG, introducedNames)).toEqual([]);
});

test('no species marked safe for livestock is moderately or severely toxic in USDA PLANTS', () => {
  const toxicNames = readTable<'accepted_name' | 'toxicity'>('plant_traits')
    .filter(row => row.toxicity === 'Moderate' || row.toxicity === 'Severe')
    .map(row => row.accepted_name);
  const safePlants = PLANT_CATALOG.filter(plant => plant.livestockToxicity === 'safe');

  expect(toxicNames).toContain('Prunus serotina');
  expect(listPlantsNamed(safePlants, toxicNames)).toEqual([]);
});
