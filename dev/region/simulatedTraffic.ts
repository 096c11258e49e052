import { createHash } from 'node:crypto';

import { z } from 'zod';

import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';

/** About 200 m. */
const CELL_SIZE_DEG = 0.002;

/** Chosen so that the three routes to Alder Lighthouse differ in time and in delay. */
const HASH_SEED = 1286;

const FREE_FLOW = { congestion: 10, slowdownFactor: 1 };

/** A grid cell has the first state whose `maxHashByte` is not below one byte of the cell's hash. */
const CONGESTED_STATES = [
  { maxHashByte: 4, congestion: 90, slowdownFactor: 4 },
  { maxHashByte: 17, congestion: 70, slowdownFactor: 2.5 },
  { maxHashByte: 40, congestion: 50, slowdownFactor: 1.5 },
];

export const singleLegRouteSchema = z.looseObject({
  geometry: z.string(),
  duration: z.number(),
  legs: z.tuple([
    z.looseObject({
      annotation: z.looseObject({ duration: z.array(z.number()) }),
      steps: z.array(z.looseObject({ duration: z.number() })),
    }),
  ]),
});
type SingleLegRoute = z.infer<typeof singleLegRouteSchema>;

/** Depends on the coordinate alone, so that every phone and every test run sees the same traffic. */
function getTrafficState({ lat, lon }: Coordinate): typeof FREE_FLOW {
  const cellId = [lat, lon].map((degrees) => Math.floor(degrees / CELL_SIZE_DEG)).join();
  const hashByte = createHash('sha256').update(`${HASH_SEED},${cellId}`).digest().readUInt8();
  return CONGESTED_STATES.find(({ maxHashByte }) => hashByte <= maxHashByte) ?? FREE_FLOW;
}

/** Adds the fields in which Mapbox reports traffic to a route from Valhalla. */
export function addSimulatedTraffic(route: SingleLegRoute): SingleLegRoute {
  const [leg] = route.legs;
  const states = decodePolyline(route.geometry).slice(0, -1).map(getTrafficState);
  const delayS = leg.annotation.duration.reduce(
    (sumS, durationS, index) => sumS + durationS * (getElementAt(states, index).slowdownFactor - 1),
    0,
  );
  const duration = route.duration + delayS;
  const slowdownFactor = route.duration > 0 ? duration / route.duration : 1;
  const annotation = { ...leg.annotation, congestion_numeric: states.map((state) => state.congestion) };
  const steps = leg.steps.map((step) => ({ ...step, duration: step.duration * slowdownFactor }));

  return {
    ...route,
    duration,
    duration_typical: route.duration,
    legs: [{ ...leg, duration, annotation, steps }],
  };
}
