import { z } from 'zod';

export const speciesGroupSchema = z.enum([
  'plants',
  'birds',
  'insects',
  'mammals',
  'reptiles',
  'amphibians',
  'fishes',
  'arachnids',
  'fungi',
  'other',
]);
export type SpeciesGroup = z.infer<typeof speciesGroupSchema>;

export const SPECIES_GROUP_LABELS: Record<SpeciesGroup, string> = {
  plants: 'Plants',
  birds: 'Birds',
  insects: 'Insects',
  mammals: 'Mammals',
  reptiles: 'Reptiles',
  amphibians: 'Amphibians',
  fishes: 'Fish',
  arachnids: 'Spiders',
  fungi: 'Fungi',
  other: 'Other',
};

/** IUCN Red List category. An unassessed species has none, which never means "not at risk". */
export const conservationStatusSchema = z.enum(['DD', 'LC', 'NT', 'VU', 'EN', 'CR', 'EW', 'EX']);
export type ConservationStatus = z.infer<typeof conservationStatusSchema>;

export const CONSERVATION_STATUS_LABELS: Record<ConservationStatus, string> = {
  DD: 'Too little data',
  LC: 'Not at risk',
  NT: 'Near threatened',
  VU: 'Vulnerable',
  EN: 'Endangered',
  CR: 'Critically endangered',
  EW: 'Extinct in the wild',
  EX: 'Extinct',
};

export function isAtRisk(status: ConservationStatus | null): boolean {
  return status === 'VU' || status === 'EN' || status === 'CR' || status === 'EW';
}

/** The part of a species that lists, sightings and collection entries embed. */
export const speciesSummarySchema = z.object({
  /** Catalogue of Life key. */
  id: z.string(),
  /** Canonical name, without authorship. */
  scientificName: z.string(),
  commonName: z.string().nullable(),
  group: speciesGroupSchema,
  conservationStatus: conservationStatusSchema.nullable(),
});
export type SpeciesSummary = z.infer<typeof speciesSummarySchema>;

export const nearbySpeciesSchema = speciesSummarySchema.extend({ recordCount: z.number() });
export type NearbySpecies = z.infer<typeof nearbySpeciesSchema>;

/** Native status depends on the location, so it is stored on a sighting, not on the species. */
export const regionalStatusSchema = z.object({
  nativeStatus: z.enum(['native', 'likely_native', 'introduced', 'invasive', 'unknown']),
  regionName: z.string().nullable(),
});
export type RegionalStatus = z.infer<typeof regionalStatusSchema>;
