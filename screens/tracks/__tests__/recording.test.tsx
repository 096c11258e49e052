import { StackActions } from '@react-navigation/native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { createRoute, createRoutePlan } from '@/tests/support/routes';
import { getCoordinateAt, TRACK_ORIGIN } from '@/tests/support/tracks';
import { openTracksTab } from '@/tests/support/trackScreens';
import { createUser } from '@/tests/support/users';

async function recordDrive(phone, distanceM) {
  await phone.gps.setPosition(TRACK_ORIGIN);
  const route = createRoute({ line: [TRACK_ORIGIN, getCoordinateAt(5000)] });
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(), isRecording: true });
  await waitUntil(() => phone.gps.store.getState().level === 'navigation');
  await phone.gps.travelAlong([TRACK_ORIGIN, getCoordinateAt(distanceM)], 12);
}

describe('Track save', () => {
  test('asks before saving a short recording', async () => {
    const { phone, app } = await openTracksTab();
    await recordDrive(phone, 60);
    phone.session.guidance.endTrip();

    await app.pressControl('Save track');
    await app.pressControl('Save anyway');

    expect(await app.findByText(/^60 m · 2 places/)).toBeOnTheScreen();
  });

  test('closes without a track when the recording is discarded', async () => {
    const { phone, app } = await openTracksTab();
    await recordDrive(phone, 60);
    phone.session.guidance.endTrip();

    await app.pressControl('Discard');
    await app.pressControl('Discard recording');

    expect(await app.findByText('No tracks yet')).toBeOnTheScreen();
  });

  test('shows an empty state if the recording is removed before the screen mounts', async () => {
    const { phone, app } = await openTracksTab();
    await recordDrive(phone, 60);
    const { store } = phone.session.recorder;
    jest.spyOn(StackActions, 'push').mockImplementationOnce((name) => {
      store.setState({ unsavedRecordings: [] });
      return StackActions.push(name);
    });

    phone.session.guidance.endTrip();

    expect(await app.findByText('Nothing to save')).toBeOnTheScreen();
  });

  test('offers the recording of a trip that the user does not resume after a kill', async () => {
    const phone = await startPhone(await createUser('Theo'));
    await recordDrive(phone, 1200);
    const [app] = renderApps(await restartPhone(phone));

    await app.pressControl('End trip');

    expect(await app.findByLabelText('Distance, 1.2 km')).toBeOnTheScreen();
  });
});

test('the user is warned that recording stopped in the background', async () => {
  const { phone, app } = await openTracksTab();
  phone.gps.setPermission('foregroundOnly');
  await phone.session.location.refreshPermission();
  await recordDrive(phone, 60);

  phone.setForeground(false);
  phone.setForeground(true);

  expect(await app.findByText(/^Recording stopped while Flockway was in the background/)).toBeOnTheScreen();
});
