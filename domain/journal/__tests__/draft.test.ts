import { buildNote } from '@test/fixtures/records';

import type { Position } from '../../geo/position';
import {
  applyLocationFix,
  createEditDraft,
  createNewDraft,
  hasUnsavedInput,
  type Draft,
} from '../draft';
import { buildDraftContent, completeDraftSchema } from '../draftContent';
import { parseAmount } from '../quantity';
import { NEW_RECORD_BASE } from '../revisions';

function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...createNewDraft({ recordId: 'record', type: 'planting', unitSystem: 'metric', nowMs: 0 }),
    ...overrides,
  };
}

describe('parseAmount', () => {
  test.each([
    ['24', true, 24],
    [' 1 200 ', true, 1200],
    ['1,200', true, 1200],
    ['1.200', true, 1200],
    ['２４', true, 24],
    ['1.200', false, 1.2],
    ['2,5', false, 2.5],
    ['0,250', false, 0.25],
    ['.5', false, 0.5],
    ['1,200.5', false, 1200.5],
    ['1.200,5', false, 1200.5],
    ['1e3', false, NaN],
    ['-3', false, NaN],
  ])('reads %j (count: %s) as %d', (text, isCount, expected) => {
    expect(parseAmount(text, isCount)).toBe(expected);
  });
});

describe('completeDraftSchema', () => {
  test.each<[string, Partial<Draft>]>([
    ['Enter the species or seed mix.', { speciesName: '  ' }],
    ['Enter a whole number of plants.', { speciesName: 'Oak', amountText: '2.5' }],
    ['Enter a number above zero, such as 24 or 2.5.', { speciesName: 'Oak', amountText: 'many' }],
    ['Enter at most 10,000,000.', { speciesName: 'Oak', amountText: '10000001' }],
    ['Write a few words first.', { type: 'note', text: '\n' }],
    [
      'Use at most 10,000 characters. This note has 10,001.',
      { type: 'note', text: 'a'.repeat(10_001) },
    ],
    ['Make a recording first.', { type: 'audio' }],
  ])('reports "%s"', (expectedMessage, overrides) => {
    expect(completeDraftSchema.safeParse(buildDraft(overrides)).error?.issues).toMatchObject([
      { message: expectedMessage },
    ]);
  });
});

test('buildDraftContent normalizes typed input', () => {
  const draft = buildDraft({
    speciesName: ' White  oak ',
    amountText: '1,200',
    text: 'Pre\u0301\r\nnord ',
  });

  expect(buildDraftContent(draft, [])).toMatchObject({
    speciesName: 'White oak',
    quantity: { amount: 1200, unit: 'plants' },
    text: 'Pré\nnord',
  });
});

describe('hasUnsavedInput', () => {
  const editDraft = createEditDraft('record', buildNote(), NEW_RECORD_BASE, 'imperial');

  test('ignores the automatic position of a new entry', () => {
    expect(hasUnsavedInput(buildDraft({ location: buildNote().location }))).toBe(false);
  });

  test('is false for an unchanged existing entry', () => {
    expect(hasUnsavedInput(editDraft)).toBe(false);
  });

  test('detects a changed date of an existing entry', () => {
    expect(hasUnsavedInput({ ...editDraft, takenAt: '2026-01-01T08:00:00Z' })).toBe(true);
  });
});

describe('applyLocationFix', () => {
  const position: Position = [-93.52, 42.1];

  function applyFixes(accuraciesMeters: number[], timestampMs = 1000): Draft {
    return accuraciesMeters.reduce(
      (draft, accuracyMeters) => ({
        ...draft,
        ...applyLocationFix(draft, { position, accuracyMeters, timestampMs }),
      }),
      buildDraft(),
    );
  }

  test('keeps the most accurate fix and continues to watch', () => {
    expect(applyFixes([900, 30, 65])).toMatchObject({
      location: { accuracyMeters: 30 },
      locatingSinceMs: 0,
    });
  });

  test('stops at the first fix within 10 m', () => {
    expect(applyFixes([30, 8, 3])).toMatchObject({
      location: { accuracyMeters: 8 },
      locatingSinceMs: null,
    });
  });

  test('ignores a fix from long after the capture', () => {
    expect(applyFixes([3], 3_600_000)).toMatchObject({ location: null, locatingSinceMs: null });
  });
});
