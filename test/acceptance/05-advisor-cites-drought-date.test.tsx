import { screen } from '@testing-library/react-native';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { formatUtcDate } from '@domain/format/dates';
import { snapshotSchema } from '@domain/snapshots/snapshot';

import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';

test('the answer of the soil and water scientist references the drought snapshot date', async () => {
  const user = await createTestUser();
  const field = await createTestField(user);
  await ingestTestField(user, field.id);
  const document = await createDevDependencies()
    .firestore.doc(`fields/${field.id}/snapshots/drought`)
    .get();
  const expectedDate = formatUtcDate(snapshotSchema.parse(document.data()).observedAtMs ?? NaN);
  await renderApp({ user });

  await pressButton(/North Meadow/);
  await pressButton('Advisors');
  await pressButton(/^Soil and water scientist/);
  await typeText('Your question', 'Is this field in drought?');
  await pressButton('Send');

  expect(await screen.findByText(new RegExp(`On ${expectedDate}`))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Drought · / })).toBeOnTheScreen();
});
