import fc from 'fast-check';
import Papa from 'papaparse';

import { buildNote } from '@test/fixtures/records';

import { buildJournalCsv } from '../csv';
import type { RecordContent } from '../record';

function exportRow(
  record: RecordContent,
  fieldName = 'Prairie',
): Record<string, string> | undefined {
  const csv = buildJournalCsv([record], [{ id: 'field', name: fieldName }]);
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' })
    .data[0];
}

test('starts with a byte order mark', () => {
  expect(buildJournalCsv([], [])[0]).toBe('\uFEFF');
});

test('writes a header and one row per record', () => {
  const csv = buildJournalCsv([buildNote({ fieldId: 'field' })], [{ id: 'field', name: 'Pré' }]);

  expect(csv.slice(1).split('\r\n')).toEqual([
    'type,date,latitude,longitude,field name,species,note',
    'Note,2026-07-14T08:00:00-05:00,42.1,-93.52,Pré,,Checked the fence',
  ]);
});

test('quotes a note with a comma, a quotation mark and a line break', () => {
  const note = buildNote({ text: 'Érable, "rouge"\nà l’est' });

  expect(buildJournalCsv([note], [])).toContain(',"Érable, ""rouge""\nà l’est"');
});

test('does not escape a negative coordinate', () => {
  expect(exportRow(buildNote())?.longitude).toBe('-93.52');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', ' =1+1'])(
  'keeps the note %j as text',
  text => {
    expect(exportRow(buildNote({ text }))?.note).toBe(`'${text}`);
  },
);

test('keeps a field name that starts like a formula as text', () => {
  expect(exportRow(buildNote({ fieldId: 'field' }), '=A1')?.['field name']).toBe("'=A1");
});

test('marks a record without coordinates', () => {
  expect(exportRow(buildNote({ location: null }))).toMatchObject({
    latitude: 'no location',
    longitude: 'no location',
  });
});

test('exports the species and quantity of a cover crop', () => {
  const row = exportRow({
    ...buildNote({ text: 'Drilled' }),
    type: 'cover_crop',
    speciesName: 'Cereal rye',
    quantity: { amount: 60, unit: 'kg_per_ha' },
  });

  expect(row).toMatchObject({
    type: 'Cover crop',
    species: 'Cereal rye',
    note: '60 kg/ha. Drilled',
  });
});

test('any note survives a round trip', () => {
  const notes = fc.string({ unit: fc.constantFrom(...'a é,;"\n\r\t=🌱') });
  fc.assert(
    fc.property(
      notes,
      suffix => exportRow(buildNote({ text: `a${suffix}` }))?.note === `a${suffix}`,
    ),
    { seed: 4 },
  );
});
