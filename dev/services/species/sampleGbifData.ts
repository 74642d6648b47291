import type { Position } from '@domain/geo/position';
import { PLANT_CATALOG } from '@domain/plants/catalog';
import { US_REGISTER_KEYS } from '@functions/providers/gbif/invasiveRegisters';

import { hashToUnit } from '../../random';
import { getSpeciesPicturePath } from '../../samples/cameraSamples';
import { hasOwnDrawing } from '../../samples/pictures/speciesDrawings';
import { SAMPLE_SPECIES, type SampleSpecies } from '../../samples/sampleSpecies';
import type { Continent } from '../../samples/speciesTable';
import type { FakeGbifData, FakeRegisterRow, FakeTaxon } from './fakeGbifData';

const MAX_RECORD_COUNT = 1200;

/** Every sample plant of a continent gets the same coarse range, as WGSRPD level 3 codes. */
const RANGE_CODES: Record<Continent, string> = {
  americas:
    'ARI CAL COL FLA GEO ILL IOW KAN MIC MIN MSO NCA NEB NEV NWY OHI ONT ORE TEX VRG WAS WIS',
  africa: 'ETH KEN RWA TAN UGA',
  eurasia: 'AUT BGM CZE DEN FRA GER GRB ITA NET POL SPA SWI',
};

const REGISTERS: Record<Continent, FakeRegisterRow[]> = {
  americas: [{ countryCode: 'US', datasetKey: US_REGISTER_KEYS.contiguous }, { countryCode: 'CA' }],
  africa: ['KE', 'TZ', 'UG'].map(countryCode => ({ countryCode })),
  eurasia: ['DE', 'FR', 'GB'].map(countryCode => ({ countryCode })),
};

function getContinent([longitude, latitude]: Position): Continent {
  if (longitude < -30) return 'americas';
  return latitude < 35 && longitude < 55 ? 'africa' : 'eurasia';
}

function buildTaxon(species: SampleSpecies): FakeTaxon {
  const { scientificName, continent, origin } = species;
  const catalogPlant = PLANT_CATALOG.find(plant => plant.scientificName === scientificName);
  const hasPicture = catalogPlant !== undefined || hasOwnDrawing(scientificName);
  const rangeCodes = species.group === 'plants' ? RANGE_CODES[continent].split(' ') : [];
  const isInvasive = origin === 'invasive';
  const registerRows = REGISTERS[continent].map(row => ({ ...row, isInvasive }));
  return {
    key: species.id,
    scientificName,
    lineage: species.lineage,
    synonyms: catalogPlant?.synonym ? [catalogPlant.synonym] : [],
    commonNames: [species.commonName],
    redListCode: species.conservationStatus,
    photoUrl: hasPicture ? getSpeciesPicturePath(scientificName) : undefined,
    peakMonth: catalogPlant?.bloomMonths[1],
    ...(origin === 'native'
      ? { nativeRegionCodes: rangeCodes }
      : { introducedRegionCodes: rangeCodes, registerRows }),
  };
}

/** Counts fall off with the index of the species, and vary from one degree cell to the next. */
function listRecordCounts(center: Position) {
  const recordingEffort = 0.5 + hashToUnit(...center.map(Math.floor)) / 2;
  return SAMPLE_SPECIES.filter(species => species.continent === getContinent(center))
    .filter(species => species.hasRecords)
    .map((species, index) => ({
      name: species.id,
      count: Math.ceil((MAX_RECORD_COUNT * recordingEffort) / (index + 3) ** 1.2),
    }));
}

export const SAMPLE_GBIF_DATA: FakeGbifData = {
  taxa: SAMPLE_SPECIES.map(buildTaxon),
  listRecordCounts,
};
