import type { Agent } from '@domain/advisors/agent';
import type { ChatMessage, Citation } from '@domain/advisors/chat';
import { formatSourceTag } from '@domain/advisors/citations';
import type { Field } from '@domain/fields/field';
import { formatUtcDate } from '@domain/format/dates';
import { formatArea, type UnitSystem } from '@domain/format/units';
import { SEASON_LABELS, type Plan } from '@domain/plan/plan';
import { computeScores } from '@domain/scores/computeScores';
import { LAND_USE_LABELS } from '@domain/scores/landUse';
import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import { selectLandData, type Snapshot } from '@domain/snapshots/snapshot';

import type { ChatRequest, ChatTurn } from '../providers/model/chatModel';
import { ANSWER_INSTRUCTIONS, FIELD_DATA_HEADING, ROLE_INSTRUCTIONS } from './instructions';

export interface AdvisorPrompt {
  agent: Agent;
  question: string;
  field: Pick<Field, 'name' | 'areaHa' | 'centroid' | 'boundaryVersion'>;
  snapshots: Snapshot[];
  /** The summaries of the `ok` entries of `snapshots`. */
  citations: Citation[];
  plan: Plan | null;
  /** Newest first. */
  recentMessages: ChatMessage[];
  unitSystem: UnitSystem;
  nowMs: number;
}

/** About 2,500 tokens. Earlier turns use the remainder after the instructions and the question. */
const MAX_PROMPT_LENGTH = 9500;
const MAX_EARLIER_ANSWER_LENGTH = 1200;
const MAX_TASK_COUNT = 12;

function describeMissingData(snapshots: Snapshot[]): Record<string, string> {
  const reasons = {
    absent: 'not loaded yet',
    failed: 'the latest refresh failed',
    unavailable: 'the source does not cover this location',
  };
  return Object.fromEntries(
    SNAPSHOT_KINDS.flatMap(kind => {
      const status = snapshots.find(snapshot => snapshot.kind === kind)?.status ?? 'absent';
      return status === 'ok' ? [] : [[kind, reasons[status]]];
    }),
  );
}

function describePlan({ goal, actions, plants }: Plan) {
  return {
    goal: LAND_USE_LABELS[goal],
    openTasks: actions
      .filter(action => !action.isDone)
      .slice(0, MAX_TASK_COUNT)
      .map(({ title, season }) => `${title} (${SEASON_LABELS[season].toLowerCase()})`),
    doneTasks: actions
      .filter(action => action.isDone)
      .slice(-MAX_TASK_COUNT)
      .map(action => action.title),
    plants: plants.map(({ commonName, livestockToxicity }) =>
      livestockToxicity === 'toxic' ? `${commonName} (toxic to livestock)` : commonName,
    ),
  };
}

function describeField({ field, snapshots, citations, plan, unitSystem, nowMs }: AdvisorPrompt) {
  const scores = computeScores(selectLandData(snapshots, field.boundaryVersion));
  return {
    today: formatUtcDate(nowMs),
    area: formatArea(field.areaHa, unitSystem),
    // A whole degree gives the seasons without disclosing the field's location.
    latitude: Math.round(field.centroid[1]),
    snapshots: citations.map(citation => ({
      tag: formatSourceTag(citation),
      source: citation.source,
      date: citation.date,
      value: citation.value,
      meaning: citation.meaning,
      facts: Object.fromEntries(citation.facts.map(({ label, value }) => [label, value])),
    })),
    missing: describeMissingData(snapshots),
    scoresOutOf100: Object.fromEntries(
      scores.map(({ landUse, score }) => [LAND_USE_LABELS[landUse], score ?? 'not enough data']),
    ),
    plan: plan && describePlan(plan),
  };
}

/** The JSON that follows `FIELD_DATA_HEADING`. */
export type FieldDescription = ReturnType<typeof describeField>;

/** Returns the newest whole exchanges that fit in `maxLength` characters, oldest first. */
function buildEarlierTurns(recentMessages: ChatMessage[], maxLength: number): ChatTurn[] {
  const turns: ChatTurn[] = [];
  let remainingLength = maxLength;
  for (const answer of recentMessages.filter(message => message.role === 'agent')) {
    const question = recentMessages.find(
      message => message.role === 'user' && message.requestId === answer.requestId,
    );
    if (!question) continue;

    const questionText = JSON.stringify({ question: question.text });
    // A model that sees its earlier answers without tags stops writing them.
    const tags = answer.citations.map(formatSourceTag);
    const answerText = [answer.text.slice(0, MAX_EARLIER_ANSWER_LENGTH), ...tags].join(' ');
    remainingLength -= questionText.length + answerText.length;
    if (remainingLength < 0) break;
    turns.unshift({ role: 'user', text: questionText }, { role: 'assistant', text: answerText });
  }
  return turns;
}

/** The field's name and the question are user input, so they go into the user turn, as JSON. */
export function buildAdvisorRequest(prompt: AdvisorPrompt): ChatRequest {
  const instructions = [
    ROLE_INSTRUCTIONS[prompt.agent],
    ANSWER_INSTRUCTIONS,
    FIELD_DATA_HEADING,
    JSON.stringify(describeField(prompt)),
  ].join('\n\n');
  const text = JSON.stringify({ fieldName: prompt.field.name, question: prompt.question });
  const remainingLength = MAX_PROMPT_LENGTH - instructions.length - text.length;
  return {
    purpose: 'advisor_answer',
    instructions,
    turns: [...buildEarlierTurns(prompt.recentMessages, remainingLength), { role: 'user', text }],
  };
}
