import { screen } from '@testing-library/react-native';

import { openIdentify, waitForOnlyRecord } from '../support/identifySteps';
import { pressButton, typeText } from '../support/renderApp';

test('a sighting saved after Wrong ID stores the original name in correctedFrom', async () => {
  const { user } = await openIdentify();
  await pressButton('Take photo');

  await pressButton('Wrong ID');
  await typeText('Common or scientific name', 'Virginia spiderwort');
  await pressButton('Identify again');
  await screen.findByText('Corrected from Tradescantia ohiensis.');
  await pressButton(/^Save/);

  expect(await waitForOnlyRecord(user, 'sighting')).toMatchObject({
    species: { scientificName: 'Tradescantia virginiana' },
    correctedFrom: 'Tradescantia ohiensis',
  });
});
