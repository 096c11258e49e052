import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MapPanel } from '@/components/map/MapPanel';
import { createCoordinate } from '@/tests/support/guidance';
import { getCameraMove, startMapGesture } from '@/tests/support/map';
import { startNavigatingPhone } from '@/tests/support/navigatingPhone';
import { renderApps } from '@/tests/support/renderApps';

async function openGuidance() {
  const phone = await startNavigatingPhone();
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  await app.findByRole('button', { name: 'End navigation' });
  return { phone, app };
}

test('the banner shows the next turn with its distance', async () => {
  const { phone, app } = await openGuidance();

  await phone.movement.skipAhead(880);

  expect(await app.findByLabelText('In 120 m: Turn left onto Harbour Road.')).toBeOnTheScreen();
});

test('the banner shows the lanes of the next turn', async () => {
  const { phone, app } = await openGuidance();

  await phone.movement.skipAhead(880);

  expect(await app.findByLabelText('Use lane 1 of 2, counting from the left')).toBeOnTheScreen();
});

test('a fix does not re-render the screen', async () => {
  const { phone, app } = await openGuidance();
  const getPanelProps = () => app.UNSAFE_getAllByType(MapPanel).at(-1).props;
  const panelProps = getPanelProps();

  await phone.movement.skipAhead(100);
  await app.findByLabelText(/^In 900 m/);

  expect(getPanelProps() === panelProps).toBe(true);
});

test('a fix does not resend the route’s geometry to the map', async () => {
  const { phone, app } = await openGuidance();
  const geometry = app.getByTestId('routeLine').props.data;

  await phone.movement.skipAhead(100);
  await app.findByLabelText(/^In 900 m/);

  expect(app.getByTestId('routeLine').props.data).toBe(geometry);
});

test('after a pinch, the camera does not follow until Recentre is pressed', async () => {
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

test('the camera zooms out while off the route', async () => {
  const { phone, app } = await openGuidance();
  await phone.setOnline(false);
  const onRouteZoom = await waitFor(() => getCameraMove(app).zoom);

  await phone.gps.travelAlong([createCoordinate(0), createCoordinate(0, -200)], 10);

  await waitFor(() => expect(getCameraMove(app).zoom).toBeLessThan(onRouteZoom));
});

test('an inaccurate fix shows Weak GPS', async () => {
  const { phone, app } = await openGuidance();

  await phone.gps.emitFix({ ...createCoordinate(0, 300), accuracyM: 500 });

  expect(await app.findByText('Weak GPS')).toBeOnTheScreen();
});

test('going offline is announced to the screen reader', async () => {
  const { phone } = await openGuidance();

  await phone.setOnline(false);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Offline · no rerouting or traffic',
    ),
  );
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
