import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { replayImport } from '@/dev/tracks/replayTrack';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;
const testWithCorpus = CORPUS_DIRECTORY ? test : test.skip;

testWithCorpus('every GPX recording imports all of its points, within 1% of its known length', async () => {
  const directory = join(CORPUS_DIRECTORY, 'gpx');
  const recordings = Object.entries(
    JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8')),
  ).filter(([, expected]) => expected.trackPointCount > 0);
  expect.hasAssertions();

  for (const [fileName, expected] of recordings) {
    const { pointCount, distanceM } = await replayImport(join(directory, fileName));
    const isWithinTolerance = Math.abs(distanceM / expected.distanceM - 1) <= 0.01;
    expect([fileName, pointCount, isWithinTolerance]).toEqual([fileName, expected.trackPointCount, true]);
  }
});
