import { fireEvent, waitFor, within } from '@testing-library/react-native';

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

it('draws the route of the user’s trip', async () => {
  const { phone, app } = await openMap();

  await startDriveTo(phone, 'Alder Lighthouse');

  await waitFor(() => expect(getMapFeatures(app, 'routeLine')).toHaveLength(1));
});

it('stops following the user after a gesture, until Recentre', async () => {
  const { phone, app, place } = await openMap();
  const move = getCameraMove(app);

  await startMapGesture(app);
  await phone.gps.emitFix({ lat: place.lat, lon: place.lon });
  await waitFor(() =>
    expect(getMapFeatures(app, 'userPuck')[0].geometry.coordinates).toEqual([place.lon, place.lat]),
  );
  expect(getCameraMove(app)).toBe(move);

  await app.pressControl('Recentre');
  await waitForCameraAt(app, place);
});

it('names a long-pressed spot and routes to it in the chosen mode', async () => {
  const { app, place } = await openMap();
  await app.pressControl('Cycle', 'radio');

  await longPressMap(app, place);
  await app.findByText('Alder Lighthouse');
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
  maraPhone.gps.setPosition(await findRegionPlace('Alder Lighthouse'));
  await shareLocation(maraPhone, theo);
  const [app] = renderApps(theoPhone);

  fireEvent.press(await within(await app.findByTestId('peopleMarkers')).findByText('Mara'));
  await app.pressControl('Navigate to Mara');

  await findRouteOptions(app);
  expect(app.getByText('Mara’s location')).toBeOnTheScreen();
});
