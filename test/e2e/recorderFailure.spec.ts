import { createTestUser } from '../support/testUsers';
import { test } from './fixtures';
import { openEditor } from './journalSteps';

test.beforeEach(async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.setSwitches({ recorder: false });
});

test('the journal editor reports a failed recording', async ({ app }) => {
  await app.pressTab('Journal');
  await openEditor(app, 'Audio');

  await app.pressButton('Start recording');
  await app.pressButton('Stop recording');

  await app.expectText('Your phone didn’t save that recording.');
  await app.saveScreenshot('journal/editor-recording-failed');
});

test('the story recorder reports a failed recording', async ({ app }) => {
  await app.pressTab('Community');
  await app.pressButton('Record a story');

  await app.pressButton('Start recording');
  await app.pressButton('Stop recording');

  await app.expectText('Your phone couldn’t record that.');
  await app.saveScreenshot('community/record-failed');
});

test('Identify reports a failed recording', async ({ app }) => {
  await app.pressButton('Identify a species');
  await app.pressTab('Bird call');

  await app.pressButton('Start recording');
  await app.expectText('Long enough.');
  await app.pressButton('Stop and identify');

  await app.expectText('Nothing was recorded.');
  await app.saveScreenshot('identify/bird-call-recording-failed');
});
