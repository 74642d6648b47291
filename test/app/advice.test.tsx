import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { AnswerMarkdown } from '@/features/advisors/components/AnswerMarkdown';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { generatePlanContract } from '@domain/plan/contracts';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { runWithFault } from '../support/fakeServices';
import { pressButton, renderApp, setOnline, typeText } from '../support/renderApp';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, createUniqueName, readUser } from '../support/testUsers';

async function openFieldWithPlan() {
  const user = await createTestUser();
  const { id: fieldId } = await createTestField(user);
  await storeSnapshots(fieldId, buildSnapshots(PARCELS.uplandRowCrops));
  await invokeCallable(user, generatePlanContract, { fieldId, goal: null });
  const { device } = await renderApp({ user });
  await pressButton(/North Meadow/);
  return { user, device };
}

async function openChat() {
  const { device } = await openFieldWithPlan();
  await pressButton('Advisors');
  await pressButton(/^Soil and water scientist/);
  return { device };
}

test('a task checked offline survives a restart and earns its points on reconnect', async () => {
  const { user, device } = await openFieldWithPlan();
  await pressButton('Plan');
  const checkbox = await screen.findByRole('checkbox', { name: 'Sow a cover crop' });
  setOnline(device, false);
  fireEvent.press(checkbox);
  await screen.findByText('Pending');

  await renderApp({ device });
  await pressButton(/North Meadow/);
  await pressButton('Plan');
  await screen.findByRole('checkbox', { name: 'Sow a cover crop', checked: true });
  setOnline(device, true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect((await readUser(user)).points).toBe(15);
});

test('checking a task offers a journal entry that starts with its title', async () => {
  await openFieldWithPlan();
  await pressButton('Plan');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Test the soil' }));

  await pressButton('Log it in the journal');

  expect(await screen.findByDisplayValue('Test the soil')).toBeOnTheScreen();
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

test('offline, the thread is readable and sending is disabled', async () => {
  const { device } = await openChat();
  await pressButton('Is drought a problem here?');
  await screen.findByText('Based on');

  setOnline(device, false);
  await typeText('Your question', 'And the soil?');

  expect(screen.getByText(/On 14 Jul 2026/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
