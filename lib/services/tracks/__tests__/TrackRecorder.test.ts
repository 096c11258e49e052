import { readFileSync } from 'node:fs';

import { sampleLine } from '@/dev/simulated/sampleLine';
import { LocalTrackServices } from '@/dev/tracks/LocalTrackServices';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { getCoordinateAt, TRACK_ORIGIN, TRACK_START_MS } from '@/tests/support/tracks';

const WALK = sampleLine([TRACK_ORIGIN, getCoordinateAt(300)], 1.5, TRACK_START_MS);
const TRACK_FIELDS = { title: 'Morning walk', places: [] };

function startWalk(backgroundPermission = 'granted') {
  const fileStore = new FaultyFileStore();
  const services = new LocalTrackServices(fileStore, backgroundPermission);
  services.startTrip('walk');
  return { fileStore, services };
}

function relaunchApp({ files }) {
  return new LocalTrackServices(new FaultyFileStore(files));
}

async function getRecording(services) {
  await services.waitUntilIdle();
  return services.recorder.store.getState().unsavedRecordings[0];
}

async function finishWalk(services, fixes = WALK) {
  await services.deliverFixes(fixes);
  services.endTrip();
  return getRecording(services);
}

async function walkMiddleThirdInBackground(services) {
  await services.deliverFixes(WALK.slice(0, 66));
  services.deviceStatus.setState({ isForeground: false });
  await services.deliverFixes(WALK.slice(66, 133));
  services.deviceStatus.setState({ isForeground: true });
  return finishWalk(services, WALK.slice(133));
}

test('ending a trip offers its recording', async () => {
  const recording = await finishWalk(startWalk().services);

  expect(recording).toMatchObject({ distanceM: expect.closeTo(300, 0), durationS: 200, isRecovered: false });
});

test('a trip with Record track off writes nothing', async () => {
  const fileStore = new FaultyFileStore();
  const services = new LocalTrackServices(fileStore);
  services.startTrip('walk', false);

  await finishWalk(services);

  expect([...fileStore.files.keys()]).toEqual([]);
});

test('a trip without two points offers nothing', async () => {
  expect(await finishWalk(startWalk().services, WALK.slice(0, 3))).toBeUndefined();
});

test('a recording that spans several files retains every point', async () => {
  const fixes = sampleLine([TRACK_ORIGIN, getCoordinateAt(150_000)], 12, TRACK_START_MS).slice(0, 12_000);

  const recording = await finishWalk(startWalk().services, fixes);

  expect(recording.segments.flat()).toHaveLength(12_000);
});

test('after a kill in the middle of a write, the next launch offers all but the last 5 s', async () => {
  const { fileStore, services } = startWalk();
  await services.deliverFixes(WALK.slice(0, 100));
  fileStore.scheduleKill(0);
  await services.deliverFixes([WALK[100]]);

  expect(await getRecording(relaunchApp(fileStore))).toMatchObject({ durationS: 95, isRecovered: true });
});

test('after a kill on Track save, the next launch offers the whole recording', async () => {
  const { fileStore, services } = startWalk();
  const { polyline } = await finishWalk(services);

  expect(await getRecording(relaunchApp(fileStore))).toMatchObject({ polyline, durationS: 200 });
});

test('a trip that is resumed after a kill continues its recording', async () => {
  const { fileStore, services } = startWalk();
  await services.deliverFixes(WALK.slice(0, 100));
  const relaunched = relaunchApp(fileStore);
  await relaunched.waitUntilIdle();

  relaunched.startTrip('walk');
  await finishWalk(relaunched, WALK.slice(120));

  expect(relaunched.recorder.store.getState().unsavedRecordings).toMatchObject([{ durationS: 200 }]);
});

test('a recording is not offered again if the kill came after its track was stored', async () => {
  const { fileStore, services } = startWalk();
  const recording = await finishWalk(services);
  jest.spyOn(fileStore, 'deleteDirectory').mockRejectedValue(new Error('The process was killed'));
  await expect(services.recorder.saveRecording(recording, TRACK_FIELDS)).rejects.toThrow();

  expect(await getRecording(relaunchApp(fileStore))).toBeUndefined();
});

test('a save that fails on a full disk retains the recording', async () => {
  const { fileStore, services } = startWalk();
  const recording = await finishWalk(services);
  fileStore.isDiskFull = true;

  await expect(services.recorder.saveRecording(recording, TRACK_FIELDS)).rejects.toThrow(
    'common/STORAGE_FAILED',
  );

  expect(await getRecording(services)).toBe(recording);
});

test('points that do not fit on the disk are still offered when the trip ends', async () => {
  const { fileStore, services } = startWalk();
  fileStore.isDiskFull = true;

  expect(await finishWalk(services)).toMatchObject({ durationS: 200 });
});

test('discarding a recording deletes its files', async () => {
  const { fileStore, services } = startWalk();

  await services.recorder.discardRecording(await finishWalk(services));

  expect([...fileStore.files.keys()]).toEqual([]);
});

test('recording continues in the background', async () => {
  const recording = await walkMiddleThirdInBackground(startWalk().services);

  expect(recording.distanceM).toBeCloseTo(300, 0);
});

test('without background permission, the time in the background adds no distance', async () => {
  const recording = await walkMiddleThirdInBackground(startWalk('denied').services);

  expect(recording.distanceM).toBeCloseTo(195, 0);
});

test('version 1 of a recording loads without data loss', async () => {
  const readSample = (name) => readFileSync(`tests/fixtures/storage/v1/${name}`, 'utf8');
  const files = new Map([
    ['users/owner/recordings/recording-1/recording.json', readSample('recording.json')],
    ['users/owner/recordings/recording-1/points-0.jsonl', readSample('recordingPoints.jsonl')],
  ]);

  const { segments } = await getRecording(relaunchApp({ files }));

  expect(segments).toMatchObject([[{ lon: 9.5 }, { lon: 9.5001 }], [{ lon: 9.501 }]]);
});
