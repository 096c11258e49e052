import { offsetCoordinate } from '@/domain/geo/spherical';

import { updateMotion } from '../motion';

const ORIGIN = { lat: 48, lon: 11 };

/** Returns the motion after each of `samples`, which are `[offsetM, speedMps]` at one-second intervals. */
function replayMotion(samples, { arrivalIndex = Infinity } = {}) {
  let motion = null;
  return samples.map(([offsetM, speedMps], index) => {
    const fix = {
      ...offsetCoordinate(ORIGIN, 90, offsetM),
      timestampMs: index * 1000,
      accuracyM: 5,
      speedMps,
    };
    motion = updateMotion(motion, fix, index >= arrivalIndex);
    return motion;
  });
}

function createSamples(count, createSample) {
  return Array.from({ length: count }, (_, index) => createSample(index));
}

const DRIVE_TO_200_M = createSamples(10, (index) => [index * 20, 20]);

test('a phone at rest starts as stopped', () => {
  expect(replayMotion([[0, 0]])[0].status).toBe('stopped');
});

test('a pause of 10 s is still moving', () => {
  const motions = replayMotion([...DRIVE_TO_200_M, ...createSamples(10, () => [200, 0])]);

  expect(motions.at(-1).status).toBe('moving');
});

test('a stop counts from the moment that the phone came to rest', () => {
  const motions = replayMotion([...DRIVE_TO_200_M, ...createSamples(30, () => [200, 0])]);

  expect(motions.at(-1)).toMatchObject({ status: 'stopped', sinceMs: 10_000 });
});

test('drift and spikes of speed do not restart a stop', () => {
  const drift = createSamples(120, (index) => [200 + (index % 3) * 4, index % 20 === 19 ? 2 : 0]);

  expect(replayMotion([...DRIVE_TO_200_M, ...drift]).at(-1)).toMatchObject({ sinceMs: 10_000 });
});

test('a slow walk never counts as stopped', () => {
  const motions = replayMotion(createSamples(120, (index) => [index * 0.7, 0.7]));

  expect(motions.map(({ status }) => status)).not.toContain('stopped');
});

test('displacement ends a stop when the receiver reports no speed', () => {
  expect(replayMotion(createSamples(60, (index) => [index * 1.3, null])).at(-1).status).toBe('moving');
});

test('arrival replaces stopped, and keeps its own start time', () => {
  const samples = [...DRIVE_TO_200_M, ...createSamples(60, () => [200, 0])];

  expect(replayMotion(samples, { arrivalIndex: 9 }).at(-1)).toMatchObject({
    status: 'arrived',
    sinceMs: 9000,
  });
});
