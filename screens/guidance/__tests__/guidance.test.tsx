import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MapPanel } from '@/components/map/MapPanel';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createCoordinate, createTurnRoute } from '@/tests/support/guidance';
import { getCameraMove, startMapGesture } from '@/tests/support/map';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { createRoutePlan } from '@/tests/support/routes';
import { createUser } from '@/tests/support/users';

async function startTrip({ isRecording = false } = {}) {
  const phone = await startPhone(await createUser('Theo'));
  const route = createTurnRoute();
  await phone.gps.setPosition(route.origin);
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording });
  return phone;
}

async function openGuidance() {
  const phone = await startTrip();
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  await app.findByRole('button', { name: 'End navigation' });
  return { phone, app };
}

async function openPreview(permissionPreset = 'granted') {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  await openRoutePreview(app, 'Alder Lighthouse');
  phone.gps.setPermission(permissionPreset);
  return { phone, app };
}

test('the banner shows the distance, the turn and its lanes', async () => {
  const { phone, app } = await openGuidance();

  await phone.movement.skipAhead(880);

  expect(await app.findByLabelText('In 120 m: Turn left onto Harbour Road.')).toBeOnTheScreen();
  expect(app.getByLabelText('Use lane 1 of 2, counting from the left')).toBeOnTheScreen();
});

test('a fix neither re-renders the screen nor resends the route’s geometry', async () => {
  const { phone, app } = await openGuidance();
  const getPanelProps = () => app.UNSAFE_getAllByType(MapPanel).at(-1).props;
  const panelProps = getPanelProps();
  const geometry = app.getByTestId('routeLine').props.data;

  await phone.movement.skipAhead(100);
  await app.findByLabelText(/^In 900 m/);

  expect(getPanelProps() === panelProps).toBe(true);
  expect(app.getByTestId('routeLine').props.data).toBe(geometry);
});

test('after a pinch, the camera stays where it is until Recentre is pressed', async () => {
  const { phone, app } = await openGuidance();
  await startMapGesture(app);
  await app.findByRole('button', { name: 'Recentre' });
  const cameraMove = getCameraMove(app);

  await phone.movement.skipAhead(100);
  await app.findByLabelText(/^In 900 m/);
  expect(getCameraMove(app)).toBe(cameraMove);
  await app.pressControl('Recentre');

  await waitFor(() => expect(getCameraMove(app).center.lon).toBeCloseTo(createCoordinate(100).lon, 5));
});

test('an inaccurate fix shows Weak GPS', async () => {
  const { phone, app } = await openGuidance();

  await phone.gps.emitFix({ ...createCoordinate(0, 300), accuracyM: 500 });

  expect(await app.findByText('Weak GPS')).toBeOnTheScreen();
});

test('while muted, turns are announced to the screen reader', async () => {
  const { phone, app } = await openGuidance();
  await app.pressControl('Mute voice');
  await app.findByRole('button', { name: 'Unmute voice' });

  await phone.movement.skipAhead(950);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Turn left.');
});

test('the battery notice is shown until it is acknowledged', async () => {
  const { phone, app } = await openGuidance();

  await app.pressControl('Got it');

  await waitFor(() => expect(app.queryByText(/battery/) === null).toBe(true));
  expect(phone.session.settings.store.getState().hasSeenBatteryNotice).toBe(true);
});

test('guidance continues behind the return bar', async () => {
  const { phone, app } = await openGuidance();
  await app.pressControl(/^Trip options/);
  await app.pressControl(/^Minimise/);

  await phone.movement.skipAhead(880);

  expect(await app.findByText('120 m · Harbour Road')).toBeOnTheScreen();
});

describe('after a kill', () => {
  async function restartDuringTrip({ isOnline = true, isRecording = false } = {}) {
    const killedPhone = await startTrip({ isRecording });
    await waitUntil(() => killedPhone.session.ownProfile.store.getState().profile !== null);
    await waitUntil(() => killedPhone.gps.store.getState().level === 'navigation');
    await killedPhone.movement.skipAhead(250);
    const phone = await restartPhone(killedPhone, { isOnline });
    const [app] = renderApps(phone);
    return { phone, app };
  }

  test('the trip resumes offline and says that it is offline', async () => {
    const { app } = await restartDuringTrip({ isOnline: false });

    await app.pressControl('Resume');

    expect(await app.findByText('Offline · no rerouting or traffic')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'End navigation' })).toBeOnTheScreen();
  });

  test('Undo resumes the trip that the user declined', async () => {
    const { app } = await restartDuringTrip();
    await app.pressControl('End trip');

    await app.pressControl('Undo');

    expect(await app.findByRole('button', { name: 'End navigation' })).toBeOnTheScreen();
  });

  test('Undo closes Track save, because the recording continues', async () => {
    const { app } = await restartDuringTrip({ isRecording: true });
    await app.pressControl('End trip');
    await app.findByRole('button', { name: /^Save/ });

    await app.pressControl('Undo');
    await app.pressControl(/^Trip options/);
    await app.pressControl(/^Minimise/);

    expect(await app.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test('Undo after saving the track records the rest under another id', async () => {
    const { phone, app } = await restartDuringTrip({ isRecording: true });
    const { guidance, recorder } = phone.session;
    const recording = await waitUntil(() => recorder.store.getState().unsavedRecordings[0] ?? false);
    await recorder.saveRecording(recording, { title: 'First part', places: [] });
    await app.pressControl('End trip');

    await app.pressControl('Undo');

    const trip = await waitUntil(() => guidance.store.getState().trip ?? false);
    expect(trip.id).not.toBe(recording.id);
  });

  test('the trip is offered again after the user allows location in Settings', async () => {
    const { phone, app } = await restartDuringTrip();
    phone.gps.setPermission('denied');
    await app.pressControl('Resume');
    await app.pressControl('Not now');
    phone.gps.setPermission('granted');

    await app.pressControl('Resume');

    expect(await app.findByRole('button', { name: 'End navigation' })).toBeOnTheScreen();
  });
});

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
