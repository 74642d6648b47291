import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { AnswerMarkdown } from '@/features/advisors/components/AnswerMarkdown';

import { buildTestPlan } from '../fixtures/plans';
import { runWithFault } from '../support/fakeServices';
import { pressButton, renderApp, setOnline, typeText } from '../support/renderApp';
import { storeChatThread, storePlan, storeUnavailableSnapshots } from '../support/storeAdvice';
import { createTestField } from '../support/testFields';
import { createTestUser, createUniqueName, readUser } from '../support/testUsers';

const TASK_TITLE = 'Put panels on roofs and yards only';

/** The field has no chart, no plant and two tasks, which keeps the rendered tree small. */
async function openFieldDetail() {
  const user = await createTestUser();
  const field = await createTestField(user);
  await Promise.all([
    storeUnavailableSnapshots(field.id),
    storePlan(field.id, buildTestPlan({}, 'renewable_energy')),
    storeChatThread(field, 'soil_water', ['Is it dry?', 'It is dry.']),
  ]);
  const { device } = await renderApp({ user });
  await pressButton(/North Meadow/);
  return { user, device };
}

async function openChat() {
  const { device } = await openFieldDetail();
  await pressButton('Advisors');
  await pressButton('Continue with the soil and water scientist');
  return { device };
}

test('the plan is available offline once Field Detail has been opened', async () => {
  const { device } = await openFieldDetail();
  await waitFor(() => expect([...device.storage.values.values()].join()).toContain(TASK_TITLE));
  setOnline(device, false);

  await pressButton('Plan');

  expect(await screen.findByText(TASK_TITLE)).toBeOnTheScreen();
});

test('a task checked offline syncs after a restart', async () => {
  const { user, device } = await openFieldDetail();
  await pressButton('Plan');
  const checkbox = await screen.findByRole('checkbox', { name: TASK_TITLE });
  setOnline(device, false);
  fireEvent.press(checkbox);
  await screen.findByText('Pending');

  await renderApp({ device });
  await pressButton(/North Meadow/);
  await pressButton('Plan');
  await screen.findByRole('checkbox', { name: TASK_TITLE, checked: true });
  setOnline(device, true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect((await readUser(user)).points).toBe(15);
});

test('checking a task offers a journal entry that starts with its title', async () => {
  const { device } = await openFieldDetail();
  await pressButton('Plan');
  const checkbox = await screen.findByRole('checkbox', { name: TASK_TITLE });
  setOnline(device, false);
  fireEvent.press(checkbox);

  await pressButton('Log it in the journal');

  expect(await screen.findByDisplayValue(TASK_TITLE)).toBeOnTheScreen();
});

test('a failed question keeps its typed text', async () => {
  const question = createUniqueName();
  await openChat();

  await runWithFault(
    { pathPrefix: '/model', match: question, response: { status: 400 } },
    async () => {
      await typeText('Your question', question);
      await pressButton('Send');
      await screen.findByText('The advisor couldn’t answer');
    },
  );

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(question);
});

test('the thread is read-only while offline', async () => {
  const { device } = await openChat();

  setOnline(device, false);
  await typeText('Your question', 'And the soil?');

  expect(screen.getByText('Is it dry?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an answer renders its text without its image', () => {
  render(<AnswerMarkdown markdown="See ![map](https://images.example/a.png) **this**." />);

  expect(screen.getByText('this')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('pressing a link in an answer opens nothing', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  render(<AnswerMarkdown markdown="Read [this guide](https://links.example)." />);

  fireEvent.press(screen.getByText('this guide'));

  expect(openUrl).not.toHaveBeenCalled();
});
