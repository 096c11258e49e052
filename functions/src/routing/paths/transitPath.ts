import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import { getDistanceM } from '@/domain/geo/spherical';
import type { RoutePath } from '@/domain/routing/route';
import type { Maneuver, RouteStep } from '@/domain/routing/routeStep';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import { i18n } from '@/locales';

import type { Itinerary, ItineraryLeg } from '@/functions/src/routing/providers/motisItineraries';

import { concatenatePaths, removeArrival } from './concatenatePaths';

function createStep(type: Maneuver['type'], instruction: string, fields: Partial<RouteStep>): RouteStep {
  return {
    maneuver: { type, modifier: null, exitNumber: null, instruction },
    roadName: '',
    startIndex: 0,
    distanceM: 0,
    durationS: 0,
    drivingSide: 'right',
    lanes: [],
    voicePrompts: [],
    ...fields,
  };
}

/** The steps of a ride, or of a walk without turns, as if the leg were a route by itself. */
function createLegSteps(leg: ItineraryLeg): RouteStep[] {
  const { from, to, distanceM, durationS, headsign } = leg;
  const end = { roadName: to.name, startIndex: leg.line.length - 1 };
  const arrival = createStep('arrive', i18n.t('routing:instructions.arrive', { place: to.name }), end);
  if (leg.mode === 'walk') {
    const instruction = i18n.t('routing:instructions.walk', { place: to.name });
    return [createStep('depart', instruction, { distanceM, durationS }), arrival];
  }

  const line = [i18n.t(`routing:vehicles.${leg.mode}`), leg.lineName].filter(Boolean).join(' ');
  const boardInstruction = headsign
    ? i18n.t('routing:instructions.boardTowards', { line, headsign })
    : i18n.t('routing:instructions.board', { line });
  return [
    createStep('board', boardInstruction, { roadName: from.name, distanceM, durationS }),
    createStep('alight', i18n.t('routing:instructions.alight', { place: to.name }), end),
    arrival,
  ];
}

function findNearestVertexIndex(line: readonly Coordinate[], target: Coordinate, minIndex: number): number {
  let nearest = { index: minIndex, distanceM: Infinity };
  for (let index = minIndex; index < line.length; index += 1) {
    const distanceM = getDistanceM(getElementAt(line, index), target);
    if (distanceM < nearest.distanceM) nearest = { index, distanceM };
  }
  return nearest.index;
}

function assignVertexIndexes({ line, from, intermediateStops, to, ...details }: ItineraryLeg): TransitLeg {
  const endIndex = line.length - 1;
  let vertexIndex = 0;
  return {
    ...details,
    startIndex: 0,
    endIndex,
    from: { ...from, vertexIndex: 0 },
    intermediateStops: intermediateStops.map((stop) => {
      vertexIndex = findNearestVertexIndex(line, stop, vertexIndex);
      return { ...stop, vertexIndex };
    }),
    to: { ...to, vertexIndex: endIndex },
  };
}

function createLegPath(leg: ItineraryLeg, walkPath: RoutePath | null): RoutePath {
  const line = walkPath ? decodePolyline(walkPath.polyline) : leg.line;
  const distanceM = walkPath?.lengthM ?? Math.round(leg.distanceM);
  return {
    polyline: encodePolyline(line),
    lengthM: distanceM,
    durationS: leg.durationS,
    trafficDelayS: 0,
    summary: '',
    steps: walkPath?.steps ?? createLegSteps(leg),
    congestionSpans: [],
    speedLimitSpans: [],
    legs: [assignVertexIndexes({ ...leg, line, distanceM })],
  };
}

/** `walkPaths[i]`, unless it is null, replaces the line of leg i and gives it turns. */
export function createTransitPath(
  { legs, durationS }: Itinerary,
  walkPaths: readonly (RoutePath | null)[],
  destinationName: string,
): RoutePath {
  const legPaths = legs.map((leg, index) => {
    const to = { ...leg.to, name: leg.to.name || destinationName };
    const path = createLegPath({ ...leg, to }, walkPaths[index] ?? null);
    return index === legs.length - 1 ? path : { ...path, steps: removeArrival(path.steps) };
  });
  const lineNames = legs.map((leg) => leg.lineName).filter(Boolean);

  // The itinerary's duration includes the waits between its legs.
  return { ...concatenatePaths(legPaths, lineNames.join(', ')), durationS };
}
