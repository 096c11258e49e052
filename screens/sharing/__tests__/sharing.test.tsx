import { waitFor } from '@testing-library/react-native';

import { getDistanceM } from '@/domain/geo/spherical';
import { createGroup } from '@/tests/support/chats';
import { openChat } from '@/tests/support/chatScreens';
import { getCameraMove } from '@/tests/support/map';
import { renderApps } from '@/tests/support/renderApps';
import { findRegionPlace } from '@/tests/support/routePlanning';
import { shareLocation, startFriendPhones, startSharingPhones } from '@/tests/support/sharing';
import { createUser } from '@/tests/support/users';

it('changes the duration of a share from Who can see me', async () => {
  const [app] = renderApps((await startSharingPhones()).theoPhone);
  await app.pressControl('1 friend can see you');

  await app.pressControl(/^Mara, Until .* · 1 h left$/);
  await app.pressControl('8 hours', 'radio');

  expect(await app.findByText(/ · 8 h left$/)).toBeOnTheScreen();
});

it('shows Stop all as stopping until the phone is back online', async () => {
  const { theoPhone } = await startSharingPhones();
  const [app] = renderApps(theoPhone);
  await app.pressControl('1 friend can see you');
  await theoPhone.setOnline(false);

  await app.pressControl('Stop all');
  expect(await app.findByText('Stopping…')).toBeOnTheScreen();

  await theoPhone.setOnline(true);
  expect(await app.findByRole('heading', { name: 'No friends can see you' })).toBeOnTheScreen();
});

it('becomes mutual when the friend answers a request to share back', async () => {
  const { theoPhone, maraPhone } = await startSharingPhones();
  const [theoApp, maraApp] = renderApps(theoPhone, maraPhone);
  await openChat(theoApp, 'Mara');
  await theoApp.pressControl('Share location');

  await theoApp.pressControl('Ask them to share back');
  await openChat(maraApp, 'Theo');
  await maraApp.pressControl('Share my location');
  await maraApp.pressControl('Share my location', 'switch');

  expect(await theoApp.findByText('Mutual')).toBeOnTheScreen();
});

it('offers only the friends among a group’s members', async () => {
  const { theo, mara, theoPhone } = await startFriendPhones();
  await createGroup([theo, mara, await createUser('Noor')], 'Coast weekend');
  const [app] = renderApps(theoPhone);
  await openChat(app, 'Coast weekend');

  await app.pressControl('Share location');
  await app.pressControl('Share with all');

  expect(await app.findByRole('switch', { name: 'Mara', checked: true })).toBeOnTheScreen();
  expect(app.getAllByRole('switch')).toHaveLength(1);
});

it('disables Guide me for a user who does not share, even if the friend does', async () => {
  const [app] = renderApps((await startSharingPhones()).maraPhone);

  await openChat(app, 'Theo');

  expect(await app.findByRole('button', { name: 'Guide me' })).toBeDisabled();
});

it('centres the guide picker on a friend who started sharing while the chat was open', async () => {
  const { mara, theoPhone, maraPhone, chatId } = await startFriendPhones();
  const place = await findRegionPlace('Alder Lighthouse');
  const [app] = renderApps(maraPhone);
  await openChat(app, 'Theo');
  await theoPhone.gps.setPosition(place);
  await shareLocation(theoPhone, mara);
  await theoPhone.session.outbox.enqueueMessage(chatId, { kind: 'request', body: { topic: 'guideMe' } });

  await app.pressControl('Pick a place');

  await waitFor(() => expect(getDistanceM(getCameraMove(app).center, place)).toBeLessThan(1));
});

it('ends navigation when a guide without a previous destination is cancelled', async () => {
  const { theoPhone, maraPhone, chatId } = await startSharingPhones();
  const [app] = renderApps(theoPhone);
  const body = { place: await findRegionPlace('Alder Lighthouse'), isGuide: true };
  await maraPhone.session.outbox.enqueueMessage(chatId, { kind: 'location', body });

  await app.pressControl('Cancel Mara’s guide');

  await waitFor(() => expect(theoPhone.session.guidance.store.getState().trip).toBeNull());
});
