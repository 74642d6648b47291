import { z } from 'zod';

import { positionSchema } from '../geo/position';
import { nearbySpeciesSchema, speciesGroupSchema } from '../species/species';
import { biomeSchema } from './biome';

const vegetationSchema = z.object({
  year: z.number(),
  /** The components are modeled separately and need not total 100. */
  coverPercent: z.object({
    perennial: z.number(),
    annual: z.number(),
    shrub: z.number(),
    tree: z.number(),
    litter: z.number(),
    bare: z.number(),
  }),
  totalCoverPercent: z.number(),
  forageKgPerHa: z.number().nullable(),
  /** Ascending by year. */
  history: z.array(
    z.object({
      year: z.number(),
      totalCoverPercent: z.number().nullable(),
      forageKgPerHa: z.number().nullable(),
    }),
  ),
  /** True when the polygon covers fewer than 10 pixels. */
  isNeighborhoodEstimate: z.boolean(),
});

export const droughtLevelSchema = z.enum([
  'none',
  'abnormally_dry',
  'moderate',
  'severe',
  'extreme',
  'exceptional',
]);
export type DroughtLevel = z.infer<typeof droughtLevelSchema>;

const droughtSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('drought_monitor'), level: droughtLevelSchema }),
  z.object({
    method: z.literal('rainfall'),
    /** Total of the last 90 days, and the median of the same window in other years. */
    rainfallMm: z.number(),
    usualRainfallMm: z.number(),
    percentile: z.number(),
    /** True when the window is normally almost rainless, so `percentile` is uninformative. */
    isDrySeason: z.boolean(),
  }),
]);

const fireLocationSchema = z.object({
  position: positionSchema,
  distanceMeters: z.number(),
  /** Clockwise from north, 0 to 360. */
  bearingDegrees: z.number(),
});

const fireSchema = z.object({
  /** Nearest first. Null where no incident registry covers the field. */
  incidents: z
    .array(
      fireLocationSchema.extend({
        id: z.string(),
        name: z.string(),
        type: z.enum(['wildfire', 'prescribed_burn']),
        isActive: z.boolean(),
        areaHa: z.number().nullable(),
        containedPercent: z.number().nullable(),
        discoveredAtMs: z.number().nullable(),
      }),
    )
    .nullable(),
  /** The nearest clusters of satellite detections; `heatClusterCount` counts all of them. */
  heatClusters: z.array(
    fireLocationSchema.extend({
      detectionCount: z.number(),
      lastDetectedAtMs: z.number(),
      /** True when the cluster recurs on many dates, as industrial heat does. */
      isRecurring: z.boolean(),
    }),
  ),
  heatClusterCount: z.number(),
  detectionWindowHours: z.number(),
});

const occurrencesSchema = z.object({
  speciesCount: z.number(),
  recordCount: z.number(),
  /** Descending by `speciesCount`. */
  groups: z.array(z.object({ group: speciesGroupSchema, speciesCount: z.number() })),
  /** Complete; most threatened first. */
  atRiskSpecies: z.array(nearbySpeciesSchema),
  /** The most recorded species that are not at risk. */
  commonSpecies: z.array(nearbySpeciesSchema),
  /** Canonical names of all recorded plants, for ranking planting suggestions. */
  plantNames: z.array(z.string()),
});

/** `garden` is NLCD 21 and 22; `built` is NLCD 23 and 24, or WorldCover 50. */
export const coverClassSchema = z.enum([
  'crop',
  'pasture',
  'grassland',
  'shrub',
  'tree',
  'wetland',
  'garden',
  'built',
  'bare',
  'water',
  'snow',
]);
export type CoverClass = z.infer<typeof coverClassSchema>;

const landcoverSchema = z.object({
  dataset: z.enum(['nlcd', 'worldcover']),
  year: z.number(),
  resolutionMeters: z.number(),
  /** Descending by `share`; the shares total 1. */
  classes: z.array(z.object({ coverClass: coverClassSchema, share: z.number() })),
  /** True when the polygon covers fewer than 10 pixels. */
  isNeighborhoodEstimate: z.boolean(),
});

const solarSchema = z.object({
  annualKwhPerM2PerDay: z.number(),
  /** January first. */
  monthlyKwhPerM2PerDay: z.array(z.number()).length(12),
  startYear: z.number(),
  endYear: z.number(),
});

