import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getDistanceM } from '@/domain/geo/spherical';
import { getCameraMove, getMapFeatures, longPressMap, startMapGesture } from '@/tests/support/map';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { findRegionPlace, findRouteOptions } from '@/tests/support/routePlanning';
import { shareLocation, startDriveTo, startFriendPhones } from '@/tests/support/sharing';
import { createUser } from '@/tests/support/users';

async function openMap() {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  await app.findByTestId('mapCamera');
  return { phone, app, place: await findRegionPlace('Alder Lighthouse') };
}

function waitForCameraAt(app, coordinate) {
  return waitFor(() => expect(getDistanceM(getCameraMove(app).center, coordinate)).toBeLessThan(1));
}

afterEach(() => jest.restoreAllMocks());

it('draws the route of the user’s trip', async () => {
  const { phone, app } = await openMap();

  await startDriveTo(phone, 'Alder Lighthouse');

  await waitFor(() => expect(getMapFeatures(app, 'routeLine')).toHaveLength(1));
});

describe('when the user moves after a gesture', () => {
  async function moveAfterGesture() {
    const { phone, app, place } = await openMap();
    await startMapGesture(app);
    const initialMove = getCameraMove(app);
    await phone.gps.setPosition(place);
    await waitFor(() =>
      expect(getMapFeatures(app, 'userPuck')[0].geometry.coordinates).toEqual([place.lon, place.lat]),
    );
    return { app, place, initialMove };
  }

  it('does not move the camera', async () => {
    const { app, initialMove } = await moveAfterGesture();

    expect(getCameraMove(app)).toBe(initialMove);
  });

  it('centres on the user on Recentre', async () => {
    const { app, place } = await moveAfterGesture();

    await app.pressControl('Recentre');

    await waitForCameraAt(app, place);
  });
});

it('moves the camera without an animation in the background', async () => {
  const { phone, app, place } = await openMap();
  phone.session.location.addConsumer({ level: 'sharing' });
  await waitFor(() => expect(phone.gps.store.getState().level).toBe('sharing'));
  phone.setForeground(false);

  await phone.gps.setPosition(place);

  await waitForCameraAt(app, place);
  expect(getCameraMove(app).durationMs).toBe(0);
});

it('names a long-pressed coordinate', async () => {
  const { app, place } = await openMap();

  await longPressMap(app, place);

  expect(await app.findByText('Alder Lighthouse')).toBeOnTheScreen();
});

it('pans to a long-pressed coordinate without zooming', async () => {
  const { app, place } = await openMap();

  await longPressMap(app, place);

  await waitForCameraAt(app, place);
  expect(getCameraMove(app).zoom).toBeUndefined();
});

it('clears the selection on Android’s back button', async () => {
  const { app, place } = await openMap();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await longPressMap(app, place);
  await app.findByText('Route here');

  const [, handleBack] = addEventListener.mock.lastCall;
  handleBack();

  await waitFor(() => expect(getMapFeatures(app, 'placeMarkers')).toEqual([]));
});

it('routes to a long-pressed coordinate in the selected mode', async () => {
  const { app, place } = await openMap();
  await app.pressControl('Cycle', 'radio');
  await longPressMap(app, place);

  await app.pressControl('Route here');

  await findRouteOptions(app);
  expect(app.getByRole('radio', { name: 'Cycle' })).toBeChecked();
});

it('centres on the last searched place while location is denied', async () => {
  const { phone, app, place } = await openMap();
  await phone.session.recentPlaces.addPlace({ ...place, id: 'lighthouse', subtitle: '', category: 'other' });

  phone.gps.setPermission('denied');
  await phone.session.location.refreshPermission();

  await waitForCameraAt(app, place);
  expect(app.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('changes the map style', async () => {
  const { app } = await openMap();

  await app.pressControl('Map style');
  await app.pressControl(/^Satellite/, 'radio');

  await waitFor(() => expect(app.getByTestId('map').props.mapStyle).toBe('satellite'));
});

it('routes to a friend from their marker', async () => {
  const { theo, theoPhone, maraPhone } = await startFriendPhones();
  await maraPhone.gps.setPosition(await findRegionPlace('Alder Lighthouse'));
  await shareLocation(maraPhone, theo);
  const [app] = renderApps(theoPhone);

  fireEvent.press(await within(await app.findByTestId('peopleMarkers')).findByText('Mara'));
  await app.pressControl('Navigate to Mara');

  await findRouteOptions(app);
  expect(app.getByText('Mara’s location')).toBeOnTheScreen();
});
