import { within } from '@testing-library/react-native';

import { openChat } from '@/tests/support/chatScreens';
import { renderApps } from '@/tests/support/renderApps';
import { startFriendPhones } from '@/tests/support/sharing';

it('a share in one direction shows only the sharer, as not mutual', async () => {
  const { theoPhone, maraPhone } = await startFriendPhones();
  const [theoApp, maraApp] = renderApps(theoPhone, maraPhone);
  await theoApp.findByTestId('userPuck');

  await openChat(theoApp, 'Mara');
  await theoApp.pressControl('Share location');
  await theoApp.pressControl('Share my location', 'switch');

  expect(await within(await maraApp.findByTestId('peopleMarkers')).findByText('Theo')).toBeOnTheScreen();
  expect(theoApp.getByText('Not mutual · they aren’t sharing back')).toBeOnTheScreen();
  expect(theoApp.getByTestId('peopleMarkers', { includeHiddenElements: true }).props.data.features).toEqual(
    [],
  );
});
