import { createLivePosition } from '@/dev/team/liveDocuments';

import { getSpreadM, updateRoster } from '../roster';

/** `values` holds each member's position fields, or null for no position. The user is `self`. */
function createRoster(values, { previousRoster = [], nowMs = 0, regroupStop = null } = {}) {
  return updateRoster(previousRoster, {
    session: { leaderId: 'self', memberIds: Object.keys(values), regroupStop },
    userId: 'self',
    positions: Object.entries(values).flatMap(([userId, fields]) =>
      fields ? createLivePosition(userId, { at: new Date(nowMs), ...fields }) : [],
    ),
    averageSpeedMps: 10,
    nowMs,
  });
}

function findMara(roster) {
  return roster.find(({ userId }) => userId === 'mara');
}

const SELF = { remainingDistanceM: 5000 };

test('members are ordered from the front to the back, then those without a position', () => {
  const roster = createRoster({
    lena: null,
    jonas: { remainingDistanceM: 5800 },
    self: SELF,
    mara: { remainingDistanceM: 4500 },
    kenji: { remainingDistanceM: 30, status: 'arrived' },
  });

  expect(roster.map(({ userId }) => userId)).toEqual(['kenji', 'mara', 'self', 'jonas', 'lena']);
});

test('a gap has a distance and a time, negative behind the user', () => {
  const roster = createRoster({ self: SELF, mara: { remainingDistanceM: 5800 } });

  expect(findMara(roster).gap).toMatchObject({ distanceM: -800, durationS: -80 });
});

test('a gap allows for the travel since the position was written', () => {
  const mara = { remainingDistanceM: 5060, speedMps: 30, at: new Date(0) };

  expect(findMara(createRoster({ self: SELF, mara }, { nowMs: 2000 })).gap.distanceM).toBe(0);
});

test.each([
  ['closing', 5700],
  ['steady', 5810],
  ['widening', 5900],
])('a gap of 800 m is %s when %d m remain 10 s later', (expectedTrend, remainingDistanceM) => {
  const previousRoster = createRoster({ self: SELF, mara: { remainingDistanceM: 5800 } });

  const roster = createRoster(
    { self: SELF, mara: { remainingDistanceM } },
    { previousRoster, nowMs: 10_000 },
  );

  expect(findMara(roster).gap.trend).toBe(expectedTrend);
});

test('a member without a position is offline', () => {
  expect(findMara(createRoster({ self: SELF, mara: null }))).toMatchObject({ status: 'offline', gap: null });
});

test('the position of someone who is not a member is ignored', () => {
  const session = { leaderId: 'self', memberIds: ['self'], regroupStop: null };
  const input = { session, userId: 'self', averageSpeedMps: 10, nowMs: 0 };

  expect(updateRoster([], { ...input, positions: [createLivePosition('mara')] })).toHaveLength(1);
});

test.each([
  ['the current stop', 'second', true],
  ['an earlier stop', 'first', false],
])('a member who reached %s has hasReachedStop accordingly', (_description, reachedStopId, expected) => {
  const roster = createRoster({ self: SELF, mara: { reachedStopId } }, { regroupStop: { id: 'second' } });

  expect(findMara(roster).hasReachedStop).toBe(expected);
});

test('the spread excludes offline members', () => {
  const roster = createRoster(
    {
      self: SELF,
      mara: { remainingDistanceM: 4500 },
      jonas: { remainingDistanceM: 5800 },
      lena: { remainingDistanceM: 9000, at: new Date(0) },
    },
    { nowMs: 240_000 },
  );

  expect(getSpreadM(roster)).toBe(1300);
});
