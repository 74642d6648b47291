import type { Snapshot } from './snapshot';

interface ProviderCredit {
  name: string;
  /** What the app takes from the provider. */
  usage: string;
  /** The wording that the provider requires or requests. */
  attribution: string;
  url: string;
}

export const PROVIDER_CREDITS = {
  rap: {
    name: 'Rangeland Analysis Platform',
    usage: 'Plant cover and forage',
    attribution: 'USDA Agricultural Research Service. CC0.',
    url: 'https://rangelands.app',
  },
  droughtMonitor: {
    name: 'U.S. Drought Monitor',
    usage: 'Drought in the United States',
    attribution: 'Produced jointly by the National Drought Mitigation Center, USDA, NOAA and NASA.',
    url: 'https://droughtmonitor.unl.edu',
  },
  nasaPower: {
    name: 'NASA POWER',
    usage: 'Sunlight, rainfall and temperature',
    attribution: 'NASA Langley Research Center POWER Project. CC BY 4.0.',
    url: 'https://power.larc.nasa.gov',
  },
  wfigs: {
    name: 'National Interagency Fire Center',
    usage: 'Wildfires and prescribed burns in the United States',
    attribution: 'Wildland Fire Interagency Geospatial Services (WFIGS). Public domain.',
    url: 'https://www.nifc.gov',
  },
  firms: {
    name: 'NASA FIRMS',
    usage: 'Heat detected by satellite',
    attribution: 'NASA LANCE Fire Information for Resource Management System.',
    url: 'https://firms.modaps.eosdis.nasa.gov',
  },
  gbif: {
    name: 'GBIF',
    usage: 'Species records and conservation status',
    attribution: 'GBIF.org and its data publishers. Threat categories from the IUCN Red List.',
    url: 'https://www.gbif.org',
  },
  wcvp: {
    name: 'World Checklist of Vascular Plants',
    usage: 'Where plants are native',
    attribution: 'Govaerts R (ed.), Royal Botanic Gardens, Kew. CC BY 4.0.',
    url: 'https://powo.science.kew.org',
  },
  griis: {
    name: 'Global Register of Introduced and Invasive Species',
    usage: 'Introduced and invasive species',
    attribution: 'Invasive Species Specialist Group. CC BY 4.0.',
    url: 'https://griis.org',
  },
  nlcd: {
    name: 'National Land Cover Database',
    usage: 'Land cover in the United States',
    attribution: 'U.S. Geological Survey, Annual NLCD, doi:10.5066/P94UXNTS. Public domain.',
    url: 'https://www.mrlc.gov',
  },
  worldCover: {
    name: 'ESA WorldCover',
    usage: 'Land cover worldwide',
    attribution:
      '© ESA WorldCover project 2021 / Contains modified Copernicus Sentinel data (2021) processed by ESA WorldCover consortium. CC BY 4.0.',
    url: 'https://esa-worldcover.org',
  },
  openMeteo: {
    name: 'Open-Meteo',
    usage: 'Air quality',
    attribution:
      'Open-Meteo.com and the Copernicus Atmosphere Monitoring Service (CAMS). CC BY 4.0.',
    url: 'https://open-meteo.com',
  },
  soilDataAccess: {
    name: 'USDA soil survey',
    usage: 'Soil in the United States',
    attribution: 'Soil Survey Staff, USDA Natural Resources Conservation Service. Public domain.',
    url: 'https://sdmdataaccess.sc.egov.usda.gov',
  },
  nhd: {
    name: 'NHDPlus High Resolution',
    usage: 'Streams and lakes in the United States',
    attribution: 'U.S. Geological Survey. Public domain.',
    url: 'https://www.usgs.gov/national-hydrography',
  },
  openStreetMap: {
    name: 'OpenStreetMap',
    usage: 'Streams worldwide, nearby places and place search',
    attribution: '© OpenStreetMap contributors. Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  terrainTiles: {
    name: 'Terrain Tiles',
    usage: 'Elevation and slope',
    attribution:
      'Mapzen. 3DEP, SRTM and GMTED2010 data courtesy of the U.S. Geological Survey, with the national sources listed at this link.',
    url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
  },
  resolve: {
    name: 'RESOLVE Ecoregions 2017',
    usage: 'Ecoregion and biome',
    attribution: 'Dinerstein et al. 2017. CC BY 4.0.',
    url: 'https://ecoregions.appspot.com',
  },
} satisfies Record<string, ProviderCredit>;

/** Returns the providers whose data `snapshot` holds. */
export function listSnapshotCredits({ kind, payload }: Snapshot): ProviderCredit[] {
  const credits = PROVIDER_CREDITS;
  switch (kind) {
    case 'vegetation':
      return [credits.rap];
    case 'drought':
      return [payload?.method === 'rainfall' ? credits.nasaPower : credits.droughtMonitor];
    case 'fire':
      return payload?.incidents ? [credits.wfigs, credits.firms] : [credits.firms];
    case 'occurrences':
      return [credits.gbif];
    case 'landcover':
      return [payload?.dataset === 'worldcover' ? credits.worldCover : credits.nlcd];
    case 'solar':
      return [credits.nasaPower];
    case 'air':
      return [credits.openMeteo];
    case 'soil':
      return [credits.soilDataAccess];
    case 'water':
      return [payload?.dataset === 'openstreetmap' ? credits.openStreetMap : credits.nhd];
    case 'terrain':
      return [credits.terrainTiles];
    case 'ecoregion':
      return [credits.resolve, credits.nasaPower];
  }
}
