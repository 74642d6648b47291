import { createFriendship, requestFriendship } from '@dev/functions/community';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { deleteAccountContract } from '@domain/accounts/user';

import { setQuotaUsage } from '../support/dailyQuotas';
import { blockUser } from '../support/testBlocks';
import { createTestUser } from '../support/testUsers';
import { createLongNamedUser } from './communitySteps';
import { expect, test, type AppDriver } from './fixtures';

/** Saves a screenshot of each Community tab, the search and the block list in one `state`. */
async function saveListScreenshots(
  app: AppDriver,
  state: string,
  expectState: () => Promise<void>,
) {
  const saveState = async (name: string) => {
    await expectState();
    await app.saveScreenshot(`community/${name}-${state}`);
  };

  await app.pressTab('Profile');
  await app.pressButton('Blocked people');
  await saveState('blocked-people');
  await app.pressButton('Back');

  await app.pressTab('Community');
  await app.pressButton('Find people');
  await app.typeText('Search people', 'ruth');
  await saveState('search');
  await app.pressButton('Back');

  for (const tab of ['Stories', 'Friends', 'Leaderboard']) {
    await app.pressTab(tab);
    await saveState(tab.toLowerCase());
  }
}

async function signInWithRelations(app: AppDriver): Promise<void> {
  const user = await createTestUser();
  await requestFriendship(await createTestUser(), user);
  await blockUser(user, await createTestUser());
  await app.signIn(user);
  await expect(app.getTab('Community, 1 waiting')).toBeVisible();
}

test('shows the leaderboard, friends, search and a profile', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Community');
  await app.pressTab('Leaderboard');
  await app.expectText('Grace Walker');
  await app.saveScreenshot('community/leaderboard', { includeSmall: true });

  await app.pressButton(/^Your rank/);
  await app.expectText('As others see it');
  await app.saveScreenshot('community/profile-own');
  await app.pressButton('Back');

  await app.pressTab('Friends$');
  await expect(app.getButton(/^Rank 3, David Kim/)).toBeVisible();
  await app.saveScreenshot('community/leaderboard-friends');

  await app.pressTab('Friends, 2 waiting');
  await app.expectText('Friend requests');
  await app.saveScreenshot('community/friends', { includeSmall: true });

  await app.pressButton('Find people');
  await app.expectText('Who are you looking for?');
  await app.saveScreenshot('community/search-empty');
  await app.typeText('Search people', 'W');
  await app.expectText('Grace Walker');
  await app.saveScreenshot('community/search', { includeSmall: true });
  await app.typeText('Search people', 'zzz');
  await app.expectText('No one found');
  await app.saveScreenshot('community/search-no-results');

  await app.typeText('Search people', '@RuthOlsen');
  await app.expectText('People');
  await app.pressButton(/@rutholsen/);
  await app.expectText('Listen to 1 story');
  await app.saveScreenshot('community/profile', { includeSmall: true });
});

test('shows each list loading and then offline', async ({ app }) => {
  await signInWithRelations(app);

  await app.network.stallReads();
  await saveListScreenshots(app, 'loading', () => app.expectSkeleton());

  await app.setSwitches({ online: false });
  await saveListScreenshots(app, 'offline', () => app.expectText(/^You’re offline$/));
});

test('offers Retry for each list that fails to load', async ({ app }) => {
  await signInWithRelations(app);

  await app.network.failReads();
  await saveListScreenshots(app, 'error', () => expect(app.getButton('Retry')).toBeVisible());
});

test('shows a profile that is loading, offline, failed or deleted', async ({ app }) => {
  const otherUser = await createTestUser();
  await app.signIn(await createTestUser());
  await app.pressTab('Community');
  await app.pressButton('Find people');
  await app.typeText('Search people', otherUser.handle);
  await app.expectText(`@${otherUser.handle}`);

  await app.network.stallReads();
  await app.pressButton(new RegExp(`@${otherUser.handle}`));
  await app.expectSkeleton();
  await app.saveScreenshot('community/profile-loading');
  await app.setSwitches({ online: false });
  await app.expectText(/^You’re offline$/);
  await app.saveScreenshot('community/profile-offline');

  await app.network.failReads();
  await app.setSwitches({ online: true });
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshot('community/profile-error');

  await invokeCallable(otherUser, deleteAccountContract, { confirmation: 'DELETE' });
  await app.network.clear();
  await app.pressButton('Retry');
  await app.expectText('This profile is gone');
  await app.saveScreenshot('community/profile-deleted');
});

test('accepts, removes and requests a friendship with a long-named user', async ({ app }) => {
  const user = await createTestUser();
  for (const firstName of ['Alexandrina', 'Bartholomew', 'Christabella', 'Desdemona']) {
    await createFriendship(await createLongNamedUser(firstName), user);
  }
  await requestFriendship(await createLongNamedUser(), user);
  await app.signIn(user);
  await app.pressTab('Community');
  await app.pressTab('Leaderboard');
  await app.pressTab('Friends$');
  await app.expectText('Desdemona');
  await app.saveScreenshot('community/leaderboard-long-text', { includeSmall: true });
  await app.pressTab('Friends, 1 waiting');
  await app.expectText('Friend requests');
  await app.saveScreenshot('community/friends-long-text', { includeSmall: true });

  await app.pressButton(/^Maximiliana/);
  await expect(app.getButton('Accept request')).toBeVisible();
  await app.saveScreenshot('community/profile-incoming', { includeSmall: true });
  await app.pressButton('Accept request');
  await app.pressButton('Friends. Remove friend');
  await expect(app.getButton('Remove friend')).toBeVisible();
  await app.saveScreenshot('community/remove-friend');
  await app.pressButton('Remove friend');

  await setQuotaUsage(user, 'friendRequests', 99);
  await app.pressButton('Add friend');
  await expect(app.getButton('Cancel friend request')).toBeVisible();
  await app.saveScreenshot('community/profile-outgoing');
  await app.pressButton('Cancel friend request');
  await app.pressButton('Add friend');
  await app.expectText('You can send 100 friend requests a day.');
  await app.saveScreenshot('community/profile-request-limit');
});
