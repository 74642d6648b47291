import { z } from 'zod';

import { formatSourceTag } from '@domain/advisors/citations';
import { SNAPSHOT_KIND_LABELS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import type { FieldDescription } from '@functions/advisors/buildAdvisorRequest';
import { FIELD_DATA_HEADING } from '@functions/advisors/instructions';

import { ADVISOR_TOPICS, FALLBACK_TOPIC } from './advisorTopics';
import type { FakePrompt } from './fakePrompt';

type PromptSnapshot = FieldDescription['snapshots'][number];

const userTurnSchema = z.object({ question: z.string() });

function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function describeOccurrences({ value, meaning, facts }: PromptSnapshot): string {
  const names = Object.keys(facts).filter(label =>
    /vulnerable|endangered/i.test(facts[label] ?? ''),
  );
  const detail =
    names.length > 0
      ? `Those at risk include the ${new Intl.ListFormat('en').format(names.slice(0, 3))}.`
      : meaning;
  return `There are records of ${value}. ${detail}`;
}

const SNAPSHOT_SENTENCES: Record<SnapshotKind, (snapshot: PromptSnapshot) => string> = {
  vegetation: ({ date, value, meaning }) => `In ${date} the field had ${value}. ${meaning}`,
  drought: ({ date, value }) => `On ${date} your field’s rating was “${lowerFirst(value)}”.`,
  fire: ({ date, value, meaning }) =>
    `The report of ${date} shows ${lowerFirst(value)}. ${meaning}`,
  occurrences: describeOccurrences,
  landcover: ({ value, facts }) => `The main cover is ${lowerFirst(value)}, at ${facts[value]}.`,
  solar: ({ value, meaning }) => `The field gets ${value}. ${meaning}`,
  air: ({ date, value, meaning }) => `On ${date} the air was ${lowerFirst(value)}. ${meaning}`,
  soil: ({ value, meaning }) => `The survey shows ${lowerFirst(value)}: ${lowerFirst(meaning)}`,
  water: ({ meaning }) => meaning,
  terrain: ({ value, meaning }) => `The field has a ${value}. ${meaning}`,
  ecoregion: ({ value, facts }) =>
    `You are in the ${value}, with ${facts['Rain and snow per year']} of rain a year.`,
};

/** Answers an `advisor_answer` request with canned advice around the figures in its prompt. */
export function buildAdvisorAnswer({ instructions, userText }: FakePrompt): string {
  // `buildAdvisorRequest` serializes this JSON from the same type, which has no schema.
  const field = JSON.parse(instructions.split(FIELD_DATA_HEADING)[1] ?? '') as FieldDescription;
  const { question } = userTurnSchema.parse(JSON.parse(userText));
  const topic = ADVISOR_TOPICS.find(({ pattern }) => pattern.test(question)) ?? FALLBACK_TOPIC;

  const evidence = topic.kinds.map(kind => {
    const snapshot = field.snapshots.find(({ tag }) => tag === formatSourceTag({ kind }));
    return snapshot
      ? `${SNAPSHOT_SENTENCES[kind](snapshot)} ${snapshot.tag}`
      : `${SNAPSHOT_KIND_LABELS[kind]} data is missing (${field.missing[kind]}).`;
  });
  const { verdict, steps } = topic.buildAdvice(field, question);
  return [
    `**${verdict}** ${evidence.join(' ')}`,
    '### What I would do',
    steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
  ].join('\n\n');
}
