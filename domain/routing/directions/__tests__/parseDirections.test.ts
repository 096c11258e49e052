import {
  createDirectionsResponse,
  createDirectionsRoute,
  createDirectionsStep,
  SAMPLE_LINE,
} from '@/tests/support/providerResponses';

import { parseDirections } from '../parseDirections';

function parsePath(options = {}) {
  return parseDirections(createDirectionsResponse(options))[0];
}

const FREE_FLOW_LEG = { annotation: { congestion_numeric: [0, 0, 0, 0] } };

test('derives the start index of each step by counting vertices', () => {
  expect(parsePath().steps.map((step) => step.startIndex)).toEqual([0, 2, 4]);
});

test('retains at most three routes', () => {
  expect(parseDirections({ routes: Array(4).fill(createDirectionsRoute()) })).toHaveLength(3);
});

test('joins legs without an arrival between them', () => {
  const legs = [SAMPLE_LINE.slice(0, 3), SAMPLE_LINE.slice(2)].map((line) => ({
    steps: [createDirectionsStep('depart', line), createDirectionsStep('arrive', [line[2], line[2]])],
  }));

  expect(parsePath({ legs }).steps).toMatchObject([
    { maneuver: { type: 'depart' }, startIndex: 0 },
    { maneuver: { type: 'depart' }, startIndex: 2 },
    { maneuver: { type: 'arrive' }, startIndex: 4 },
  ]);
});

test('treats an unknown manoeuvre type as a turn', () => {
  const { steps } = parsePath({ turn: { maneuver: { type: 'use lane', modifier: 'left' } } });

  expect(steps[1].maneuver).toMatchObject({ type: 'turn', modifier: 'left' });
});

test('names an unnamed ramp after its signpost', () => {
  const { steps } = parsePath({ turn: { name: '', ref: 'A2', destinations: 'A2: Harbour' } });

  expect(steps[1].roadName).toBe('A2: Harbour');
});

test('assigns the lanes of a banner to the following step', () => {
  const components = [
    { type: 'lane', directions: ['right', 'none'], active: true, active_direction: 'right' },
  ];

  const { steps } = parsePath({ departure: { bannerInstructions: [{ sub: { components } }] } });

  expect(steps.map((step) => step.lanes)).toEqual([
    [],
    [{ directions: ['right'], isActive: true, activeDirection: 'right' }],
    [],
  ]);
});

test('takes lanes from the junction when no banner has them', () => {
  const { steps } = parsePath({
    turn: { intersections: [{ lanes: [{ indications: ['left'], valid: false }] }] },
  });

  expect(steps[1].lanes).toEqual([{ directions: ['left'], isActive: false, activeDirection: null }]);
});

test.each([
  [39, 'low'],
  [40, 'moderate'],
  [59, 'moderate'],
  [60, 'heavy'],
  [79, 'heavy'],
  [80, 'severe'],
])('congestion %d is %s', (value, level) => {
  const { congestionSpans } = parsePath({
    leg: { annotation: { congestion_numeric: [null, value, value, null] } },
  });

  expect(congestionSpans).toEqual([{ startIndex: 1, endIndex: 3, level }]);
});

test('omits unknown and absent speed limits', () => {
  const maxspeed = [
    { speed: 30, unit: 'mph' },
    { unknown: true },
    { none: true },
    { speed: 30, unit: 'mph' },
  ];

  expect(parsePath({ leg: { annotation: { maxspeed } } }).speedLimitSpans).toEqual([
    { startIndex: 0, endIndex: 1, speed: 30, unit: 'mph' },
    { startIndex: 3, endIndex: 4, speed: 30, unit: 'mph' },
  ]);
});

describe('the traffic delay', () => {
  test('is the time beyond the typical duration', () => {
    expect(parsePath({ duration: 400.4, duration_typical: 220, leg: FREE_FLOW_LEG }).trafficDelayS).toBe(180);
  });

  test('is 0 when the route is faster than usual', () => {
    expect(parsePath({ duration: 200, duration_typical: 220, leg: FREE_FLOW_LEG }).trafficDelayS).toBe(0);
  });

  test('is unknown where there is no traffic coverage', () => {
    const leg = { annotation: { congestion_numeric: [null, null, null, null] } };

    expect(parsePath({ duration: 220, duration_typical: 220, leg }).trafficDelayS).toBeNull();
  });
});

test('a response without routes means that there is no route', () => {
  expect(() => parseDirections({ code: 'Ok', routes: [] })).toThrow('routing/NO_ROUTE');
});

test('rejects steps that run past the end of the line', () => {
  const departure = createDirectionsStep('depart', [...SAMPLE_LINE, ...SAMPLE_LINE]);

  expect(() => parsePath({ departure })).toThrow('routing/UNAVAILABLE');
});
