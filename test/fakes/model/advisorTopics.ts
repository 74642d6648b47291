import type { SnapshotKind } from '@domain/snapshots/payloads';

import {
  buildDroughtAdvice,
  buildPlanAdvice,
  buildPlantAdvice,
  defineAdvice,
  defineScoreAdvice,
  defineSpeciesAdvice,
  type AdviceBuilder,
} from './adviceBuilders';

interface AdvisorTopic {
  pattern: RegExp;
  /** The snapshots that the answer quotes. */
  kinds: SnapshotKind[];
  buildAdvice: AdviceBuilder;
}

const POLLINATOR_STEPS = [
  '**Keep three kinds in bloom** all season. The earliest and latest matter most.',
  '**Leave bare soil, dead stems and grass tussocks** to nest and shelter in.',
  '**Keep spray away,** and cut no more than a third of the habitat in any year.',
];

/** The first topic whose pattern matches the question answers it. */
export const ADVISOR_TOPICS: AdvisorTopic[] = [
  {
    pattern: /drought|\bdry\b|\brain|irrigat/i,
    kinds: ['drought', 'soil'],
    buildAdvice: buildDroughtAdvice,
  },
  {
    pattern: /\bweed|invasive/i,
    kinds: ['landcover', 'vegetation'],
    buildAdvice: defineAdvice(
      'Weeds get in where the ground is bare.',
      '**Search gates, tracks and water edges** early each season.',
      '**Clear the smallest patches first,** before they seed.',
      '**Cover every gap you make** with seed or mulch.',
    ),
  },
  {
    pattern: /pest|spray|aphid|insecticide/i,
    kinds: ['landcover'],
    buildAdvice: defineAdvice(
      'Count the pests before you spray.',
      '**Check the crop weekly,** and treat only above the damage threshold.',
      '**Keep a flowering border** for the wasps and hover flies that eat pests.',
      '**Never spray open flowers,** or in wind.',
    ),
  },
  {
    pattern: /\bbees? nest/i,
    kinds: ['soil', 'vegetation'],
    buildAdvice: defineAdvice(
      'Most wild bees nest in the ground.',
      '**Leave sunny, dry patches** of bare soil untilled.',
      '**Let dead stems stand** for a year or more.',
      '**Keep grass tussocks and brush piles** for bumble bees.',
    ),
  },
  {
    pattern: /help the .*(\bbee|bumblebee|butterfly|monarch|skipper|fritillary|moth\b)/i,
    kinds: ['occurrences', 'landcover'],
    buildAdvice: defineSpeciesAdvice(...POLLINATOR_STEPS),
  },
  {
    pattern: /\bbees?\b|butterfl|pollinat|monarch|insect/i,
    kinds: ['landcover', 'vegetation'],
    buildAdvice: defineScoreAdvice('Pollinator habitat', ...POLLINATOR_STEPS),
  },
  {
    pattern: /at.risk|wildlife|endangered|\bbirds?\b|habitat|help the/i,
    kinds: ['occurrences', 'landcover'],
    buildAdvice: defineSpeciesAdvice(
      '**Survey in the growing season.** A record nearby is a lead, not proof.',
      '**Keep natural cover connected,** above all beside water.',
      '**Hold off mowing and clearing** until nesting and flowering are over.',
    ),
  },
  {
    pattern: /\btrees?\b|forest|woodland/i,
    kinds: ['ecoregion', 'landcover'],
    buildAdvice: defineScoreAdvice(
      'Reforestation',
      '**Plant only where forest is natural,** never on native grassland or desert.',
      '**Look for wild seedlings first,** and guard them from browsing.',
    ),
  },
  {
    pattern: /plant cover|graz|forage|cattle|sheep|\bmow/i,
    kinds: ['vegetation', 'ecoregion'],
    buildAdvice: defineAdvice(
      'The trend says more than one year’s figure.',
      '**Compare the years** on the Vegetation card. More bare ground is the warning sign.',
      '**Leave at least half the growth** when you graze or mow.',
      '**Check on foot.** A satellite can’t tell natives from weeds.',
    ),
  },
  {
    pattern: /plant|seed|\bsow|flower|\bgrow/i,
    kinds: ['soil', 'ecoregion'],
    buildAdvice: buildPlantAdvice,
  },
  {
    pattern: /runoff|ero[ds]|stream|creek|bank|lake|water|flood/i,
    kinds: ['water', 'terrain'],
    buildAdvice: defineAdvice(
      'Slow the water before it leaves the field.',
      '**Walk the field in heavy rain** to see where it gathers.',
      '**Keep a wide strip of tall plants** between worked ground and the water.',
      '**Keep livestock and fertilizer off** the banks.',
    ),
  },
  {
    pattern: /soil|loam|clay|sand|silt|\bph\b|drain|compost|fertili/i,
    kinds: ['soil', 'terrain'],
    buildAdvice: defineAdvice(
      'Keep it covered, rooted and undisturbed.',
      '**Get a lab test** before adding lime or fertilizer. The survey is only a map.',
      '**Keep living roots in it** for as much of the year as you can.',
      '**Stay off it when it is wet,** so it doesn’t compact.',
    ),
  },
  {
    pattern: /fire|burn|smoke|\bair\b/i,
    kinds: ['fire', 'air'],
    buildAdvice: defineAdvice(
      'Check local alerts before you work outside.',
      '**Keep tracks clear** and dead brush away from buildings.',
      '**Burn only with a permit,** a written plan and a trained crew.',
    ),
  },
  {
    pattern: /solar|panel|energy/i,
    kinds: ['solar', 'terrain'],
    buildAdvice: defineScoreAdvice(
      'Renewable energy',
      '**Use roofs or your poorest cleared ground,** never natural cover.',
      '**Ask the utility** what the nearest line can take.',
    ),
  },
];

export const FALLBACK_TOPIC: Omit<AdvisorTopic, 'pattern'> = {
  kinds: ['landcover', 'ecoregion'],
  buildAdvice: buildPlanAdvice,
};
