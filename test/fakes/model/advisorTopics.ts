import type { SnapshotKind } from '@domain/snapshots/payloads';
import type { FieldDescription } from '@functions/advisors/buildAdvisorRequest';

interface Advice {
  verdict: string;
  steps: string[];
}

interface AdvisorTopic {
  pattern: RegExp;
  /** The snapshots that the answer quotes. */
  kinds: SnapshotKind[];
  buildAdvice: (field: FieldDescription) => Advice;
}

function defineAdvice(verdict: string, ...steps: string[]): () => Advice {
  return () => ({ verdict, steps });
}

function buildDroughtAdvice({ snapshots }: FieldDescription): Advice {
  const rating = snapshots.find(({ tag }) => tag.includes('drought'))?.value;
  const steps = [
    '**Dig a test hole** before you plant. The soil should be damp a hand deep.',
    '**Keep the soil covered** with stubble, litter or mulch.',
    '**Water new plants deeply** once a week in dry spells.',
  ];
  if (!rating) return { verdict: 'I can only give general advice.', steps };
  if (/^(No drought|Usual|Wetter)/.test(rating))
    return { verdict: 'Water isn’t short right now.', steps };
  if (/^(Abnormally|Drier)/.test(rating)) return { verdict: 'It is on the dry side.', steps };
  return { verdict: 'It is too dry to plant for now.', steps };
}

function buildPlantAdvice({ plan }: FieldDescription): Advice {
  const names = plan?.plants.filter((_, index) => index % 3 === 0) ?? [];
  const firstStep =
    names.length > 0
      ? `**Start with these from your plan:** ${new Intl.ListFormat('en').format(names)}.`
      : '**Get a list for your region** from the Plan screen or a local native plant nursery.';
  return {
    verdict: 'Match the plants to your soil and rain.',
    steps: [
      firstStep,
      '**Clear the weeds first,** for a whole growing season.',
      '**Buy regional seed,** and sow only on ground that is already disturbed.',
    ],
  };
}

function buildPlanAdvice({ plan, scoresOutOf100 }: FieldDescription): Advice {
  const [landUse = '', score] = Object.entries(scoresOutOf100)[0] ?? [];
  const tasks = plan?.openTasks.slice(0, 3) ?? [];
  return {
    verdict:
      typeof score === 'number'
        ? `${landUse} scores best here, at ${score} of 100.`
        : 'There is too little data to rank this field’s uses.',
    steps:
      tasks.length > 0
        ? tasks.map(task => task.replace(/^(.+) (\(.+\))$/, '**$1** $2.'))
        : ['**Walk the field** and photograph what grows.', '**Make a plan** on the Plan screen.'],
  };
}

function defineScoreAdvice(landUse: string, ...steps: string[]): AdvisorTopic['buildAdvice'] {
  return ({ scoresOutOf100: { [landUse]: score } }) => ({
    verdict:
      typeof score === 'number'
        ? `${landUse} scores ${score} of 100 here.`
        : `${landUse} has no score here yet.`,
    steps,
  });
}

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
    pattern: /\bbees?\b|butterfl|pollinat|monarch|insect|skipper|\bmoths?\b/i,
    kinds: ['occurrences', 'landcover'],
    buildAdvice: defineAdvice(
      'They need flowers, nest sites and no spray.',
      '**Keep three kinds in bloom** all season. The earliest and latest matter most.',
      '**Leave bare soil, dead stems and grass tussocks** to nest and shelter in.',
      '**Cut no more than a third** of the habitat in any year.',
    ),
  },
  {
    pattern: /at.risk|wildlife|endangered|\bbirds?\b|habitat|help the/i,
    kinds: ['occurrences', 'landcover'],
    buildAdvice: defineAdvice(
      'Start by finding out what uses your land.',
      '**Survey in the breeding season.** A record nearby is a lead, not proof.',
      '**Keep natural cover connected,** above all beside water.',
      '**Hold off mowing and clearing** until the young have left their nests.',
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
