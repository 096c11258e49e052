import { within } from '@testing-library/react-native';

import { openChat } from '@/tests/support/chatScreens';
import { renderApps } from '@/tests/support/renderApps';
import { startFriendPhones, waitWhilePublishing } from '@/tests/support/sharing';

it('shows the sharer on the friend’s map only, and says that it is not mutual', async () => {
  const { theoPhone, maraPhone } = await startFriendPhones();
  const [theoApp, maraApp] = renderApps(theoPhone, maraPhone);

  await openChat(theoApp, 'Mara');
  await theoApp.pressControl('Share location');
  await theoApp.pressControl('Share my location', 'switch');

  await waitWhilePublishing(theoPhone, () =>
    expect(within(maraApp.getByTestId('peopleMarkers')).getByText('Theo')).toBeOnTheScreen(),
  );
  expect(theoApp.getByText('Not mutual · Mara isn’t sharing back')).toBeOnTheScreen();
  expect(theoApp.getByTestId('peopleMarkers', { includeHiddenElements: true }).props.data.features).toEqual(
    [],
  );
});
