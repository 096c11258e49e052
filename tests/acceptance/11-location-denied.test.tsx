import { waitFor } from '@testing-library/react-native';

import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview, selectSearchResult } from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

async function openAppWithLocationDenied() {
  const phone = await startPhone(await createUser('Theo'));
  phone.gps.setPermission('denied');
  await phone.session.location.refreshPermission();
  const [app] = renderApps(phone);
  await app.pressControl('Where to?');
  await selectSearchResult(app, 'Alder Lighthouse');
  return { phone, app };
}

test('with location denied, Start prompts to open settings and starts no navigation', async () => {
  const { phone, app } = await openAppWithLocationDenied();

  await app.pressControl('Start');
  await app.findByRole('heading', { name: 'Turn on location' });
  await app.pressControl('Open settings');

  await waitFor(() => expect(phone.gps.openSettingsCount).toBe(1));
  expect(phone.session.guidance.store.getState().trip).toBeNull();
});

test('with location withdrawn after planning, Start prompts and starts no navigation', async () => {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  await openRoutePreview(app, 'Alder Lighthouse');
  phone.gps.setPermission('denied');

  await app.pressControl('Start');

  expect(await app.findByRole('heading', { name: 'Turn on location' })).toBeOnTheScreen();
  expect(phone.session.guidance.store.getState().trip).toBeNull();
});
