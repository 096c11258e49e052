import { waitUntil } from '@/dev/simulated/waitUntil';
import { DAY_MS } from '@/domain/time';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { startGuidanceSession, startTurnTrip } from '@/tests/support/guidanceSession';

jest.mock('@/lib/api/routing', () => ({ planRoutes: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function restartGuidance({ guidance, fileStore }) {
  await guidance.stop();
  return (await startGuidanceSession(fileStore)).guidance;
}

test('nothing is spoken while the voice is off', async () => {
  const { settings, audioOutput, driveThrough } = await startTurnTrip();
  await settings.updateSettings({ isVoiceEnabled: false });

  await driveThrough([990, 0]);

  expect(audioOutput.spokenTexts).toEqual(['Drive east.']);
});

test('ending the trip releases the GPS', async () => {
  const { guidance, gps } = await startTurnTrip();

  guidance.endTrip();

  await waitUntil(() => expect(gps.store.getState().level).toBeNull());
});

test.each([
  ['ends on a locked phone', false, null, false],
  ['continues in the foreground', true, null, true],
  ['continues with a chat attached', false, 'chat', true],
])('5 min after arrival, the trip %s', async (_description, isForeground, chatId, expectsTrip) => {
  const { guidance, gps, deviceStatus, driveThrough } = await startTurnTrip({ mode: 'cycle' });
  guidance.attachChat(chatId);
  deviceStatus.setState({ isForeground });

  await driveThrough([1000, 0], [1000, 1000]);
  await gps.remainStationary(300);

  expect(guidance.store.getState().trip !== null).toBe(expectsTrip);
});

test('guidance continues on a full disk', async () => {
  const fileStore = new FaultyFileStore();
  fileStore.isDiskFull = true;
  const { audioOutput, driveThrough } = await startTurnTrip({}, fileStore);

  await driveThrough([990, 0]);

  expect(audioOutput.spokenTexts).toContain('Turn left.');
});

describe('after a kill', () => {
  test('the trip is offered, and does not start by itself', async () => {
    const session = await startTurnTrip();
    session.guidance.attachChat('chat');
    const { trip } = session.guidance.store.getState();

    const guidance = await restartGuidance(session);

    expect(guidance.store.getState()).toMatchObject({ trip: null, interruptedTrip: { trip } });
  });

  test('the trip resumes within 200 m of its progress', async () => {
    const session = await startTurnTrip();
    await session.driveThrough([900, 0]);
    const guidance = await restartGuidance(session);

    guidance.resumeTrip();

    expect(guidance.store.getState().progress.progressM).toBeGreaterThan(700);
  });

  test.each([
    ['was ended', ({ guidance }) => guidance.endTrip()],
    ['had arrived', ({ driveThrough }) => driveThrough([1000, 0], [1000, 1000])],
    ['was active at sign-out', ({ guidance }) => guidance.prepareSignOut()],
    ['is a day old', () => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + DAY_MS)],
  ])('a trip that %s is not offered', async (_description, finishTrip) => {
    const session = await startTurnTrip({ mode: 'cycle' });
    await finishTrip(session);

    const guidance = await restartGuidance(session);

    expect(guidance.store.getState().interruptedTrip).toBeNull();
  });
});
