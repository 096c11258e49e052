import { LocalTrackServices } from '@/dev/tracks/LocalTrackServices';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { createRecordedDraft, getCoordinateAt } from '@/tests/support/tracks';

async function createStoreWithTracks() {
  const fileStore = new FaultyFileStore();
  const { tracks } = new LocalTrackServices(fileStore);
  await tracks.createTrack('first', createRecordedDraft());
  await tracks.createTrack('second', createRecordedDraft());
  return { fileStore, tracks };
}

function setTitle(title) {
  return (content) => ({ ...content, title });
}

test('loading the list reads no point file', async () => {
  const { fileStore } = await createStoreWithTracks();
  const readText = jest.spyOn(fileStore, 'readText');

  await new LocalTrackServices(fileStore).waitUntilIdle();

  expect(readText.mock.calls.flat()).toEqual([
    'users/owner/tracks/first/track.json',
    'users/owner/tracks/second/track.json',
  ]);
});

test('tracks from a home on the corner of four cells share one hidden zone', async () => {
  const { tracks } = await createStoreWithTracks();
  const [zone] = (await tracks.readTrack('first')).hiddenZones;
  const home = offsetCoordinate(zone, 45, zone.cellSizeM / Math.SQRT2);

  for (const bearingDeg of [45, 135, 225, 315]) {
    const line = [offsetCoordinate(home, bearingDeg, 30), getCoordinateAt(2000)];
    await tracks.createTrack(`track-${bearingDeg}`, createRecordedDraft({}, line));
  }

  expect(tracks.listTracks().map(({ hiddenZones }) => hiddenZones[0])).toEqual(Array(6).fill(zone));
});

describe('a corrupt track file', () => {
  let services;

  beforeEach(async () => {
    const { fileStore } = await createStoreWithTracks();
    await fileStore.writeText('users/owner/tracks/first/track.json', '{"version":1,');
    services = new LocalTrackServices(fileStore);
    await services.waitUntilIdle();
  });

  test('is reported', () => {
    expect(services.reportedErrors).toHaveLength(1);
  });

  test('does not prevent the other tracks from loading', () => {
    expect(services.tracks.listTracks()).toMatchObject([{ id: 'second' }]);
  });
});

test('an edit that does not fit on the disk is rolled back', async () => {
  const { fileStore, tracks } = await createStoreWithTracks();
  fileStore.isDiskFull = true;

  await expect(tracks.editTrack('first', setTitle('Renamed'))).rejects.toThrow('common/STORAGE_FAILED');

  expect(await tracks.readTrack('first')).toMatchObject({ title: 'River loop' });
});

test('an edit past a limit is refused', async () => {
  const { tracks } = await createStoreWithTracks();

  await expect(tracks.editTrack('first', setTitle('t'.repeat(61)))).rejects.toThrow('common/INVALID_REQUEST');
});

test('a deleted track cannot be edited', async () => {
  const { tracks } = await createStoreWithTracks();
  await tracks.deleteTrack('first');

  await expect(tracks.editTrack('first', setTitle('Renamed'))).rejects.toThrow('common/NOT_FOUND');
});

test('a stopped store refuses to write', async () => {
  const { tracks } = await createStoreWithTracks();
  await tracks.stop();

  await expect(tracks.createTrack('third', createRecordedDraft())).rejects.toThrow('common/UNAUTHENTICATED');
});
