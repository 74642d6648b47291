export interface Fact {
  label: string;
  value: string;
}

/** A payload in the user's words and units. */
export interface SnapshotSummary {
  /** "88%" */
  figure: string;
  /** Follows `figure`: "plant cover". */
  qualifier: string | null;
  /** What the figure means for the field. */
  sentence: string;
  facts: Fact[];
}

/** Converts `valueByLabel` to facts, in order, omitting each null value. */
export function buildFacts(valueByLabel: Record<string, string | null>): Fact[] {
  return Object.entries(valueByLabel).flatMap(([label, value]) =>
    value === null ? [] : [{ label, value }],
  );
}
