import { act } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { startPhone } from '@/tests/support/phones';
import { openRadar, createRandomCoordinate } from '@/tests/support/radar';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

let theo, phone, app;

beforeEach(async () => {
  theo = await createUser('Theo');
  phone = await startPhone(theo);
  phone.gps.setPosition(createRandomCoordinate());
  [app] = renderApps(phone);
  await app.findByRole('tab', { name: 'Map' });
});

async function setPermission(permission) {
  phone.gps.setPermission(permission);
  await phone.session.location.refreshPermission();
}

async function hasRadarSession() {
  return (await adminContext.firestore.doc(`radarSessions/${theo.id}`).get()).exists;
}

test('allowing location starts the countdown', async () => {
  await setPermission('undetermined');
  await openRadar(app);

  await app.pressControl('Allow location');

  expect(await app.findByText(/^Visible nearby for [45]:\d\d$/)).toBeOnTheScreen();
});

test('with location denied, Radar opens the system settings', async () => {
  await setPermission('denied');
  await openRadar(app);

  await app.pressControl('Open settings');

  expect(phone.gps.openSettingsCount).toBe(1);
});

test.each([
  ['the screen', () => app.pressControl('Back')],
  ['the app', () => phone.setForeground(false)],
])('leaving %s removes the user from Radar', async (_description, leaveRadar) => {
  await openRadar(app);
  await waitUntil(hasRadarSession);

  await leaveRadar();

  await waitUntil(async () => expect(await hasRadarSession()).toBe(false));
});

test('Radar shows an error while offline', async () => {
  await phone.setOnline(false);

  await openRadar(app);

  expect(await app.findByText('Radar can’t search right now')).toBeOnTheScreen();
});

test('returning to the foreground does not restart an expired Radar', async () => {
  await openRadar(app);
  await waitUntil(hasRadarSession);
  await adminContext.firestore.doc(`radarSessions/${theo.id}`).update({ expiresAt: new Date() });
  await app.findByText('Your 5 minutes are up');

  act(() => phone.setForeground(false));
  act(() => phone.setForeground(true));

  expect(app.getByText('Your 5 minutes are up')).toBeOnTheScreen();
});
