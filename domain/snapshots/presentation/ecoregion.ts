import { formatPrecipitation, formatTemperature, type UnitSystem } from '../../format/units';
import { BIOME_LABELS, type Biome } from '../biome';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Ecoregion = PayloadByKind['ecoregion'];

const NATURAL_VEGETATION: Record<Biome, string> = {
  tropical_moist_forest: 'evergreen forest in several layers',
  tropical_dry_forest: 'forest that sheds its leaves in the dry season',
  tropical_conifer_forest: 'pine and oak forest',
  temperate_broadleaf_forest: 'hardwood and mixed forest',
  temperate_conifer_forest: 'evergreen conifer forest',
  boreal_forest: 'spruce, pine and bog',
  tropical_grassland: 'tall grass with scattered trees',
  temperate_grassland: 'open grassland, with trees along the water',
  flooded_grassland: 'marsh and seasonally flooded grass',
  montane_grassland: 'high meadow and low shrubs',
  tundra: 'moss, sedge and dwarf shrubs',
  mediterranean: 'scrub and open woodland',
  desert: 'sparse, drought-hardy shrubs',
  mangrove: 'tidal mangrove forest',
};

/** Formats the state and country, or returns null when both are unknown. */
export function formatRegion({ stateName, countryName }: Ecoregion): string | null {
  return [stateName, countryName].filter(Boolean).join(', ') || null;
}

export function summarizeEcoregion(ecoregion: Ecoregion, unitSystem: UnitSystem): SnapshotSummary {
  return {
    figure: ecoregion.ecoregionName,
    qualifier: null,
    sentence: `Left to nature, this region is mostly ${NATURAL_VEGETATION[ecoregion.biome]}.`,
    facts: buildFacts({
      Biome: BIOME_LABELS[ecoregion.biome],
      Region: formatRegion(ecoregion),
      'Rain and snow per year': formatPrecipitation(ecoregion.annualPrecipitationMm, unitSystem),
      'Average temperature': formatTemperature(ecoregion.meanTemperatureCelsius, unitSystem),
    }),
  };
}
