import { createFriendship, publishSampleStory } from '@dev/functions/community';
import { DAY_MS } from '@domain/time';

import { setQuotaUsage } from '../support/dailyQuotas';
import { createTestUser } from '../support/testUsers';
import { createLongNamedUser } from './communitySteps';
import { CONNECTION_ERROR_TEXT, expect, test } from './fixtures';

test('reports a story', async ({ app }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.pressTab('Community');
  await app.pressButton('Story options');
  await app.pressButton('Report story');
  await app.pressButton('Send report');
  await app.expectText('Choose a reason.');
  await app.saveScreenshot('community/report-invalid', { includeSmall: true });

  await app.getText('Spam or advertising').click();
  await app.typeText('Details (optional)', 'It advertises a seed mix.');
  await app.saveScreenshot('community/report');
  await app.pressButton('Back');
  await app.expectText('Discard this report?');
  await app.saveScreenshot('community/report-discard');
  await app.pressButton('Keep editing');

  await setQuotaUsage(user, 'contentReports', 20);
  await app.network.stallCallable('reportContent');
  await app.pressButton('Send report');
  await expect(app.getButton('Send report')).toBeDisabled();
  await app.saveScreenshot('community/report-sending');
  await app.network.clear();
  await app.expectText('You can send 20 reports a day.');
  await app.saveScreenshot('community/report-limit');

  await setQuotaUsage(user, 'contentReports', 0);
  await app.pressButton('Send report');
  await app.expectText('Report sent');
});

test('blocks and unblocks the author of a story', async ({ app }) => {
  const [user, author] = await Promise.all([createTestUser(), createLongNamedUser()]);
  await createFriendship(author, user);
  await publishSampleStory(author, {
    title: 'Buy our miracle seed mix today and you will never have to pull a weed ever again',
    createdAtMs: Date.now() - 60 * DAY_MS,
  });
  await app.signIn(user);
  await app.pressTab('Community');
  await app.pressTab('Friends');
  await app.pressButton(/^Maximiliana/);
  await app.pressButton('Listen to 1 story');
  await app.expectText('miracle seed mix');
  await app.saveScreenshot('community/story-long-text', { includeSmall: true });

  await app.pressButton('Story options');
  await app.expectText('This story');
  await app.saveScreenshot('community/story-options');
  await app.pressButton(`Block ${author.displayName}`);
  await app.expectText('They aren’t told.');
  await app.saveScreenshot('community/block', { includeSmall: true });
  await app.pressButton('Block');
  await app.expectText('No stories');
  await app.saveScreenshot('community/stories-empty');
  await app.pressButton('Back');
  await app.expectText('You blocked');
  await app.saveScreenshot('community/profile-blocked', { includeSmall: true });
  await app.pressButton('Back');
  await app.expectText('Better with neighbors');
  await app.saveScreenshot('community/friends-empty');

  await app.pressTab('Profile');
  await app.pressButton('Blocked people');
  await app.expectText('1 person');
  await app.saveScreenshot('community/blocked-people');
  await app.pressButton(`Unblock ${author.displayName}`);
  await app.expectText('No one is blocked');
  await app.saveScreenshot('community/blocked-people-empty');
});

test('a block that fails to end the friendship can be retried', async ({ app }) => {
  const user = await createTestUser();
  await createFriendship(await createTestUser({ displayName: 'Omar Haddad' }), user);
  await app.signIn(user);
  await app.pressTab('Community');
  await app.pressTab('Friends');
  await app.pressButton(/^Omar Haddad/);

  await app.network.failCallable('updateFriendship');
  await app.pressButton('Profile options');
  await app.pressButton('Block Omar Haddad');
  await app.pressButton('Block');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.pressButton('Profile options');

  await expect(app.getButton('Block Omar Haddad')).toBeVisible();
  await app.saveScreenshot('community/block-failed');
});
