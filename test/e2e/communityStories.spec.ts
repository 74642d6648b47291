import { publishSampleStory } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { DAY_MS } from '@domain/time';

import { setQuotaUsage } from '../support/dailyQuotas';
import { createTestUser } from '../support/testUsers';
import { CONNECTION_ERROR_TEXT, expect, test, type AppDriver } from './fixtures';

async function recordMinimumDuration(app: AppDriver): Promise<void> {
  await app.pressButton('Start recording');
  await app.expectText(/^0:(0[3-9]|[1-5]\d)$/);
}

test('plays the story stream to its end', async ({ app, page }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Community');
  await app.pressButton('Play story');
  await app.expectText('0:03');
  await app.saveScreenshot('community/story', { includeSmall: true });

  for (const name of ['Wanjiru', 'Tom', 'Maya', 'Ana', 'Grace']) {
    await page.mouse.wheel(0, 600);
    await expect(app.getButton(new RegExp(`^${name}`))).toBeInViewport();
    await expect(app.getButton('Pause story')).toBeVisible();
    await app.saveScreenshot(`community/story-${name.toLowerCase()}`);
  }
  await app.pressButton(/^Grace Walker/);
  await app.pressButton('Back');
  await expect(app.getButton('Play story')).toBeInViewport();

  await app.pressButton('Next story');
  await expect(app.getButton('Record your story')).toBeInViewport();
  await app.saveScreenshot('community/stories-end', { includeSmall: true });
});

test('marks the play button as busy while a story downloads', async ({ app, page }) => {
  await app.signIn(SEED_USERS.maya);
  await app.network.stallCallable('getMediaUrls');
  await app.pressTab('Community');

  await app.pressButton('Play story');

  await expect(page.getByRole('button', { name: 'Pause story' })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await app.saveScreenshot('community/story-playback-loading');
});

test('shows a failed playback', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.network.failCallable('getMediaUrls');
  await app.pressTab('Community');

  await app.pressButton('Play story');
  await app.expectText('Couldn’t play this.');
  await app.saveScreenshot('community/story-playback-failed', { includeSmall: true });
});

test('reverts a failed vote', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.network.failCallable('updateStory');
  await app.pressTab('Community');

  await app.pressButton('Thumbs up, 9');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await expect(app.getButton('Thumbs up, 9')).toBeVisible();
  await app.saveScreenshot('community/story-vote-failed');
});

test('records, publishes and deletes a story', async ({ app }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.pressTab('Community');
  await app.setSwitches({ microphone: false });
  await app.pressButton('Record a story');
  await app.expectText('Microphone access is off');
  await app.saveScreenshot('community/record-denied');
  await app.pressButton('Back');

  await app.setSwitches({ microphone: true });
  await app.pressButton('Record a story');
  await app.expectText('Tap the microphone to begin');
  await app.saveScreenshot('community/record', { includeSmall: true });
  await recordMinimumDuration(app);
  await app.saveScreenshot('community/recording');
  await app.pressButton('Back');
  await app.expectText('Stop the recording first to keep it.');
  await app.saveScreenshot('community/recording-discard');
  await app.pressButton('Keep recording');
  await app.pressButton('Stop recording');

  await app.pressButton('Publish');
  await app.expectText('Use at least 3 characters.');
  await app.saveScreenshot('community/story-review-invalid');
  await app.typeText('Title', 'Frost seeding clover into last year’s wheat');
  await app.expectText('43 of 80 characters');
  await app.saveScreenshot('community/story-review', { includeSmall: true });

  await setQuotaUsage(user, 'stories', 10);
  await app.pressButton('Publish');
  await app.expectText('You can publish 10 stories a day.');
  await app.saveScreenshot('community/story-review-limit', { includeSmall: true });
  await setQuotaUsage(user, 'stories', 0);
  await app.network.stallCallable('publishStory');
  await app.pressButton('Publish');
  await expect(app.getButton('Record again')).toBeDisabled();
  await app.saveScreenshot('community/story-publishing');
  await app.network.clear();
  await app.pressButton('Thumbs up, 0');
  await expect(app.getButton('Thumbs up, 1')).toBeVisible();
  await app.saveScreenshot('community/story-published');

  await app.pressButton('Story options');
  await expect(app.getButton('Delete story')).toBeVisible();
  await app.saveScreenshot('community/story-options-own');
  await app.pressButton('Delete story');
  await app.expectText('Delete this story?');
  await app.saveScreenshot('community/story-delete');
  await app.pressButton('Delete');
  await expect(app.getButton(/^Ruth Olsen/)).toBeInViewport();

  await app.pressTab('Leaderboard');
  await app.pressTab('Friends');
  await expect(app.getButton('Rank 1, Robin Fields, 10 points')).toBeVisible();
  await app.saveScreenshot('community/leaderboard-no-friends');
});

