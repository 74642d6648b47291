import type { Quantity } from '@domain/journal/record';

import type { SceneName } from '../samples/pictures';
import type { Offset } from '../samples/samplePolygons';
import { SEED_FIELDS, type SeedField } from './sampleFields';

type SampleContent =
  | { type: 'note' }
  | { type: 'photo'; scene: SceneName; id: string; seriesId?: string }
  | { type: 'audio'; durationMs: number }
  | { type: 'planting'; speciesName: string; quantity: Quantity; pictureSpecies?: string }
  | { type: 'cover_crop'; speciesName: string; quantity: Quantity };

export type SampleEntry = SampleContent & {
  ageDays: number;
  time: string;
  text: string;
  /** A field, and meters east and north of its center. */
  offset?: [SeedField, ...Offset];
};

const { willowSlough, homeEighty, blueRidge, oakRidge } = SEED_FIELDS;
const SERIES_ID = 'seed-photo-bare-field';

/** Fictional entries by their author's key in `SEED_USERS`. */
// prettier-ignore
export const SAMPLE_ENTRIES = {
  maya: [
    { type: 'photo', ageDays: 1, time: '17:40', offset: [willowSlough, 18, 14], scene: 'meadow',
      id: 'seed-photo-meadow', seriesId: SERIES_ID,
      text: 'North prairie from the gate\nSecond summer. The coneflowers have taken over.' },
    { type: 'audio', ageDays: 1, time: '20:52', offset: [willowSlough, 380, -60], durationMs: 24_000,
      text: 'Evening chorus at the lake' },
    { type: 'note', ageDays: 1, time: '07:40',
      text: 'Seed order\nAsk the co-op about sedge seed.' },
    { type: 'planting', ageDays: 2, time: '17:05', offset: [willowSlough, 120, 240],
      speciesName: 'Cardinal flower', pictureSpecies: 'Lobelia cardinalis',
      quantity: { amount: 24, unit: 'plants' }, text: 'Along the wet north edge.' },
    { type: 'photo', ageDays: 6, time: '10:15', offset: [homeEighty, -150, 40], scene: 'creek',
      id: 'seed-photo-creek', text: 'Creek bank before the buffer\nThe outer bend lost another foot.' },
    { type: 'note', ageDays: 11, time: '09:30', offset: [willowSlough, 300, -150],
      text: 'Pulled loosestrife\nSix bags from the inlet, roots and all. Check again in a month.' },
    { type: 'cover_crop', ageDays: 19, time: '15:20', offset: [homeEighty, 160, -80],
      speciesName: 'Cereal rye', quantity: { amount: 60, unit: 'kg_per_ha' },
      text: 'Drilled into soybean stubble with Tom.' },
    { type: 'planting', ageDays: 37, time: '11:00', offset: [blueRidge, -60, 50],
      speciesName: 'White oak', pictureSpecies: 'Quercus alba',
      quantity: { amount: 150, unit: 'plants' }, text: 'Bare-root seedlings in tubes, 3 m apart.' },
    { type: 'planting', ageDays: 54, time: '08:45', offset: [willowSlough, -220, 60],
      speciesName: 'Butterfly milkweed', pictureSpecies: 'Asclepias tuberosa',
      quantity: { amount: 60, unit: 'plants' }, text: 'Plugs on the dry knoll. Watered in.' },
    { type: 'photo', ageDays: 330, time: '17:25', offset: [willowSlough, 17, 15], scene: 'seedlings',
      id: 'seed-photo-seedlings', seriesId: SERIES_ID,
      text: 'North prairie from the gate\nFirst rows are up.' },
    { type: 'planting', ageDays: 418, time: '13:10', offset: [willowSlough, 0, 120],
      speciesName: 'Big bluestem', quantity: { amount: 42, unit: 'kg' },
      text: 'Broadcast with 38 other prairie species.' },
    { type: 'photo', ageDays: 425, time: '16:30', offset: [willowSlough, 18, 15], scene: 'bare-field',
      id: SERIES_ID, text: 'North prairie from the gate\nAfter the last corn harvest.' },
  ],
  tom: [
    { type: 'note', ageDays: 3, time: '16:45', offset: [homeEighty, 140, -60],
      text: 'Rye is up\nEven stand, apart from the headland.' },
    { type: 'planting', ageDays: 9, time: '09:50', offset: [homeEighty, -170, 30],
      speciesName: 'Red osier dogwood', quantity: { amount: 80, unit: 'plants' },
      text: 'Live stakes on the outer bend.' },
  ],
  ruth: [
    { type: 'note', ageDays: 14, time: '14:05', offset: [blueRidge, -40, 60],
      text: 'Tube check\nDeer knocked over nine. All restaked.' },
    { type: 'planting', ageDays: 5, time: '10:30', offset: [oakRidge, 90, -110],
      speciesName: 'Eastern redbud', pictureSpecies: 'Cercis canadensis',
      quantity: { amount: 12, unit: 'plants' }, text: 'In the gap where the ash came down.' },
  ],
} satisfies Record<string, SampleEntry[]>;
