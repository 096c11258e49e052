import { offsetCoordinate } from '@/domain/geo/spherical';
import { getCellCenter } from '@/domain/radar/grid';
import { RADAR_DURATION_MS, RADAR_PRESENCE_TIMEOUT_MS } from '@/domain/radar/limits';
import { SECOND_MS } from '@/domain/time';
import { createBlock } from '@/tests/support/friends';
import { createSocialContext, readCollection } from '@/tests/support/socialContext';

import { leaveRadar, scanRadar } from '../radarSessions';

const ORIGIN = getCellCenter({ lat: 43.7384, lon: 7.4246 });

let context, theo, mara;

beforeEach(async () => {
  const setup = await createSocialContext('Theo', 'Mara');
  context = setup.context;
  [theo, mara] = setup.users;
});

async function scanNearbyUsers(user, position = ORIGIN, sessionId = 'first') {
  return (await scanRadar(context, user, { sessionId, position })).nearbyUsers;
}

test('a nearby user is listed with a rounded distance and nothing else', async () => {
  await scanNearbyUsers(mara);

  expect(await scanNearbyUsers(theo, offsetCoordinate(ORIGIN, 40, 230))).toEqual([
    { userId: mara.id, distanceM: 200 },
  ]);
});

test.each([0, 90, 180, 270])('the range ends at 1 km on bearing %d', async (bearingDeg) => {
  await scanNearbyUsers(mara);

  const usersInside = await scanNearbyUsers(theo, offsetCoordinate(ORIGIN, bearingDeg, 990));
  const usersOutside = await scanNearbyUsers(theo, offsetCoordinate(ORIGIN, bearingDeg, 1010));

  expect([usersInside.length, usersOutside.length]).toEqual([1, 0]);
});

test('users see each other across the antimeridian', async () => {
  await scanNearbyUsers(mara, { lat: -16.8, lon: 179.999 });

  expect(await scanNearbyUsers(theo, { lat: -16.8, lon: -179.999 })).toEqual([
    { userId: mara.id, distanceM: 200 },
  ]);
});

test('two positions in one grid cell give every viewer identical responses', async () => {
  // Each viewpoint is 1 m from a distance at which the response changes.
  const viewpoints = [0, 120, 240].flatMap((bearingDeg) =>
    [149, 151, 999, 1001].map((distanceM) => offsetCoordinate(ORIGIN, bearingDeg, distanceM)),
  );
  async function collectResponses(position) {
    await scanNearbyUsers(mara, position);
    const responses = [];
    for (const viewpoint of viewpoints) responses.push(await scanNearbyUsers(theo, viewpoint));
    return responses;
  }

  const northEastResponses = await collectResponses(offsetCoordinate(ORIGIN, 45, 33));
  const southWestResponses = await collectResponses(offsetCoordinate(ORIGIN, 225, 33));

  expect(northEastResponses).toEqual(southWestResponses);
});

test('only the centre of the cell is stored', async () => {
  await scanNearbyUsers(mara, offsetCoordinate(ORIGIN, 45, 20));

  expect(await readCollection(context, 'radarSessions')).toMatchObject([ORIGIN]);
});

test('neither user of a block sees the other', async () => {
  await createBlock(theo, mara, context);
  await scanNearbyUsers(mara);

  expect([await scanNearbyUsers(theo), await scanNearbyUsers(mara)]).toEqual([[], []]);
});

test('a user who left is not listed', async () => {
  await scanNearbyUsers(mara);

  await leaveRadar(context, mara, { sessionId: 'first' });

  expect(await scanNearbyUsers(theo)).toEqual([]);
});

test('leaving an earlier session does not delete the current one', async () => {
  await scanNearbyUsers(mara, ORIGIN, 'second');

  await leaveRadar(context, mara, { sessionId: 'first' });

  expect(await scanNearbyUsers(theo)).toHaveLength(1);
});

test('a user whose app stopped scanning is not listed', async () => {
  await scanNearbyUsers(mara);

  context.advanceClock(RADAR_PRESENCE_TIMEOUT_MS);

  expect(await scanNearbyUsers(theo)).toEqual([]);
});

describe('five minutes after a session began', () => {
  beforeEach(async () => {
    await scanNearbyUsers(mara);
    context.advanceClock(RADAR_DURATION_MS - SECOND_MS);
    await scanNearbyUsers(mara);
    context.advanceClock(SECOND_MS);
  });

  test('its user is not listed', async () => {
    expect(await scanNearbyUsers(theo)).toEqual([]);
  });

  test('it cannot scan', () =>
    expect(scanNearbyUsers(mara)).rejects.toMatchObject({ code: 'radar/SESSION_EXPIRED' }));

  test('a new session lists the user again', async () => {
    await scanNearbyUsers(mara, ORIGIN, 'second');

    expect(await scanNearbyUsers(theo)).toHaveLength(1);
  });
});
