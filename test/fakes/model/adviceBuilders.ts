import type { FieldDescription } from '@functions/advisors/buildAdvisorRequest';

interface Advice {
  verdict: string;
  steps: string[];
}

export type AdviceBuilder = (field: FieldDescription, question: string) => Advice;

export function defineAdvice(verdict: string, ...steps: string[]): AdviceBuilder {
  return () => ({ verdict, steps });
}

export function buildDroughtAdvice({ snapshots }: FieldDescription): Advice {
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

export function buildPlantAdvice({ plan }: FieldDescription): Advice {
  const names = plan?.plants.filter((_, index) => index % 3 === 0) ?? [];
  const firstStep =
    names.length > 0
      ? `**Start with these from your plan:** ${new Intl.ListFormat('en').format(names)}. The plan says where each belongs.`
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

export function buildPlanAdvice({ plan, scoresOutOf100 }: FieldDescription): Advice {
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

export function defineScoreAdvice(landUse: string, ...steps: string[]): AdviceBuilder {
  return ({ scoresOutOf100: { [landUse]: score } }) => ({
    verdict:
      typeof score === 'number'
        ? `${landUse} scores ${score} of 100 here.`
        : `${landUse} has no score here yet.`,
    steps,
  });
}

/** Leads with the status of the at-risk species that the question names, if any. */
export function defineSpeciesAdvice(...steps: string[]): AdviceBuilder {
  return ({ snapshots }, question) => {
    const facts = snapshots.find(({ tag }) => tag.includes('occurrences'))?.facts ?? {};
    const status = Object.entries(facts).find(([name]) => question.includes(name))?.[1];
    const verdict = status
      ? `It is ${status.toLowerCase()}, and has been recorded near you.`
      : 'Start by finding out what lives on your land.';
    return { verdict, steps };
  };
}
