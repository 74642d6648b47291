import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import { buildCitations, extractCitations } from '../citations';
import { listSuggestedQuestions } from '../suggestedQuestions';

const { drought, soil } = PARCELS.mojaveDesert;
const promptCitations = buildCitations(
  buildSnapshots({ drought, soil }, { fetchedAtMs: 1 }),
  'metric',
);

function listCitedKinds(modelText: string): string[] {
  return extractCitations(modelText, promptCitations).citations.map(citation => citation.kind);
}

test('a citation contains the id, source, date and value of its snapshot', () => {
  expect(promptCitations[0]).toMatchObject({
    snapshotId: 'drought-1',
    source: 'Synthetic source',
    date: '14 Jul 2026',
    value: 'Moderate drought',
  });
});

test('a failed snapshot is not citable, although it keeps a payload', () => {
  expect(buildCitations(buildSnapshots({ drought }, { status: 'failed' }), 'metric')).toEqual([]);
});

test('source tags are removed from the text', () => {
  const { text } = extractCitations(
    'It is dry [source:drought]. Wait. [source:fire]',
    promptCitations,
  );

  expect(text).toBe('It is dry. Wait.');
});

test('a tag that the prompt did not contain is dropped', () => {
  expect(listCitedKinds('[source:fire] [source:soil] [source:wikipedia]')).toEqual(['soil']);
});

test('a repeated tag is cited once', () => {
  expect(listCitedKinds('[source:soil] [source:soil]')).toEqual(['soil']);
});

test('a tag may join several names in any case', () => {
  expect(listCitedKinds('[Sources: Soil, drought]')).toEqual(['soil', 'drought']);
});

test('suggested questions name the soil and stream of the field', () => {
  expect(listSuggestedQuestions('soil_water', PARCELS.creekRowCrops)).toEqual([
    'Is drought a problem here?',
    'How do I improve my loam?',
    'How do I keep runoff out of Sample Creek?',
    'What should I do first?',
  ]);
});

test('a field without data gets general questions', () => {
  expect(listSuggestedQuestions('soil_water', {})).toEqual([
    'How do I improve my soil?',
    'What should I do first?',
  ]);
});
