import { z } from 'zod';

/** `grass` includes sedges and rushes. */
const plantHabitSchema = z.enum(['wildflower', 'grass', 'shrub', 'tree']);
export type PlantHabit = z.infer<typeof plantHabitSchema>;

const flowerColorSchema = z.enum([
  'white',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'blue',
  'green',
]);
export type FlowerColor = z.infer<typeof flowerColorSchema>;

const moistureSchema = z.enum(['dry', 'medium', 'wet']);
export type Moisture = z.infer<typeof moistureSchema>;

/** A group of ecoregions with a shared flora. A state such as California spans several. */
export const plantingRegionSchema = z.enum([
  'northern_forest',
  'eastern_forest',
  'southeast_coastal_plain',
  'south_florida',
  'tallgrass_prairie',
  'great_plains',
  'texas_savanna',
  'western_mountains',
  'sagebrush_steppe',
  'mojave_desert',
  'sonoran_desert',
  'chihuahuan_desert',
  'california',
  'pacific_forest',
]);
export type PlantingRegion = z.infer<typeof plantingRegionSchema>;

const monthSchema = z.int().min(1).max(12);

/** A catalog entry. Its traits are model-labelled. */
export const plantSchema = z.object({
  scientificName: z.string(),
  /** Another name under which nurseries or GBIF list the species. */
  synonym: z.string().optional(),
  commonName: z.string(),
  habit: plantHabitSchema,
  heightMeters: z.number().positive(),
  flowerColor: flowerColorSchema,
  /** January is 1. Empty for a conifer. */
  bloomMonths: z.array(monthSchema),
  /** `wet` means a stream bank, a shore or poorly drained soil. */
  moisture: z.array(moistureSchema).min(1),
  light: z.enum(['sun', 'sun_or_shade', 'shade']),
  precipitationRangeMm: z.tuple([z.number(), z.number()]),
  /** Set for a species that keeps to the cooler parts of its regions. */
  maxMeanTemperatureCelsius: z.number().optional(),
  /** `toxic` means harmful to at least one of cattle, sheep, goats and horses. */
  livestockToxicity: z.enum(['safe', 'toxic', 'unknown']),
  traits: z.array(
    z.enum([
      'establishes_easily',
      'feeds_pollinators',
      'fixes_nitrogen',
      'hosts_monarchs',
      'needs_acid_soil',
      'needs_sandy_soil',
      'spreads_widely',
    ]),
  ),
  wildlifeValue: z.string(),
  regions: z.array(plantingRegionSchema).min(1),
  /** Set for a species that is native to only these RESOLVE ecoregions of its regions. */
  ecoregionIds: z.array(z.number()).optional(),
  /** Postal codes, separated by spaces. */
  nativeStates: z.string().transform(codes => codes.split(' ')),
});
export type Plant = z.infer<typeof plantSchema>;

export function getGenus(plant: Plant): string | undefined {
  return plant.scientificName.split(' ')[0];
}
