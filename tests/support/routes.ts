import type { Coordinate } from '@/domain/geo/coordinate';
import { encodePolyline } from '@/domain/geo/polyline';
import { getLineLengthM, offsetCoordinate } from '@/domain/geo/spherical';
import type { Route } from '@/domain/routing/route';
import { createDirectPlan, type RoutePlan } from '@/domain/routing/routePlan';
import type { Maneuver, RouteStep } from '@/domain/routing/routeStep';

const DEFAULT_ORIGIN = { lat: 48, lon: 11 };
const SPEED_MPS = 10;

type StepOptions = Partial<Omit<RouteStep, 'maneuver'>> & { maneuver?: Partial<Maneuver> };

/** Returns a line of straight `[bearingDeg, lengthM]` stretches, with a vertex about every `intervalM`. */
export function createLine(stretches: [number, number][], { origin = DEFAULT_ORIGIN, intervalM = 50 } = {}) {
  const line: Coordinate[] = [{ lat: origin.lat, lon: origin.lon }];
  for (const [bearingDeg, lengthM] of stretches) {
    const start = line.at(-1);
    const segmentCount = Math.max(1, Math.round(lengthM / intervalM));
    for (let index = 1; index <= segmentCount; index += 1) {
      line.push(offsetCoordinate(start, bearingDeg, (lengthM * index) / segmentCount));
    }
  }
  return line;
}

function createStep({ maneuver, ...overrides }: StepOptions, distanceM: number): RouteStep {
  return {
    maneuver: { type: 'turn', modifier: 'right', exitNumber: null, instruction: 'Turn right.', ...maneuver },
    roadName: 'Main Street',
    startIndex: 0,
    distanceM,
    durationS: distanceM / SPEED_MPS,
    drivingSide: 'right',
    lanes: [],
    voicePrompts: [],
    ...overrides,
  };
}

/** Returns a route along `line` at 10 m/s. Its steps are `depart`, each of `turns`, and `arrive`. */
export function createRoute({
  line = createLine([[90, 1000]]),
  departure = {},
  turns = [],
  ...overrides
}: Partial<Route> & { line?: Coordinate[]; departure?: StepOptions; turns?: StepOptions[] } = {}): Route {
  const steps: StepOptions[] = [
    { startIndex: 0, maneuver: { type: 'depart', modifier: null, instruction: 'Set off.' }, ...departure },
    ...turns,
    {
      startIndex: line.length - 1,
      maneuver: { type: 'arrive', modifier: null, instruction: 'You have arrived.' },
    },
  ];
  const lengthM = getLineLengthM(line);

  return {
    id: crypto.randomUUID(),
    mode: 'drive',
    origin: line[0],
    destination: { ...line.at(-1), name: 'Destination' },
    polyline: encodePolyline(line),
    lengthM: Math.round(lengthM),
    durationS: Math.round(lengthM / SPEED_MPS),
    trafficDelayS: null,
    summary: 'Main Street',
    steps: steps.map((step, index) => {
      const endIndex = (steps[index + 1] ?? step).startIndex;
      return createStep(step, getLineLengthM(line.slice(step.startIndex, endIndex + 1)));
    }),
    congestionSpans: [],
    speedLimitSpans: [],
    legs: [],
    ...overrides,
  };
}

/** Returns the plan that leads to the destination of `route` in its mode. */
export function createRoutePlan(route: Route = createRoute(), overrides: Partial<RoutePlan> = {}): RoutePlan {
  return { ...createDirectPlan(route.destination, route.mode), ...overrides };
}
