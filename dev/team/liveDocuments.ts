import type { LivePosition, LiveRoute } from '@/domain/positions/livePosition';

export function createLivePosition(userId: string, overrides: Partial<LivePosition> = {}): LivePosition {
  return {
    userId,
    lat: 48,
    lon: 11,
    heading: 90,
    speedMps: 0,
    status: 'moving',
    statusDurationS: 0,
    routeId: null,
    remainingDistanceM: null,
    estimatedArrivalAt: null,
    teamSessionId: null,
    reachedStopId: null,
    deviceId: 'phone',
    claimedAt: new Date(0),
    at: new Date(),
    ...overrides,
  };
}

export function createLiveRoute(overrides: Partial<LiveRoute> = {}): LiveRoute {
  return {
    routeId: 'route',
    mode: 'drive',
    polyline: '__upzA_kk~S?_pR',
    destination: { lat: 48, lon: 11.01, name: 'Alder Lighthouse' },
    at: new Date(),
    ...overrides,
  };
}
