import { screen, waitFor } from '@testing-library/react-native';

import { createDevDependencies } from '@dev/functions/createDevDependencies';

import { pressButton, pressTab, renderApp, typeText } from '../support/renderApp';
import { layOutStoryStream, startStoryRecording } from '../support/storyStream';
import { createTestUser } from '../support/testUsers';

test('thumbs up and then thumbs down leave a 20 s story at a net score of −1', async () => {
  const user = await createTestUser();
  const { device } = await renderApp({ user });
  await pressTab('Community');
  await layOutStoryStream();

  await startStoryRecording(device, 20_000);
  await pressButton('Stop recording');
  await typeText('Title', 'Cover crops');
  await pressButton('Publish');
  await screen.findByRole('heading', { name: 'Cover crops' });
  await pressButton('Thumbs up, 0');
  await screen.findByLabelText('Net score +1');
  await pressButton('Thumbs down, 0');

  const { firestore } = createDevDependencies();
  await waitFor(async () => {
    const stories = await firestore.collection('stories').where('userId', '==', user.userId).get();
    expect(stories.docs.map(story => story.data())).toMatchObject([
      { title: 'Cover crops', durationMs: 20_000, upvoteCount: 0, downvoteCount: 1 },
    ]);
  });
  expect(screen.getByLabelText('Net score −1')).toBeOnTheScreen();
});
