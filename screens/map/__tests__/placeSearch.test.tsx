import { waitFor } from '@testing-library/react-native';

import { longPressMap } from '@/tests/support/map';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { findRegionPlace, openRoutePreview } from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

const DESTINATION = 'Alder Lighthouse';

async function openApp() {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  return { phone, app };
}

describe('Place search', () => {
  async function enterQuery(app, text) {
    await app.pressControl('Where to?');
    await app.enterText('Search for a place', text);
  }

  test('lists a result with its distance', async () => {
    const { app } = await openApp();

    await enterQuery(app, 'CAFE ELAN');

    expect(await app.findByRole('button', { name: /^Café Élan, .*, \d\.\d km$/ })).toBeOnTheScreen();
  });

  test('shows the empty state when nothing matches', async () => {
    const { app } = await openApp();

    await enterQuery(app, 'Atlantis');

    expect(await app.findByText('No places found')).toBeOnTheScreen();
  });

  test('ranks nearby places first once the first fix arrives', async () => {
    const phone = await startPhone(await createUser('Theo'));
    phone.gps.setSignal(false);
    const [app] = renderApps(phone);
    await enterQuery(app, 'Mariner');
    await app.findByText('Mariner Grill');

    phone.gps.setSignal(true);
    await phone.gps.setPosition(await findRegionPlace('Mariner Bakery'));

    await waitFor(() =>
      expect(app.getAllByRole('button', { name: /^Mariner/ })[0]).toHaveTextContent(/Bakery/),
    );
  });

  test('repeats a failed search when the connection returns', async () => {
    const { phone, app } = await openApp();
    await app.findByRole('button', { name: 'Where to?' });
    await phone.setOnline(false);
    await enterQuery(app, 'aquar');
    await app.findByText(/^Can’t reach Flockway/);

    await phone.setOnline(true);

    expect(await app.findByText('Aquarium')).toBeOnTheScreen();
  });

  test('offers a chosen place again before the user types', async () => {
    const { app } = await openApp();
    await openRoutePreview(app, DESTINATION);

    await app.pressControl(/Change destination$/);
    await app.enterText('Search for a place', '');

    expect(await app.findByText('Recent')).toBeOnTheScreen();
    expect(app.getByText(DESTINATION)).toBeOnTheScreen();
  });
});

describe('the place picker', () => {
  async function openPicker() {
    const { app } = await openApp();
    await app.pressControl('Tracks', 'tab');
    await app.pressControl('New track');
    await app.pressControl('Add place');
    await app.findByText('Search, or touch and hold the map');
    return app;
  }

  test('names a long-pressed coordinate after the place beside it', async () => {
    const app = await openPicker();

    await longPressMap(app, await findRegionPlace('Town Hall'));

    expect(await app.findByText('Town Hall')).toBeOnTheScreen();
  });

  test('accepts a coordinate that has no name', async () => {
    const app = await openPicker();

    await longPressMap(app, { lat: 38.4, lon: -12.5 });

    expect(await app.findByText('Dropped pin')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Add to track' })).toBeEnabled();
  });
});
