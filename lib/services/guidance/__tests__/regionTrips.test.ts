import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { getRides } from '@/domain/guidance/transitRide';
import { TRAVEL_MODES } from '@/domain/travelMode';
import { getRideStatus } from '@/lib/api/routing';
import { startPhone } from '@/tests/support/phones';
import { createRegionRouteRequest } from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

async function startRegionTrip(mode) {
  const phone = await startPhone(await createUser('Theo'));
  const { guidance } = phone.session;
  const { plan } = await createRegionRouteRequest({ mode });
  guidance.startTrip({ ...(await guidance.planRoute(plan)), isRecording: false });
  await waitUntil(() => phone.gps.store.getState().level === 'navigation');
  return { phone, guidance, route: guidance.store.getState().trip.route };
}

test.each(TRAVEL_MODES)('a %s trip is followed to arrival without a reroute', async (mode) => {
  const { phone, guidance, route } = await startRegionTrip(mode);

  await phone.movement.skipAhead();

  expect(guidance.store.getState()).toMatchObject({
    trip: { route: { id: route.id } },
    progress: { hasArrived: true },
  });
});

test('the last prompt is the routing engine’s arrival instruction', async () => {
  const { phone, route } = await startRegionTrip('cycle');

  await phone.movement.skipAhead();

  expect(phone.audioOutput.spokenTexts.at(-1)).toBe(route.steps.at(-1).maneuver.instruction);
});

test('the server reports the status of a planned ride', async () => {
  const { phone, route } = await startRegionTrip('transit');
  const [{ timetableEntry, departureAt, arrivalAt }] = getRides(route);

  const status = await getRideStatus(phone.services.backend, timetableEntry);

  expect(status).toEqual({ departureAt, arrivalAt, latenessS: 0, isCancelled: false, platform: null });
});

test.each(['drive', 'moto'])(
  'the routing engine reproduces a %s route for a traffic refresh',
  async (mode) => {
    const { phone, guidance, route } = await startRegionTrip(mode);

    await phone.movement.skipAhead(1700);

    expect(guidance.store.getState().trip.route).not.toBe(route);
    expect(guidance.store.getState().trip.route.polyline).toBe(route.polyline);
  },
);

test('a detour gets a route that starts where the user is', async () => {
  const { phone, guidance, route } = await startRegionTrip('drive');
  await phone.movement.skipAhead(700);
  const { position } = guidance.store.getState().progress;
  const detourEnd = offsetCoordinate(position, position.headingDeg + 90, 300);

  await phone.gps.travelAlong([position, detourEnd], 12);

  expect(guidance.store.getState().trip.route.id).not.toBe(route.id);
  expect(getDistanceM(guidance.store.getState().trip.route.origin, detourEnd)).toBeLessThan(150);
});
