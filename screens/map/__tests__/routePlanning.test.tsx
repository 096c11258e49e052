import { fireEvent, waitFor, within } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { getCameraMove, longPressMap } from '@/tests/support/map';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import {
  findRegionPlace,
  findRouteOptions,
  openRoutePreview,
  selectSearchResult,
} from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

const DESTINATION = 'Alder Lighthouse';

async function openApp(user = undefined) {
  const phone = await startPhone(user ?? (await createUser('Theo')));
  const [app] = renderApps(phone);
  return { phone, app };
}

describe('Place search', () => {
  async function searchFor(app, text) {
    await app.pressControl('Where to?');
    await app.enterText('Search for a place', text);
  }

  test('ignores case and accents, and lists the distance', async () => {
    const { app } = await openApp();

    await searchFor(app, 'CAFE ELAN');

    expect(await app.findByRole('button', { name: /^Café Élan, .*, \d\.\d km$/ })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    const { app } = await openApp();

    await searchFor(app, 'Atlantis');

    expect(await app.findByText('No places found')).toBeOnTheScreen();
  });

  test('repeats a failed search when the connection returns', async () => {
    const { phone, app } = await openApp();
    await app.findByRole('button', { name: 'Where to?' });
    await phone.setOnline(false);
    await searchFor(app, 'aquar');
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

  test('names a long-pressed spot after the place beside it', async () => {
    const app = await openPicker();

    await longPressMap(app, await findRegionPlace('Town Hall'));

    expect(await app.findByText('Town Hall')).toBeOnTheScreen();
  });

  test('accepts a spot that has no name', async () => {
    const app = await openPicker();

    await longPressMap(app, { lat: 38.4, lon: -12.5 });

    expect(await app.findByText('Dropped pin')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Add to track' })).toBeEnabled();
  });
});

describe('Route preview', () => {
  async function openPreview(modeLabel = undefined) {
    const { phone, app } = await openApp();
    await openRoutePreview(app, DESTINATION, modeLabel);
    return { phone, app };
  }

  async function startTrip({ phone, app }) {
    await app.pressControl('Start');
    return waitUntil(() => phone.session.guidance.store.getState().trip ?? false);
  }

  test('lists three routes with time, distance and traffic delay', async () => {
    const { app } = await openPreview();

    const name = /^Route \d, \d+ min, \d\.\d km · via .+, (\+\d+ min traffic|No delay|Usual traffic)$/;
    expect(app.getAllByRole('radio', { name })).toHaveLength(3);
  });

  test('starts the route that was chosen in the list, recording by default', async () => {
    const preview = await openPreview();
    await preview.app.pressControl(/via College Road/, 'radio');

    const trip = await startTrip(preview);

    expect(trip).toMatchObject({
      isRecording: true,
      route: { summary: expect.stringMatching(/^College Road/) },
    });
  });

  test('selects the route whose label is pressed on the map', async () => {
    const { app } = await openPreview();

    fireEvent.press(within(app.getByTestId('routeLabels')).getAllByText(/min$/)[2]);

    expect(await app.findByRole('radio', { name: /^Route 3/, checked: true })).toBeOnTheScreen();
  });

  test('starts without recording when Record track is off', async () => {
    const preview = await openPreview('Walk');
    await preview.app.pressControl('Record track', 'switch');

    expect(await startTrip(preview)).toMatchObject({ isRecording: false, route: { mode: 'walk' } });
  });

  test('applies Avoid tolls to this trip and to later ones', async () => {
    const { phone, app } = await openPreview();
    await app.pressControl('Route options');
    await app.pressControl('Avoid tolls', 'switch');
    await app.pressControl('Done');

    const trip = await startTrip({ phone, app });

    expect(trip.plan.avoidsTolls).toBe(true);
    expect(phone.session.settings.store.getState().avoidsTolls).toBe(true);
  });

  test('lists the stops of a transit ride on request', async () => {
    const { app } = await openPreview('Transit');

    await app.pressControl(/^2, Towards Hazel Street/);

    expect(await app.findByText('Station Avenue')).toBeOnTheScreen();
  });

  test('keeps the mode when the destination changes', async () => {
    const { app } = await openPreview('Cycle');

    await app.pressControl(/Change destination$/);
    await selectSearchResult(app, 'Aquarium');
    await findRouteOptions(app);

    expect(app.getByRole('radio', { name: 'Cycle' })).toBeChecked();
  });

  test('offline, explains the failure and disables Start', async () => {
    const { phone, app } = await openPreview();
    await phone.setOnline(false);

    await app.pressControl('Walk', 'radio');

    expect(await app.findByText(/^Can’t reach Flockway/)).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('sends a route card with the via points of the route', async () => {
    const users = await Promise.all([createUser('Theo'), createUser('Mara')]);
    const chatId = await createGroup(users, 'Coast weekend');
    const { app } = await openApp(users[0]);
    await openRoutePreview(app, DESTINATION);

    await app.pressControl('Send route');
    await app.pressControl(/^Coast weekend/);

    await waitFor(async () => {
      const card = (await readStoredMessages(chatId)).find(({ kind }) => kind === 'route');
      expect(card.body.plan.destination.name).toBe(DESTINATION);
      expect(card.body.plan.viaPoints).not.toEqual([]);
    });
  });
});

describe('Route preview with location denied', () => {
  async function openPreviewWithoutLocation() {
    const { phone, app } = await openApp();
    phone.gps.setPermission('denied');
    await phone.session.location.refreshPermission();
    await app.pressControl('Where to?');
    await selectSearchResult(app, DESTINATION);
    await app.findByRole('button', { name: 'Start' });
    return { phone, app };
  }

  test('centres the map on the place', async () => {
    const { lat, lon } = await findRegionPlace(DESTINATION);

    const { app } = await openPreviewWithoutLocation();

    await waitFor(() => expect(getCameraMove(app).center).toEqual({ lat, lon }));
  });

  test('plans routes when the user returns from allowing it in Settings', async () => {
    const { phone, app } = await openPreviewWithoutLocation();

    phone.setForeground(false);
    phone.gps.setPermission('granted');
    phone.setForeground(true);

    expect(await findRouteOptions(app)).toHaveLength(3);
  });
});
