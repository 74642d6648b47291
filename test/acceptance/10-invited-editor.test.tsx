import { screen, waitFor } from '@testing-library/react-native';

import { createFriendship } from '@dev/functions/community';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { updateFieldContract } from '@domain/fields/fieldContracts';

import { saveEntry } from '../support/journalActions';
import { expectRefusal } from '../support/refusals';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestField, encodeSquare } from '../support/testFields';
import { readRecords } from '../support/testRecords';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';

test('an invited friend sees the field and adds an entry, but cannot edit the boundary', async () => {
  const owner = await createTestUser({ displayName: 'Ruth Olsen' });
  const friend = await createTestUser({ displayName: 'Maya Hansen' });
  const fieldId = (await createTestField(owner, { name: 'Oak Ridge' })).id;
  await Promise.all([createFriendship(owner, friend), ingestTestField(owner, fieldId)]);

  await renderApp({ user: owner });
  await pressButton(/Oak Ridge/);
  await pressButton('Members');
  await pressButton('Invite an editor');
  await pressButton('Invite Maya Hansen');
  await screen.findByText('Invited');
  await renderApp({ user: friend });
  await pressButton('Join Oak Ridge');

  expect(await screen.findByText('Shared by Ruth Olsen')).toBeOnTheScreen();

  await pressButton(/Shared by Ruth Olsen/);
  await pressButton('Journal');
  await pressButton('Add entry');
  await pressButton('Note');
  await typeText('Note', 'Pulled garlic mustard');
  await saveEntry();

  await waitFor(async () =>
    expect(await readRecords(friend)).toMatchObject([{ fieldId, text: 'Pulled garlic mustard' }]),
  );

  await pressButton('Back');
  await pressButton('Field actions');
  await screen.findByText('Share boundary');

  expect(screen.queryByText('Edit boundary')).toBeNull();
  const edit = { fieldId, name: null, encodedPolygon: encodeSquare({ sideMeters: 200 }) };
  await expectRefusal(
    invokeCallable(friend, updateFieldContract, edit),
    FIELD_ACCESS_REFUSALS.notOwner,
  );
});
