import { AppError } from '@/domain/errors';
import { MAX_ROUTE_COUNT } from '@/domain/routing/limits';
import { decodeProviderLine, parseProviderResponse } from '@/domain/routing/providerResponse';
import type { CongestionLevel, RoutePath } from '@/domain/routing/route';
import { groupIntoSpans } from '@/domain/routing/spans';
import { getKnownDelayS } from '@/domain/routing/traffic';

import { type DirectionsAnnotation, type DirectionsRoute, directionsSchema } from './directionsSchema';
import { parseSteps } from './parseSteps';

const CONGESTION_THRESHOLDS = [
  { minValue: 80, level: 'severe' },
  { minValue: 60, level: 'heavy' },
  { minValue: 40, level: 'moderate' },
] as const;

function getCongestionLevel(value: number | null): CongestionLevel | null {
  if (value === null) return null;
  return CONGESTION_THRESHOLDS.find(({ minValue }) => value >= minValue)?.level ?? 'low';
}

function getCongestionLevels(annotation: DirectionsAnnotation): (CongestionLevel | null)[] {
  return annotation.congestion_numeric?.map(getCongestionLevel) ?? annotation.congestion;
}

function parseRoute(route: DirectionsRoute): RoutePath {
  const segmentCount = decodeProviderLine(route.geometry).length - 1;
  const steps = parseSteps(route.legs.flatMap((leg) => leg.steps));
  const fitsLine = segmentCount > 0 && steps.every(({ startIndex }) => startIndex <= segmentCount);
  const hasArrival = steps.length >= 2 && steps.at(-1)?.maneuver.type === 'arrive';
  if (!fitsLine || !hasArrival) throw new AppError('routing/UNAVAILABLE');

  const annotations = route.legs.map((leg) => leg.annotation);
  const levels = annotations.flatMap(getCongestionLevels).slice(0, segmentCount);
  const speedLimits = annotations.flatMap(({ maxspeed }) => maxspeed).slice(0, segmentCount);
  const congestionSpans = groupIntoSpans(levels.map((level) => level && { level }));
  const delayS = route.duration - (route.duration_typical ?? route.duration);

  return {
    polyline: route.geometry,
    lengthM: Math.round(route.distance),
    durationS: Math.round(route.duration),
    trafficDelayS: getKnownDelayS(delayS, congestionSpans.length > 0),
    summary: route.legs[0]?.summary ?? '',
    steps,
    congestionSpans,
    speedLimitSpans: groupIntoSpans(
      speedLimits.map(({ speed, unit }) => (speed && unit ? { speed, unit } : null)),
    ),
    legs: [],
  };
}

/** Reduces a successful Directions response with polyline6 geometry to its one to three routes. */
export function parseDirections(body: unknown): RoutePath[] {
  const { routes } = parseProviderResponse(directionsSchema, body);
  if (routes.length === 0) throw new AppError('routing/NO_ROUTE');
  return routes.slice(0, MAX_ROUTE_COUNT).map(parseRoute);
}
