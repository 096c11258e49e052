import { createLivePosition } from '@/dev/team/liveDocuments';

import { INITIAL_ALERT_STATE, updateAlerts } from '../alerts';
import { updateRoster } from '../roster';

const OWN_REMAINING_M = 10_000;

/**
 * Returns the alerts of a trip at 10 m/s. `getFields(elapsedS, index)` gives each teammate's position
 * fields; by default a teammate is moving 500 m behind the user.
 */
function replayAlerts(getFields, { durationS = 400, teammateCount = 1, isConnected = () => true } = {}) {
  const teammateIds = Array.from({ length: teammateCount }, (_, index) => `teammate${index}`);
  const session = { leaderId: 'self', memberIds: ['self', ...teammateIds], regroupStop: { id: 'stop' } };
  const alerts = [];
  let state = INITIAL_ALERT_STATE;

  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 1) {
    const nowMs = elapsedS * 1000;
    const defaults = { at: new Date(nowMs), remainingDistanceM: OWN_REMAINING_M + 500 };
    const positions = [
      createLivePosition('self', { ...defaults, remainingDistanceM: OWN_REMAINING_M }),
      ...teammateIds.map((id, index) =>
        createLivePosition(id, { ...defaults, ...getFields(elapsedS, index) }),
      ),
    ];
    const roster = updateRoster([], { session, userId: 'self', positions, averageSpeedMps: 10, nowMs });
    const result = updateAlerts(state, { roster, nowMs, isConnected: isConnected(elapsedS) });
    state = result.state;
    if (result.alert) alerts.push({ ...result.alert, elapsedS });
  }
  return alerts;
}

function createStopSchedule(startS, endS, fields = {}) {
  return (elapsedS) =>
    elapsedS >= startS && elapsedS < endS
      ? { status: 'stopped', statusDurationS: elapsedS - startS, ...fields }
      : {};
}

function createLagFields(lagS) {
  return { remainingDistanceM: OWN_REMAINING_M + lagS * 10 };
}

test('a stop of 2 minutes raises one alert, with the gap', () => {
  expect(replayAlerts(createStopSchedule(10, Infinity))).toMatchObject([
    { kind: 'stopped', userIds: ['teammate0'], gap: { distanceM: -500 }, elapsedS: 132 },
  ]);
});

test('a stop of 90 s raises no alert', () => {
  expect(replayAlerts(createStopSchedule(10, 100))).toEqual([]);
});

test('a second stop raises a second alert', () => {
  const alerts = replayAlerts((elapsedS) => createStopSchedule(10, 150)(elapsedS % 200));

  expect(alerts.map(({ kind }) => kind)).toEqual(['stopped', 'stopped']);
});

test('a teammate who has stopped beside the user raises no alert', () => {
  expect(replayAlerts(createStopSchedule(10, Infinity, createLagFields(3)))).toEqual([]);
});

test('a teammate who is stopped at the regroup stop raises no alert', () => {
  expect(replayAlerts(createStopSchedule(10, Infinity, { reachedStopId: 'stop' }))).toEqual([]);
});

test('a stopped teammate is not also announced as behind', () => {
  const alerts = replayAlerts((elapsedS) =>
    createStopSchedule(10, Infinity, createLagFields(elapsedS))(elapsedS),
  );

  expect(alerts.map(({ kind }) => kind)).toEqual(['stopped']);
});

test('a gap that oscillates around 3 minutes raises one alert', () => {
  const alerts = replayAlerts((elapsedS) => createLagFields(elapsedS % 60 < 30 ? 170 : 190));

  expect(alerts.map(({ kind }) => kind)).toEqual(['behind']);
});

test('a gap that jumps for a few seconds during a replan raises no alert', () => {
  expect(replayAlerts((elapsedS) => createLagFields(elapsedS > 20 && elapsedS < 28 ? 900 : 50))).toEqual([]);
});

test('a teammate far ahead raises no alert', () => {
  expect(replayAlerts((elapsedS) => createLagFields(-elapsedS))).toEqual([]);
});

test('a teammate whose positions cease raises one offline alert', () => {
  const alerts = replayAlerts((elapsedS) => ({ at: new Date(Math.min(elapsedS, 10) * 1000) }));

  expect(alerts.map(({ kind }) => kind)).toEqual(['offline']);
});

test('the user’s own loss of signal raises no offline alert, also as it returns', () => {
  const getFields = (elapsedS) => (elapsedS < 303 ? { at: new Date(0) } : {});

  expect(replayAlerts(getFields, { isConnected: (elapsedS) => elapsedS < 5 || elapsedS > 300 })).toEqual([]);
});

test('an arrival raises one alert, and none when that phone is then switched off', () => {
  const alerts = replayAlerts((elapsedS) =>
    elapsedS < 10 ? {} : { status: 'arrived', at: new Date(10_000) },
  );

  expect(alerts.map(({ kind }) => kind)).toEqual(['arrived']);
});

describe('when 49 teammates arrive 4 s apart', () => {
  const alerts = replayAlerts((elapsedS, index) => (elapsedS > 5 + index * 4 ? { status: 'arrived' } : {}), {
    teammateCount: 49,
  });

  test('the alerts are merged into a few', () => {
    expect(alerts.length).toBeLessThanOrEqual(4);
  });

  test('each teammate is announced once', () => {
    expect(alerts.flatMap(({ userIds }) => userIds)).toHaveLength(49);
  });
});
