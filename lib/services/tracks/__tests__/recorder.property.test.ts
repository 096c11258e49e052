import fc from 'fast-check';

import { sampleLine } from '@/dev/simulated/sampleLine';
import { LocalTrackServices } from '@/dev/tracks/LocalTrackServices';
import { filterFixes } from '@/dev/tracks/replayTrack';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';
import { getCoordinateAt, TRACK_ORIGIN, TRACK_START_MS } from '@/tests/support/tracks';

const FIXES = sampleLine([TRACK_ORIGIN, getCoordinateAt(2000)], 12, TRACK_START_MS);

/** One launch of the app: whether the disk is full at each fix, and the write during which it is killed. */
const launchArbitrary = fc.record({
  diskStates: fc.array(fc.oneof({ weight: 3, arbitrary: fc.constant(false) }, fc.constant(true)), {
    maxLength: 30,
    size: 'max',
  }),
  killIndex: fc.nat(40),
});

/** Resumes the trip until the process is killed. Returns the times of the points that the recorder reported as written. */
async function runLaunch(files, fixes, { diskStates, killIndex }) {
  const fileStore = new FaultyFileStore(files);
  fileStore.scheduleKill(killIndex);
  const services = new LocalTrackServices(fileStore);
  services.startTrip('drive');

  let writtenFixCount = 0;
  for (const [index, isDiskFull] of diskStates.entries()) {
    fileStore.isDiskFull = isDiskFull;
    await services.deliverFixes([fixes[index]]);
    if (!services.recorder.store.getState().isStorageFailing) writtenFixCount = index + 1;
  }
  await services.waitUntilIdle();
  return filterFixes(fixes.slice(0, writtenFixCount), 'drive').map(({ timestampMs }) => timestampMs);
}

test('kills and a full disk lose, duplicate or reorder no written point', () =>
  fc.assert(
    fc.asyncProperty(fc.array(launchArbitrary, { minLength: 1, maxLength: 4 }), async (launches) => {
      const files = new Map();
      const writtenTimes = [];
      for (const [index, launch] of launches.entries()) {
        writtenTimes.push(...(await runLaunch(files, FIXES.slice(index * 40), launch)));
      }

      const services = new LocalTrackServices(new FaultyFileStore(files));
      await services.waitUntilIdle();

      const [recording] = services.recorder.store.getState().unsavedRecordings;
      const times = recording?.segments.flat().map(({ timestampMs }) => timestampMs) ?? [];
      expect(writtenTimes.filter((time) => !times.includes(time))).toEqual([]);
      expect(times).toEqual([...new Set(times)].sort());
    }),
    PROPERTY_OPTIONS,
  ));