export const pollutantSchema = z.enum([
  'pm2_5',
  'pm10',
  'ozone',
  'nitrogen_dioxide',
  'sulphur_dioxide',
  'carbon_monoxide',
]);
export type Pollutant = z.infer<typeof pollutantSchema>;

const airSchema = z.object({
  usAqi: z.number(),
  mainPollutant: pollutantSchema,
  /** Descending by `usAqi`. */
  subIndexes: z.array(z.object({ pollutant: pollutantSchema, usAqi: z.number() })),
});

export const drainageClassSchema = z.enum([
  'excessive',
  'somewhat_excessive',
  'well',
  'moderately_well',
  'somewhat_poor',
  'poor',
  'very_poor',
]);
export type DrainageClass = z.infer<typeof drainageClassSchema>;

export const textureClassSchema = z.enum([
  'sand',
  'loamy_sand',
  'sandy_loam',
  'loam',
  'silt_loam',
  'silt',
  'sandy_clay_loam',
  'clay_loam',
  'silty_clay_loam',
  'sandy_clay',
  'silty_clay',
  'clay',
]);
export type TextureClass = z.infer<typeof textureClassSchema>;

/** Weighted means of the top 30 cm. */
const soilPropertiesSchema = z.object({
  texture: z
    .object({
      textureClass: textureClassSchema,
      sandPercent: z.number(),
      siltPercent: z.number(),
      clayPercent: z.number(),
    })
    .nullable(),
  ph: z.number().nullable(),
  organicMatterPercent: z.number().nullable(),
  drainageClass: drainageClassSchema.nullable(),
});

const soilSchema = soilPropertiesSchema.extend({
  /** Descending by `share`. */
  units: z.array(
    soilPropertiesSchema.extend({ id: z.string(), name: z.string(), share: z.number() }),
  ),
});

export const flowTypeSchema = z.enum(['perennial', 'intermittent', 'ephemeral']);
export type FlowType = z.infer<typeof flowTypeSchema>;

const waterSchema = z.object({
  dataset: z.enum(['nhd', 'openstreetmap']),
  searchDistanceMeters: z.number(),
  /** The nearest stream of each flow type, nearest first. Distance is 0 inside the field. */
  streams: z.array(
    z.object({ flowType: flowTypeSchema, name: z.string().nullable(), distanceMeters: z.number() }),
  ),
  streamLengthInFieldMeters: z.number(),
  nearestWaterBody: z
    .object({
      type: z.enum(['lake', 'wetland']),
      name: z.string().nullable(),
      distanceMeters: z.number(),
    })
    .nullable(),
});

const terrainSchema = z.object({
  minElevationMeters: z.number(),
  meanElevationMeters: z.number(),
  maxElevationMeters: z.number(),
  meanSlopePercent: z.number(),
  maxSlopePercent: z.number(),
  /** Shares of the area with a slope under 3%, from 3% to 15%, and above 15%. */
  slopeShares: z.object({ level: z.number(), gentle: z.number(), steep: z.number() }),
  resolutionMeters: z.number(),
});

const ecoregionSchema = z.object({
  /** RESOLVE `ECO_ID`. */
  ecoregionId: z.number(),
  ecoregionName: z.string(),
  biome: biomeSchema,
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string().nullable(),
  countryName: z.string().nullable(),
  /** First-level division, such as "Iowa". */
  stateName: z.string().nullable(),
  annualPrecipitationMm: z.number(),
  meanTemperatureCelsius: z.number(),
});

/** In the display order of the data cards. */
export const PAYLOAD_SCHEMAS = {
  vegetation: vegetationSchema,
  drought: droughtSchema,
  fire: fireSchema,
  occurrences: occurrencesSchema,
  landcover: landcoverSchema,
  solar: solarSchema,
  air: airSchema,
  soil: soilSchema,
  water: waterSchema,
  terrain: terrainSchema,
  ecoregion: ecoregionSchema,
};

export const snapshotKindSchema = z.object(PAYLOAD_SCHEMAS).keyof();
export type SnapshotKind = z.infer<typeof snapshotKindSchema>;

export type PayloadByKind = { [Kind in SnapshotKind]: z.infer<(typeof PAYLOAD_SCHEMAS)[Kind]> };
