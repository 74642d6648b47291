import { z } from 'zod';

import type { SpeciesGroup } from './species';

export const taxonRankSchema = z.enum(['kingdom', 'phylum', 'class', 'order', 'family', 'genus']);
export type TaxonRank = z.infer<typeof taxonRankSchema>;

/** From the kingdom down to the genus. A rank that the taxonomy leaves out is absent. */
export const classificationSchema = z.array(z.object({ rank: taxonRankSchema, name: z.string() }));
export type Classification = z.infer<typeof classificationSchema>;

/** The first match applies, so "fishes" is what remains of the vertebrates. */
const GROUP_ANCESTORS: [SpeciesGroup, string[]][] = [
  ['plants', ['Plantae']],
  ['fungi', ['Fungi']],
  ['birds', ['Aves']],
  ['insects', ['Insecta']],
  ['mammals', ['Mammalia']],
  ['reptiles', ['Reptilia', 'Squamata', 'Testudines', 'Crocodylia']],
  ['amphibians', ['Amphibia']],
  ['arachnids', ['Arachnida']],
  ['fishes', ['Vertebrata', 'Actinopterygii']],
];

export function getSpeciesGroup(ancestorNames: readonly string[]): SpeciesGroup {
  const entry = GROUP_ANCESTORS.find(([, names]) =>
    names.some(name => ancestorNames.includes(name)),
  );
  return entry?.[0] ?? 'other';
}
