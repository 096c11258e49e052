import { encodePolyline } from '@/domain/geo/polyline';

import { createLine } from './routes';

/** 100 m east, then 100 m south, with five vertices. */
export const SAMPLE_LINE = createLine([
  [90, 100],
  [180, 100],
]);

export function createDirectionsStep(type: string, vertices, overrides = {}) {
  return {
    distance: 100,
    duration: 10,
    name: 'Main Street',
    geometry: encodePolyline(vertices),
    maneuver: { type, modifier: 'right', instruction: `Instruction to ${type}` },
    ...overrides,
  };
}

/** Returns a Directions route along SAMPLE_LINE. `leg`, `departure` and `turn` override those parts of it. */
export function createDirectionsRoute({ leg = {}, departure = {}, turn = {}, ...overrides } = {}) {
  const steps = [
    createDirectionsStep('depart', SAMPLE_LINE.slice(0, 3), departure),
    createDirectionsStep('turn', SAMPLE_LINE.slice(2), turn),
    createDirectionsStep('arrive', [SAMPLE_LINE[4], SAMPLE_LINE[4]]),
  ];
  const legs = [{ summary: 'Main Street', steps, ...leg }];
  return { distance: 200, duration: 20, geometry: encodePolyline(SAMPLE_LINE), legs, ...overrides };
}

export function createDirectionsResponse(options = {}) {
  return { code: 'Ok', routes: [createDirectionsRoute(options)] };
}

/** Returns a MOTIS leg: a bus ride along SAMPLE_LINE. */
export function createMotisLeg(overrides = {}) {
  return {
    mode: 'BUS',
    duration: 300,
    startTime: '2027-01-09T10:00:00Z',
    endTime: '2027-01-09T10:05:00Z',
    displayName: '6',
    headsign: 'Harbour',
    from: { ...SAMPLE_LINE[0], name: 'Market' },
    intermediateStops: [{ ...SAMPLE_LINE[2], name: 'Mill' }],
    to: { ...SAMPLE_LINE[4], name: 'Castle' },
    legGeometry: { points: encodePolyline(SAMPLE_LINE), precision: 6 },
    ...overrides,
  };
}

export function createMotisItinerary(...legs) {
  return { duration: 300 * legs.length, legs };
}

export function createMotisMatch(overrides = {}) {
  return { type: 'PLACE', id: '', name: 'Café Élan', ...SAMPLE_LINE[0], areas: [], ...overrides };
}
