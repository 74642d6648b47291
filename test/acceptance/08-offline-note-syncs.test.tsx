import { screen, waitFor } from '@testing-library/react-native';

import { addNote } from '../support/journalActions';
import { renderApp, setOnline } from '../support/renderApp';
import { readRecords } from '../support/testRecords';
import { createTestUser } from '../support/testUsers';

test('a note added offline shows as pending, and syncs after reconnecting', async () => {
  const user = await createTestUser();
  const { device } = await renderApp({ user });
  setOnline(device, false);

  await addNote('Ask about sedge seed');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await readRecords(user)).toEqual([]);

  setOnline(device, true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(await screen.findByText('Ask about sedge seed')).toBeOnTheScreen();
  expect(screen.getByText('+2 points')).toBeOnTheScreen();
  expect(await readRecords(user)).toMatchObject([{ text: 'Ask about sedge seed', fieldId: null }]);
});
