import { screen, waitFor } from '@testing-library/react-native';

import { runWithFault } from '../support/fakeServices';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';

// Every longitude of the test field starts with these digits, and no other test's does.
const VEGETATION_OUTAGE = { pathPrefix: '/rap', match: '-93.71', response: { status: 503 } };

test('with vegetation data blocked, scores compute from their other factors', async () => {
  const user = await createTestUser();
  const field = await createTestField(user, { name: 'North Meadow', center: [-93.715, 42.2] });

  await runWithFault(VEGETATION_OUTAGE, async () => {
    await ingestTestField(user, field.id);
    await renderApp({ user });
    await pressButton(/North Meadow/);
    await screen.findByText('Couldn’t load vegetation data');
    await pressButton('Scores');

    await waitFor(() => expect(screen.getAllByLabelText(/: \d+ of 100/)).toHaveLength(6));
    await pressButton(/^Pollinator habitat: \d+ of 100, 3 of 4 factors/);

    await screen.findByText('Vegetation data is missing');
    expect(screen.getByLabelText(/^Native flowering cover: .* weight 57%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Low drought stress: .* weight 29%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Undeveloped land: .* weight 14%/)).toBeOnTheScreen();
    expect(screen.queryByText('Vegetation cover')).toBeNull();
  });
});
