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

test('writes a byte order mark, the columns, local times and plain negative coordinates', () => {
  const note = buildNote({ text: 'Érable, "rouge"\nà l’est', fieldId: 'field' });

  expect(buildJournalCsv([note], [{ id: 'field', name: 'Pré' }])).toBe(
    '\uFEFFtype,date,latitude,longitude,field name,species,note\r\n' +
      'Note,2026-07-14T08:00:00-05:00,42.1,-93.52,Pré,,"Érable, ""rouge""\nà l’est"',
  );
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
