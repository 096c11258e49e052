import { waitUntil } from '@/dev/simulated/waitUntil';
import { startPhone } from '@/tests/support/phones';
import { openRadar, pickRemoteCoordinate } from '@/tests/support/radar';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

let theo, phone, app;

beforeEach(async () => {
  theo = await createUser('Theo');
  phone = await startPhone(theo);
  phone.gps.setPosition(pickRemoteCoordinate());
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

test('with location denied, Radar leads to the settings', async () => {
  await setPermission('denied');
  await openRadar(app);

  await app.pressControl('Open settings');

  expect(phone.gps.openSettingsCount).toBe(1);
});

test.each([
  ['the screen', () => app.pressControl('Back')],
  ['the app', () => phone.setForeground(false)],
])('leaving %s removes the user from Radar', async (_description, leave) => {
  await openRadar(app);
  await waitUntil(hasRadarSession);

  await leave();

  await waitUntil(async () => expect(await hasRadarSession()).toBe(false));
});

test('offline, Radar says that it cannot search', async () => {
  await phone.setOnline(false);

  await openRadar(app);

  expect(await app.findByText('Radar can’t search right now')).toBeOnTheScreen();
});
