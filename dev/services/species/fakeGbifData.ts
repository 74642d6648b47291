import type { Position } from '@domain/geo/position';

export interface FakeRegisterRow {
  datasetKey?: string;
  countryCode: string;
  locality?: string;
  degreeOfEstablishment?: string;
  isInvasive?: boolean;
}

export interface FakeTaxon {
  key: string;
  scientificName: string;
  /** Ancestor names by GBIF rank, kingdom first. */
  lineage: Record<string, string>;
  synonyms?: string[];
  commonNames?: string[];
  redListCode?: string | null;
  /** WGSRPD level 3 codes. */
  nativeRegionCodes?: string[];
  introducedRegionCodes?: string[];
  registerRows?: FakeRegisterRow[];
  /** The rows of the subspecies that repeats the species' epithet. */
  autonymRegisterRows?: FakeRegisterRow[];
  photoUrl?: string;
  /** January is 1. */
  peakMonth?: number;
}

/** What a fake GBIF serves: sample species in development, and their own tables in tests. */
export interface FakeGbifData {
  taxa: FakeTaxon[];
  /** Returns the facet buckets around `center`, largest first. `name` is a taxon key. */
  listRecordCounts: (center: Position) => { name: string; count: number }[];
}
