import type { Coordinate } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { RideStatus, TransitLeg } from '@/domain/routing/transitLeg';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createLine, createRoute } from './routes';

const [ORIGIN] = createLine([]);

export const TIMETABLE_START_MS = Date.UTC(2027, 0, 1, 9);

/** Returns the coordinate at an offset from the start of `createLine`'s lines. */
export function createCoordinate(eastM: number, northM = 0): Coordinate {
  return offsetCoordinate(offsetCoordinate(ORIGIN, 90, eastM), 0, northM);
}

/** Returns a fix that travels east at 10 m/s. */
export function createFixAt(eastM: number, northM = 0, overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...createCoordinate(eastM, northM),
    timestampMs: 0,
    accuracyM: 5,
    speedMps: 10,
    headingDeg: 90,
    ...overrides,
  };
}

export function createFixes(count: number, createFix: (index: number) => LocationFix) {
  return Array.from({ length: count }, (_, index) => createFix(index));
}

/** Joins fixes into a trace with one fix per second. */
export function createTrace(...parts: (LocationFix | LocationFix[])[]) {
  return parts.flat().map((fix, index) => ({ ...fix, timestampMs: index * SECOND_MS }));
}

/** 1 km east, a left turn, and 1 km north. */
export function createTurnRoute(overrides: Parameters<typeof createRoute>[0] = {}) {
  return createRoute({
    line: createLine([
      [90, 1000],
      [0, 1000],
    ]),
    departure: {
      voicePrompts: [
        { remainingDistanceM: 1000, text: 'Drive east.' },
        { remainingDistanceM: 400, text: 'In 400 metres, turn left.' },
        { remainingDistanceM: 60, text: 'Turn left.' },
      ],
    },
    turns: [
      {
        startIndex: 20,
        roadName: 'Harbour Road',
        maneuver: { modifier: 'left', instruction: 'Turn left onto Harbour Road.' },
        lanes: [
          { directions: ['left'], isActive: true, activeDirection: 'left' },
          { directions: ['straight'], isActive: false, activeDirection: null },
        ],
        voicePrompts: [{ remainingDistanceM: 70, text: 'You have arrived at your destination.' }],
      },
    ],
    speedLimitSpans: [{ startIndex: 0, endIndex: 10, speed: 50, unit: 'km/h' }],
    ...overrides,
  });
}

/** Eastward: a 200 m walk to Quay, a bus through Mill (700 m) and Park (1,200 m) to Market (1,700 m), and a 300 m walk. */
export function createBusRoute() {
  const line = createLine([[90, 2000]]);
  const createStop = (name, vertexIndex) => ({
    ...line[vertexIndex],
    name,
    vertexIndex,
    at: new Date(TIMETABLE_START_MS + vertexIndex * MINUTE_MS),
    platform: null,
  });
  const createLeg = (from, to, overrides = {}): TransitLeg => ({
    mode: 'walk',
    from,
    to,
    intermediateStops: [],
    startIndex: from.vertexIndex,
    endIndex: to.vertexIndex,
    distanceM: (to.vertexIndex - from.vertexIndex) * 50,
    durationS: (to.vertexIndex - from.vertexIndex) * 60,
    departureAt: from.at,
    arrivalAt: to.at,
    latenessS: null,
    isCancelled: false,
    timetableEntry: null,
    lineName: null,
    headsign: null,
    agencyName: null,
    color: null,
    ...overrides,
  });
  const [quay, market] = [createStop('Quay', 4), createStop('Market', 34)];
  const intermediateStops = [createStop('Mill', 14), createStop('Park', 24)];
  const timetableEntry = {
    tripId: 'bus-2',
    fromName: quay.name,
    toName: market.name,
    departureMs: quay.at.getTime(),
    arrivalMs: market.at.getTime(),
  };

  return createRoute({
    line,
    mode: 'transit',
    turns: [
      { startIndex: 4, roadName: 'Quay', maneuver: { type: 'board' } },
      { startIndex: 34, roadName: 'Market', maneuver: { type: 'alight' } },
      { startIndex: 34, maneuver: { type: 'depart' } },
    ],
    legs: [
      createLeg(createStop('', 0), quay),
      createLeg(quay, market, {
        mode: 'bus',
        lineName: '2',
        headsign: 'Harbour',
        intermediateStops,
        timetableEntry,
      }),
      createLeg(market, createStop('Museum', 40)),
    ],
  });
}

/** Returns a status for the ride of `createBusRoute`. */
export function createBusStatus(delayMinutes: number, overrides: Partial<RideStatus> = {}): RideStatus {
  const { departureMs, arrivalMs } = createBusRoute().legs[1].timetableEntry;
  return {
    departureAt: new Date(departureMs + delayMinutes * MINUTE_MS),
    arrivalAt: new Date(arrivalMs + delayMinutes * MINUTE_MS),
    latenessS: delayMinutes * 60,
    isCancelled: false,
    platform: null,
    ...overrides,
  };
}