test('records offline, and keeps a recording whose first save fails', async ({ app, page }) => {
  await app.signIn(await createTestUser());
  await app.setSwitches({ online: false });
  await app.pressTab('Community');
  await app.expectText('Stories need a connection.');
  await app.saveScreenshot('community/stories-offline', { includeSmall: true });
  await app.pressButton('Record your story');

  await app.pressButton('Start recording');
  await app.pressButton('Stop recording');
  await app.expectText('That was too short.');
  await app.saveScreenshot('community/record-too-short');

  // The preview's documents directory is the browser's Cache Storage.
  await page.evaluate(() => {
    caches.open = () => Promise.reject(new Error('ENOSPC'));
  });
  await recordMinimumDuration(app);
  await app.pressButton('Stop recording');
  await app.expectText('Not saved yet');
  await app.saveScreenshot('community/record-save-failed');
  await app.pressButton('Back');
  await app.expectText('It isn’t saved on your phone yet.');
  await app.saveScreenshot('community/record-save-failed-discard');
  await app.pressButton('Keep editing');
  await page.evaluate(() => Reflect.deleteProperty(caches, 'open'));
  await app.pressButton('Try again');
  await expect(app.getButton('Publish')).toBeDisabled();
  await app.saveScreenshot('community/story-review-offline');

  await app.pressButton('Record again');
  await app.expectText('Discard this recording?');
  await app.saveScreenshot('community/story-review-discard');
  await app.pressButton('Discard');
  await app.expectText('Tap the microphone to begin');
});

test('stops a recording that is longer than its declared duration', async ({ app }) => {
  const author = await createTestUser();
  const { story } = await publishSampleStory(author, { durationMs: 60_000 });
  await createDevDependencies().firestore.doc(`stories/${story.id}`).update({ durationMs: 3000 });
  await app.signIn(author);
  await app.pressTab('Community');

  await app.pressButton('Play story');
  await expect(app.getButton('Pause story')).toBeVisible();

  await expect(app.getButton('Play story')).toBeVisible();
  await expect(app.getText('Couldn’t play this.')).toBeHidden();
});

test('offers Retry when the next page of stories fails to load', async ({ app }) => {
  const author = await createTestUser();
  for (let index = 1; index <= 11; index++) {
    const createdAtMs = Date.now() - (60 + index) * DAY_MS;
    await publishSampleStory(author, { title: `Field note ${index}`, createdAtMs });
  }
  await app.signIn(author);
  await app.pressTab('Community');
  await app.pressTab('Leaderboard');
  await app.pressButton(/^Your rank/);
  await app.pressButton('Listen to 11 stories');
  await app.expectText('Field note 1');

  await app.network.failReads();
  for (let index = 1; index <= 10; index++) {
    const title = app.page.getByRole('heading', { name: `Field note ${index}`, exact: true });
    await expect(title).toBeInViewport();
    await app.pressButton('Next story');
  }
  await expect(app.getButton('Retry')).toBeInViewport();
  await app.saveScreenshot('community/stories-next-page-error');

  await app.network.clear();
  await app.pressButton('Retry');
  await app.expectText('Field note 11');
});
