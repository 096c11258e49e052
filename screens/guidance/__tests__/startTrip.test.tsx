import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

async function openPreview(permissionPreset = 'granted') {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  await openRoutePreview(app, 'Alder Lighthouse');
  phone.gps.setPermission(permissionPreset);
  return { phone, app };
}

test('Done on the arrival card returns to Map, past Route preview', async () => {
  const { phone, app } = await openPreview();
  await app.pressControl('Record track', 'switch');
  await app.pressControl('Start');
  await app.findByRole('button', { name: 'End navigation' });

  await phone.movement.skipAhead();
  await app.pressControl('Done');

  expect(await app.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('Start explains that an approximate location is not enough', async () => {
  const { app } = await openPreview('approximate');

  await app.pressControl('Start');

  expect(await app.findByRole('heading', { name: 'Turn on precise location' })).toBeOnTheScreen();
});

test('declining background access still starts navigation', async () => {
  const { app } = await openPreview('undetermined');

  await app.pressControl('Start');
  await app.findByRole('heading', { name: 'Keep going with the screen locked' });
  await app.pressControl('Not now');

  expect(await app.findByRole('button', { name: 'End navigation' })).toBeOnTheScreen();
});

test('Start is disabled while the permission is being read', async () => {
  const { phone, app } = await openPreview();
  jest.spyOn(phone.gps, 'getPermission').mockReturnValueOnce(new Promise(() => {}));

  await app.pressControl('Start');

  expect(await app.findByRole('button', { name: 'Start', disabled: true })).toBeOnTheScreen();
});
