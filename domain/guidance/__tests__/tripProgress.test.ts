import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { getDistanceM } from '@/domain/geo/spherical';
import { MINUTE_MS } from '@/domain/time';
import {
  createBusRoute,
  createCoordinate,
  createFixAt,
  createTurnRoute,
  TIMETABLE_START_MS,
} from '@/tests/support/guidance';

import { isNight } from '../daylight';

function getProgress(fix, route = createTurnRoute()) {
  return replayGuidance(route, [fix]).progress[0];
}

test('distances and time count down from the position on the line', () => {
  expect(getProgress(createFixAt(250, 10))).toMatchObject({
    maneuverDistanceM: expect.closeTo(750, 0),
    remainingDistanceM: expect.closeTo(1750, 0),
    remainingDurationS: expect.closeTo(175, 0),
  });
});

test('the position is snapped to the line', () => {
  expect(getDistanceM(getProgress(createFixAt(250, 20)).position, createCoordinate(250))).toBeLessThan(1);
});

test('the position is the fix itself while off the line', () => {
  expect(getProgress(createFixAt(250, -80)).position).toMatchObject(createCoordinate(250, -80));
});

test.each([
  [490, expect.objectContaining({ speed: 50, unit: 'km/h' })],
  [510, null],
])('the speed limit of the first 500 m is reported only there, tested at %d m', (eastM, expectedLimit) => {
  expect(getProgress(createFixAt(eastM)).speedLimit).toEqual(expectedLimit);
});

test('before a ride, the remaining time follows the timetable', () => {
  const fix = createFixAt(100, 0, { timestampMs: TIMETABLE_START_MS - 10 * MINUTE_MS });

  expect(getProgress(fix, createBusRoute()).remainingDurationS).toBe(50 * 60);
});

test('on the planned bus, the remaining time follows the timetable', () => {
  const fix = createFixAt(800, 0, { timestampMs: TIMETABLE_START_MS + 16 * MINUTE_MS });

  expect(getProgress(fix, createBusRoute()).remainingDurationS).toBe(24 * 60);
});

test('on an earlier bus, the remaining time follows the distance', () => {
  const fix = createFixAt(800, 0, { timestampMs: TIMETABLE_START_MS + 6 * MINUTE_MS });

  expect(getProgress(fix, createBusRoute()).remainingDurationS).toBeCloseTo(120, 0);
});

test.each([
  ['2027-06-21T12:00Z', false],
  ['2027-06-21T19:30Z', false],
  ['2027-12-21T17:00Z', true],
])('at %s in London, isNight is %s', (time, expected) => {
  expect(isNight({ lat: 51.5, lon: 0 }, Date.parse(time))).toBe(expected);
});
