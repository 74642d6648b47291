import { screen } from '@testing-library/react-native';

import { countUnsyncedItems } from '@/offline/outboxStore';

import { POINT_PLACEMARK } from '../support/boundaryFiles';
import { uploadKml } from '../support/mapEditor';
import { renderApp } from '../support/renderApp';
import { listOwnedFields } from '../support/testFields';
import { createTestUser } from '../support/testUsers';

test('a KML file with no polygon is refused and nothing is saved', async () => {
  const user = await createTestUser();
  const { device } = await renderApp({ user });

  await uploadKml(device, [POINT_PLACEMARK]);

  expect(await screen.findByText('No boundary found in file')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(await listOwnedFields(user)).toEqual([]);
  expect(await countUnsyncedItems(device.storage, user.userId)).toBe(0);
});
