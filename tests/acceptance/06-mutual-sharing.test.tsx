import { decodePolyline } from '@/domain/geo/polyline';
import { getMapFeatures } from '@/tests/support/map';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { shareLocation, startFriendPhones } from '@/tests/support/sharing';

it('shows the route line and ETA of a friend who is navigating', async () => {
  const { theo, mara, theoPhone, maraPhone } = await startFriendPhones();
  await Promise.all([shareLocation(theoPhone, mara), shareLocation(maraPhone, theo)]);
  const [theoApp, maraApp] = renderApps(theoPhone, maraPhone);

  await openRoutePreview(theoApp, 'Alder Lighthouse');
  await theoApp.pressControl('Start');

  expect(await maraApp.findByText(/^ETA \d+:\d\d.* · Alder Lighthouse$/)).toBeOnTheScreen();
  const line = decodePolyline(theoPhone.session.guidance.store.getState().trip.route.polyline);
  const { coordinates } = getMapFeatures(maraApp, 'trackLine')[0].geometry;
  expect(coordinates.at(0)).toEqual([line.at(0).lon, line.at(0).lat]);
  expect(coordinates.at(-1)).toEqual([line.at(-1).lon, line.at(-1).lat]);
});
