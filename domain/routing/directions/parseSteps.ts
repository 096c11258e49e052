import { decodePolyline } from '@/domain/geo/polyline';
import type { Lane, RouteStep } from '@/domain/routing/routeStep';

import type { DirectionsStep } from './directionsSchema';

/** A step's banners describe the next step's manoeuvre; its first junction is that of its own. */
function getApproachLanes(step: DirectionsStep, previousStep: DirectionsStep | undefined): Lane[] {
  const bannerLanes = previousStep?.bannerInstructions
    .map(({ sub }) => sub?.components.filter(({ type }) => type === 'lane') ?? [])
    .find((lanes) => lanes.length > 0);
  if (bannerLanes) {
    return bannerLanes.map((lane) => ({
      directions: lane.directions,
      isActive: lane.active,
      activeDirection: lane.active_direction,
    }));
  }

  return (step.intersections[0]?.lanes ?? []).map((lane) => ({
    directions: lane.indications,
    isActive: lane.valid,
    activeDirection: lane.valid_indication,
  }));
}

/** Converts the steps of all legs of a route, without the arrivals between its legs. */
export function parseSteps(legSteps: readonly DirectionsStep[]): RouteStep[] {
  const steps = legSteps.filter(
    ({ maneuver }, index) => maneuver.type !== 'arrive' || index === legSteps.length - 1,
  );

  // `startIndex` comes from a vertex count. The nearest vertex is ambiguous where a route retraces itself.
  let vertexCount = 0;
  return steps.map((step, index) => {
    const startIndex = vertexCount;
    vertexCount += Math.max(0, decodePolyline(step.geometry).length - 1);
    const { exit, ...maneuver } = step.maneuver;
    return {
      maneuver: { ...maneuver, exitNumber: exit },
      roadName: step.name || step.destinations || step.ref,
      startIndex,
      distanceM: step.distance,
      durationS: step.duration,
      drivingSide: step.driving_side,
      lanes: getApproachLanes(step, steps[index - 1]),
      voicePrompts: step.voiceInstructions.map((instruction) => ({
        remainingDistanceM: instruction.distanceAlongGeometry,
        text: instruction.announcement,
      })),
    };
  });
}
