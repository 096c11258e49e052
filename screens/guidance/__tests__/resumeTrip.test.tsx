import { waitUntil } from '@/dev/simulated/waitUntil';
import { startNavigatingPhone } from '@/tests/support/navigatingPhone';
import { restartPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';

async function restartDuringTrip({ isOnline = true, isRecording = false } = {}) {
  const killedPhone = await startNavigatingPhone({ isRecording });
  await waitUntil(() => killedPhone.session.ownProfile.store.getState().profile !== null);
  await waitUntil(() => killedPhone.gps.store.getState().level === 'navigation');
  await killedPhone.movement.skipAhead(250);
  const phone = await restartPhone(killedPhone, { isOnline });
  const [app] = renderApps(phone);
  return { phone, app };
}

test('the trip resumes offline', async () => {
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
