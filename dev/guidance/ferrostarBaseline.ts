import type * as Ferrostar from '@stadiamaps/ferrostar';

import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { OFF_ROUTE_DISTANCE_M } from '@/domain/guidance/limits';
import type { RouteIndex } from '@/domain/guidance/routeIndex';

const CONFIG: Ferrostar.NavigationControllerConfig = {
  stepAdvance: {
    RelativeLineStringDistance: {
      minimumHorizontalAccuracy: OFF_ROUTE_DISTANCE_M,
      specialAdvanceConditions: undefined,
    },
  },
  routeDeviationTracking: {
    StaticThreshold: {
      minimumHorizontalAccuracy: OFF_ROUTE_DISTANCE_M,
      maxAcceptableDeviation: OFF_ROUTE_DISTANCE_M,
    },
  },
  snappedLocationCourseFiltering: 'SnapToRoute',
};

function convertCoordinate({ lat, lon }: Coordinate): Ferrostar.GeographicCoordinate {
  return { lat, lng: lon };
}

/** The build takes `timestamp` as an integer, although its types declare an object. */
function convertFix(fix: LocationFix): object {
  return {
    coordinates: convertCoordinate(fix),
    horizontalAccuracy: fix.accuracyM,
    timestamp: fix.timestampMs,
  };
}

function convertRoute({ route, line }: RouteIndex): Ferrostar.Route {
  const geometry = line.vertices.map(convertCoordinate);
  return {
    geometry,
    bbox: { sw: convertCoordinate(route.origin), ne: convertCoordinate(route.destination) },
    distance: route.lengthM,
    waypoints: [route.origin, route.destination].map((point) => ({
      coordinate: convertCoordinate(point),
      kind: 'Break',
    })),
    steps: route.steps.map((step, index) => ({
      geometry: geometry.slice(step.startIndex, (route.steps[index + 1] ?? step).startIndex + 1),
      distance: step.distanceM,
      duration: step.durationS,
      roadName: step.roadName,
      exits: [],
      instruction: step.maneuver.instruction,
      visualInstructions: [],
      spokenInstructions: step.voicePrompts.map(({ text, remainingDistanceM }) => ({
        text,
        ssml: undefined,
        triggerDistanceBeforeManeuver: remainingDistanceM,
        utteranceId: crypto.randomUUID(),
      })),
      annotations: undefined,
      incidents: [],
    })),
  };
}

/** Returns a function that runs `fixes` through Ferrostar's WASM build, and returns the distance remaining. */
export async function createFerrostarRun(
  index: RouteIndex,
  fixes: readonly LocationFix[],
): Promise<() => number> {
  const { NavigationController } = await import('@stadiamaps/ferrostar');
  const controller = new NavigationController(convertRoute(index), CONFIG);
  const locations = fixes.map(convertFix);
  const initialState = controller.getInitialState(getElementAt(locations, 0)) as Ferrostar.TripState;

  return () => {
    let state = initialState;
    for (const location of locations) {
      state = controller.updateUserLocation(location, state) as Ferrostar.TripState;
    }
    if (typeof state === 'string') throw new Error(`Ferrostar's trip state is ${state}, expected Navigating`);
    return state.Navigating.progress.distanceRemaining;
  };
}
