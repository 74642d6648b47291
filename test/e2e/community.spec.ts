import { createFriendship, publishSampleStory } from '@dev/functions/community';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { DAY_MS } from '@domain/time';

import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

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
  await app.saveScreenshot('community/stories-end');

  await app.setSwitches({ online: false });
  await app.expectText('Stories need a connection.');
  await app.saveScreenshot('community/stories-offline');
});

test('shows the leaderboard, friends, search and a profile', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Community');
  await app.pressTab('Leaderboard');
  await app.expectText('Grace Walker');
  await app.saveScreenshot('community/leaderboard', { includeSmall: true });

  await app.pressTab('Friends$');
  await expect(app.getButton(/^Rank 3, David Kim/)).toBeVisible();
  await app.saveScreenshot('community/leaderboard-friends');

  await app.pressTab('Friends, 2 waiting');
  await app.expectText('Friend requests');
  await app.saveScreenshot('community/friends', { includeSmall: true });

  await app.pressButton('Find people');
  await app.saveScreenshot('community/search-empty');
  await app.typeText('Search people', 'W');
  await app.expectText('Grace Walker');
  await app.saveScreenshot('community/search');
  await app.typeText('Search people', 'zzz');
  await app.expectText('No one found');
  await app.saveScreenshot('community/search-no-results');

  await app.typeText('Search people', '@RuthOlsen');
  await app.expectText('People');
  await app.pressButton(/@rutholsen/);
  await app.expectText('Listen to 1 story');
  await app.saveScreenshot('community/profile', { includeSmall: true });
});

test('records, publishes and deletes a story', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Community');
  await app.setSwitches({ microphone: false });
  await app.pressButton('Record a story');
  await app.expectText('Microphone access is off');
  await app.saveScreenshot('community/record-denied');
  await app.pressButton('Back');

  await app.setSwitches({ microphone: true });
  await app.pressButton('Record a story');
  await app.saveScreenshot('community/record', { includeSmall: true });
  await app.pressButton('Start recording');
  await app.expectText(/^0:0[4-9]$/);
  await app.saveScreenshot('community/recording');
  await app.pressButton('Stop recording');
  await app.typeText('Title', 'Frost seeding clover into last year’s wheat');
  await app.saveScreenshot('community/story-review', { includeSmall: true });

  await app.pressButton('Publish');
  await app.pressButton('Thumbs up, 0');
  await app.saveScreenshot('community/story-published');

  await app.pressButton('Story options');
  await app.pressButton('Delete story');
  await app.pressButton('Delete');
  await expect(app.getButton(/^Ruth Olsen/)).toBeInViewport();

  await app.pressTab('Leaderboard');
  await app.pressTab('Friends');
  await expect(app.getButton('Rank 1, Robin Fields, 10 points')).toBeVisible();
  await app.saveScreenshot('community/leaderboard-no-friends');
});

test('reports a story and blocks its author', async ({ app }) => {
  const user = await createTestUser();
  const displayName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff of Longacre';
  const author = await createTestUser({ displayName });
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
  await app.saveScreenshot('community/story-options');
  await app.pressButton('Report story');
  await app.getText('Spam or advertising').click();
  await app.saveScreenshot('community/report');
  await app.pressButton('Send report');
  await app.expectText('Report sent');

  await app.pressButton('Story options');
  await app.pressButton(`Block ${displayName}`);
  await app.saveScreenshot('community/block');
  await app.pressButton('Block');
  await app.expectText('No stories');
  await app.pressButton('Back');
  await app.expectText('You blocked');
  await app.saveScreenshot('community/profile-blocked');
  await app.pressButton('Back');
  await app.expectText('Better with neighbors');
  await app.saveScreenshot('community/friends-empty');

  await app.pressTab('Profile');
  await app.pressButton('Blocked people');
  await app.expectText('1 person');
  await app.saveScreenshot('community/blocked-people');
  await app.pressButton(`Unblock ${displayName}`);
  await app.expectText('No one is blocked');
});
