import { waitForPendingWrites } from 'firebase/firestore';

import { sampleLine } from '@/dev/simulated/sampleLine';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDistanceM } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';
import { RecordingLog } from '@/lib/services/tracks/RecordingLog';
import { createFriendship } from '@/tests/support/friends';
import { createCoordinate, createTurnRoute } from '@/tests/support/guidance';
import { startPhone } from '@/tests/support/phones';
import { createRoutePlan } from '@/tests/support/routes';
import { adminContext, createUser } from '@/tests/support/users';

/** A locked phone without a UI that navigates, records and shares, and 30 s of fixes that end at a prompt. */
async function startBackgroundTrip() {
  const [user, friend] = await Promise.all([createUser('Theo'), createUser('Mara')]);
  await createFriendship(user, friend);
  const phone = await startPhone(user);
  const route = createTurnRoute();
  const fetchPosition = async () =>
    (await adminContext.firestore.doc(`livePositions/${user.id}`).get()).data();

  await phone.gps.setPosition(route.origin);
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording: true });
  await phone.session.sharing.startSharing([friend.id], 'oneHour');
  await waitUntil(async () => (await fetchPosition()) !== undefined);
  await waitForPendingWrites(phone.services.backend.firestore);
  phone.setForeground(false);
  return {
    phone,
    fetchPosition,
    fixes: sampleLine([route.origin, createCoordinate(605)], 20.2, Date.now() + SECOND_MS),
  };
}

test('a task run resolves after its point is saved', async () => {
  const { phone, fixes } = await startBackgroundTrip();

  for (const fix of fixes) await phone.gps.emitFix(fix);

  const [log] = await RecordingLog.listLogs(phone.runtime.store.getState().session.context);
  expect((await log.readSegments()).flat().at(-1).timestampMs).toBe(fixes.at(-1).timestampMs);
});

test('a task run resolves after its position is sent', async () => {
  const { phone, fixes, fetchPosition } = await startBackgroundTrip();

  for (const fix of fixes) await phone.gps.emitFix(fix);

  // Every third fix is sent.
  expect(getDistanceM(await fetchPosition(), fixes.at(-1))).toBeLessThan(45);
});

test('a task run resolves after its prompt has started', async () => {
  const { phone, fixes } = await startBackgroundTrip();
  const playSound = phone.audioOutput.playSound.bind(phone.audioOutput);
  phone.audioOutput.playSound = (...parameters) =>
    new Promise(setImmediate).then(() => playSound(...parameters));

  for (const fix of fixes) await phone.gps.emitFix(fix);

  expect(phone.audioOutput.spokenTexts.at(-1)).toBe('In 400 metres, turn left.');
});
