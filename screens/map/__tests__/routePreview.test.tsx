import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, waitFor, within } from '@testing-library/react-native';

import { RouteLine } from '@/components/map/RouteLine';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { MINUTE_MS } from '@/domain/time';
import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { getCameraMove, startMapGesture } from '@/tests/support/map';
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

async function openPreview(modeLabel = undefined) {
  const { phone, app } = await openApp();
  await openRoutePreview(app, DESTINATION, modeLabel);
  return { phone, app };
}

describe('Route preview', () => {
  async function startTrip({ phone, app }) {
    await app.pressControl('Start');
    return waitUntil(() => phone.session.guidance.store.getState().trip ?? false);
  }

  test('lists three routes with time, distance and traffic delay', async () => {
    const { app } = await openPreview();

    const name = /^Route \d, \d+ min, \d\.\d km · via .+, (\+\d+ min traffic|No delay|Usual traffic)$/;
    expect(app.getAllByRole('radio', { name })).toHaveLength(3);
  });

  test('starts the route that was chosen in the list', async () => {
    const preview = await openPreview();
    await preview.app.pressControl(/via College Road/, 'radio');

    const trip = await startTrip(preview);

    expect(trip.route.summary).toMatch(/^College Road/);
  });

  test('records the track by default', async () => {
    const trip = await startTrip(await openPreview());

    expect(trip.isRecording).toBe(true);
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

  test('applies Avoid tolls to the trip', async () => {
    const { phone, app } = await openPreview();
    await app.pressControl('Route options');
    await app.pressControl('Avoid tolls', 'switch');
    await app.pressControl('Done');

    const trip = await startTrip({ phone, app });

    expect(trip.plan.avoidsTolls).toBe(true);
  });

  test('saves Avoid tolls for later trips', async () => {
    const { phone, app } = await openPreview();
    await app.pressControl('Route options');

    await app.pressControl('Avoid tolls', 'switch');

    await waitUntil(() => expect(phone.session.settings.store.getState().avoidsTolls).toBe(true));
  });

  test('lists the stops of a transit ride on request', async () => {
    const { app } = await openPreview('Transit');

    await app.pressControl(/^2, Towards Hazel Street/);

    expect(await app.findByText('Station Avenue')).toBeOnTheScreen();
  });

  test('retains the mode when the destination changes', async () => {
    const { app } = await openPreview('Cycle');

    await app.pressControl(/Change destination$/);
    await selectSearchResult(app, 'Aquarium');
    await findRouteOptions(app);

    expect(app.getByRole('radio', { name: 'Cycle' })).toBeChecked();
  });

  test('offers no route to start when the request fails', async () => {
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

describe('an open transit preview', () => {
  beforeEach(() => jest.spyOn(timeoutManager, 'setInterval'));
  afterEach(() => timeoutManager.setInterval.mockRestore());

  function fireMinuteTimer() {
    const [callback] = timeoutManager.setInterval.mock.calls.findLast(([, delayMs]) => delayMs === MINUTE_MS);
    callback();
  }

  /** Refreshes the routes for a user who has moved 100 m, and waits until the map draws them. */
  async function refreshRoutes({ phone, app }) {
    const getRouteIds = () => app.UNSAFE_getAllByType(RouteLine).map(({ props }) => props.route.id);
    const previousRouteIds = getRouteIds();
    await phone.gps.setPosition(offsetCoordinate(await phone.gps.getPosition(), 180, 100));
    fireMinuteTimer();
    await waitFor(() => expect(getRouteIds()).not.toEqual(previousRouteIds));
  }

  test('is refreshed every minute, with the selected line still selected', async () => {
    const preview = await openPreview('Transit');
    await preview.app.pressControl(/^Route 2/, 'radio');
    await preview.app.findByRole('radio', { name: /^Route 2/, checked: true });
    const direction = preview.app.getByText(/^Towards/).props.children;

    await refreshRoutes(preview);

    expect(preview.app.getByText(direction)).toBeOnTheScreen();
  });

  test('does not move a panned map during a refresh', async () => {
    const preview = await openPreview('Transit');
    await startMapGesture(preview.app);
    const cameraMove = getCameraMove(preview.app);

    await refreshRoutes(preview);

    expect(getCameraMove(preview.app)).toBe(cameraMove);
  });

  test('warns that its times may be out of date when a refresh fails', async () => {
    const { phone, app } = await openPreview('Transit');
    await phone.setOnline(false);

    fireMinuteTimer();

    expect(await app.findByText('These times may be out of date.')).toBeOnTheScreen();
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
