import { waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import { saveRecords } from '@dev/functions/saveRecords';

import { addNote } from '../support/journalActions';
import { pressButton, renderApp } from '../support/renderApp';
import { prepareSighting } from '../support/testRecords';
import { createTestUser } from '../support/testUsers';

const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/;

test('an export of 3 sightings and 2 notes has 5 rows with coordinates and ISO timestamps', async () => {
  const user = await createTestUser();
  const scientificNames = ['Quercus alba', 'Rudbeckia hirta', 'Asclepias tuberosa'];
  await saveRecords(
    user,
    await Promise.all(scientificNames.map(name => prepareSighting(user, name))),
  );
  const { device } = await renderApp({ user });
  await addNote('First note');
  await addNote('Second note');

  await pressButton('Export to a spreadsheet');

  await waitFor(() => expect(device.outputs.sharedFiles).toHaveLength(1));
  const csv = device.outputs.sharedFiles[0]?.content ?? '';
  const rows = Papa.parse<Record<string, string>>(csv, { header: true }).data;
  expect(rows.map(row => row.type).sort()).toEqual([
    'Note',
    'Note',
    'Sighting',
    'Sighting',
    'Sighting',
  ]);
  for (const row of rows) {
    expect(row).toMatchObject({ latitude: '42.1', longitude: '-93.52' });
    expect(row.date).toMatch(ISO_TIMESTAMP_PATTERN);
  }
});
