import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { encodePolyline } from '@/domain/geo/polyline';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Route } from '@/domain/routing/route';
import type { RouteStep } from '@/domain/routing/routeStep';

/** The density of a provider's line through a town. */
const SEGMENT_LENGTH_M = 30;
const SEGMENTS_PER_STEP = 30;
const SPEED_MPS = 12;

function createStep(startIndex: number, segmentCount: number): RouteStep {
  const distanceM = segmentCount * SEGMENT_LENGTH_M;
  const promptDistancesM = segmentCount === 0 ? [] : [distanceM, distanceM / 3, distanceM / 12];
  return {
    maneuver: {
      type: segmentCount === 0 ? 'arrive' : 'turn',
      modifier: null,
      exitNumber: null,
      instruction: 'Turn.',
    },
    roadName: 'Main Street',
    startIndex,
    distanceM,
    durationS: distanceM / SPEED_MPS,
    drivingSide: 'right',
    lanes: [],
    voicePrompts: promptDistancesM.map((remainingDistanceM) => ({ remainingDistanceM, text: 'Turn.' })),
  };
}

/** Returns an eastward drive with bends, and with a turn, three prompts and a speed limit every 900 m. */
export function createWindingRoute(vertexCount: number): Route {
  const lastIndex = vertexCount - 1;
  const line: Coordinate[] = [{ lat: 48, lon: 2 }];
  for (let index = 0; index < lastIndex; index += 1) {
    const stepBearingDeg = Math.floor(index / SEGMENTS_PER_STEP) % 2 === 0 ? 60 : 120;
    line.push(
      offsetCoordinate(
        getElementAt(line, index),
        stepBearingDeg + 15 * Math.sin(index / 2),
        SEGMENT_LENGTH_M,
      ),
    );
  }
  const ranges = Array.from({ length: Math.ceil(lastIndex / SEGMENTS_PER_STEP) }, (_, index) => ({
    startIndex: index * SEGMENTS_PER_STEP,
    endIndex: Math.min((index + 1) * SEGMENTS_PER_STEP, lastIndex),
  }));

  return {
    id: `winding-${vertexCount}`,
    mode: 'drive',
    origin: getElementAt(line, 0),
    destination: { ...getElementAt(line, lastIndex), name: 'Destination' },
    polyline: encodePolyline(line),
    lengthM: lastIndex * SEGMENT_LENGTH_M,
    durationS: Math.round((lastIndex * SEGMENT_LENGTH_M) / SPEED_MPS),
    trafficDelayS: null,
    summary: '',
    steps: [
      ...ranges.map(({ startIndex, endIndex }) => createStep(startIndex, endIndex - startIndex)),
      createStep(lastIndex, 0),
    ],
    congestionSpans: [],
    speedLimitSpans: ranges.map((range) => ({ ...range, speed: 50, unit: 'km/h' })),
    legs: [],
  };
}
