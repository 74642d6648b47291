import { z } from 'zod';

export const badgeCodeSchema = z.enum(['first_field', 'species_10', 'species_50', 'stories_5']);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

export type BadgeCounter = 'fieldCount' | 'speciesCount' | 'storyCount';

export const BADGES: Record<
  BadgeCode,
  { label: string; counter: BadgeCounter; threshold: number }
> = {
  first_field: { label: 'First field', counter: 'fieldCount', threshold: 1 },
  species_10: { label: '10 species', counter: 'speciesCount', threshold: 10 },
  species_50: { label: '50 species', counter: 'speciesCount', threshold: 50 },
  stories_5: { label: '5 stories', counter: 'storyCount', threshold: 5 },
};

/** Returns the badges whose threshold one of `counts` reaches. */
export function listQualifyingBadges(counts: Partial<Record<BadgeCounter, number>>): BadgeCode[] {
  return badgeCodeSchema.options.filter(
    code => (counts[BADGES[code].counter] ?? 0) >= BADGES[code].threshold,
  );
}
