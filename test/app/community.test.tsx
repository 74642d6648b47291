import { screen, waitFor } from '@testing-library/react-native';

import { createFriendship, publishSampleStory, requestFriendship } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { addEditor, removeEditor } from '@dev/functions/memberships';
import { DAY_MS } from '@domain/time';

import type { FakeDevice } from '../fakes/fakeDevice';
import {
  closeApp,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
  typeText,
} from '../support/renderApp';
import { layOutStoryStream, startStoryRecording, swipeToStory } from '../support/storyStream';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser, type TestUser } from '../support/testUsers';

async function openCommunity(user?: TestUser) {
  const app = await renderApp({ user: user ?? (await createTestUser()) });
  await pressTab('Community');
  return app;
}

async function openProfile({ handle }: TestUser): Promise<void> {
  await pressButton('Find people');
  await typeText('Search people', handle);
  await pressButton(new RegExp(`@${handle}`));
}

function getMediaId(url: string): string | undefined {
  return new URL(url).pathname.split('/').at(-1);
}

function expectPlayingIds(device: FakeDevice, expectedIds: unknown[]): Promise<void> {
  return waitFor(() =>
    expect(device.audioOutput.listPlayingUris().map(getMediaId)).toEqual(expectedIds),
  );
}

describe('the story stream', () => {
  const storyIds: string[] = [];
  let author: TestUser;

  // Other test files publish to the global stream, so these tests open one author's stream.
  async function openStream(): Promise<FakeDevice> {
    const { device } = await openCommunity();
    await openProfile(author);
    await pressButton('Listen to 11 stories');
    await layOutStoryStream();
    return device;
  }

  beforeAll(async () => {
    author = await createTestUser();
    for (let ageDays = 1; ageDays <= 11; ageDays++) {
      const createdAtMs = Date.now() - ageDays * DAY_MS;
      storyIds.push((await publishSampleStory(author, { createdAtMs })).story.id);
    }
  });

  test('plays only the story that was swiped to', async () => {
    const device = await openStream();
    await pressButton('Play story');
    await expectPlayingIds(device, [storyIds[0]]);

    swipeToStory(1);

    await expectPlayingIds(device, [storyIds[1]]);
  });

  test('preloads the next story, also from the next page', async () => {
    const device = await openStream();

    swipeToStory(9);

    await waitFor(() =>
      expect(device.audioOutput.preloadedUrls.map(getMediaId)).toContain(storyIds[10]),
    );
  });

  test('hides the stories of an author once they are blocked', async () => {
    await openStream();

    await pressButton('Story options');
    await pressButton('Block Robin Fields');
    await pressButton('Block');

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
  });

  test('stops when it loses focus', async () => {
    const device = await openStream();
    await pressButton('Play story');
    await expectPlayingIds(device, [storyIds[0]]);

    await pressButton('Story options');
    await pressButton('Report story');

    await expectPlayingIds(device, []);
  });
});

describe('recording a story', () => {
  test('stops automatically at 3 minutes', async () => {
    const { device } = await openCommunity();

    await startStoryRecording(device, 180_000);

    await screen.findByText('Listen back');
    expect(screen.getByText('3:00')).toBeOnTheScreen();
  });

  test('keeps the recording and its title through a failed upload and an app update', async () => {
    const { device } = await openCommunity();
    await startStoryRecording(device, 5000);
    await pressButton('Stop recording');
    await typeText('Title', 'Frost seeding');
    device.files.isUploadFailing = true;
    await pressButton('Publish');
    await screen.findByText('Not published. Your recording is safe.');

    device.files.isUploadFailing = false;
    device.files.simulateAppUpdate();
    await renderApp({ device });
    await pressTab('Community');
    await layOutStoryStream();
    await pressButton('Record a story');
    await pressButton('Publish');

    expect(await screen.findByRole('heading', { name: 'Frost seeding' })).toBeOnTheScreen();
  });
});

describe('friendships and ranks', () => {
  test('accepting a request clears the badge on the Community tab', async () => {
    const [user, requester] = await Promise.all([createTestUser(), createTestUser()]);
    await requestFriendship(requester, user);
    await renderApp({ user });

    await pressTab('Community, 1 waiting');
    await pressTab('Friends');
    await pressButton('Accept Robin Fields');

    expect(await screen.findByLabelText('Community')).toBeOnTheScreen();
  });

  test('the global leaderboard ranks the user by lifetime points', async () => {
    const [user, leader] = await Promise.all([createTestUser(), createTestUser()]);
    // The timestamp exceeds the total of every user from an earlier run on the same database.
    const lifetimePoints = Date.now();
    const { firestore } = createDevDependencies();
    await firestore.doc(`users/${user.userId}`).update({ lifetimePoints, points: 900 });
    await firestore.doc(`users/${leader.userId}`).update({ lifetimePoints: lifetimePoints + 25 });
    await openCommunity(user);

    await pressTab('Leaderboard');

    expect(await screen.findByLabelText(/^Your rank: 2,.* 25 points to move up/)).toBeOnTheScreen();
  });

  test('blocking a friend ends the friendship, also after unblocking', async () => {
    const [user, friend] = await Promise.all([createTestUser(), createTestUser()]);
    await createFriendship(friend, user);
    await openCommunity(user);
    await openProfile(friend);

    await pressButton('Profile options');
    await pressButton('Block Robin Fields');
    await pressButton('Block');
    await screen.findByText('Robin Fields is blocked');
    await pressButton('Unblock');

    expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
  });
});

describe('a removed editor', () => {
  let owner: TestUser;
  let fieldId: string;

  beforeAll(async () => {
    owner = await createTestUser();
    fieldId = (await createTestField(owner, { name: 'Oak Ridge' })).id;
    await ingestTestField(owner, fieldId);
  });

  async function openSharedField() {
    const editor = await createTestUser();
    await addEditor(owner, fieldId, editor);
    const { device } = await renderApp({ user: editor });
    await pressButton(/Oak Ridge/);
    await pressButton('Members');
    await screen.findByText(`@${owner.handle}`);
    return { device, revokeAccess: () => removeEditor(owner, fieldId, editor) };
  }

  test('loses the field while it is open', async () => {
    const { revokeAccess } = await openSharedField();

    await revokeAccess();

    expect(await screen.findByText('This field is gone')).toBeOnTheScreen();
  });

  test('loses the cached field on reconnecting', async () => {
    const { device, revokeAccess } = await openSharedField();
    await closeApp();
    await revokeAccess();
    device.network.setOnline(false);
    await renderApp({ device });

    setOnline(device, true);

    await screen.findByText('Map your first field');
    await waitFor(async () => {
      const storedValues = await device.storage.getMany(await device.storage.getAllKeys());
      expect(JSON.stringify(storedValues)).not.toContain(fieldId);
    });
  });
});
