import { createNewDraft } from '@domain/journal/draft';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { readDrafts } from '../readDrafts';

test('an unparsable draft hides no other draft', async () => {
  const draft = createNewDraft({ recordId: 'valid', type: 'note', unitSystem: 'metric', nowMs: 0 });
  const storage = createFakeStorage();
  storage.values.set('users/author/journal/v1/drafts/corrupt', '{');
  storage.values.set('users/author/journal/v1/drafts/valid', JSON.stringify(draft));

  const drafts = await readDrafts(
    { storage, crashReporter: { captureError: jest.fn() } },
    'author',
  );

  expect(drafts).toEqual([draft]);
});
