import { randomUUID } from 'node:crypto';

import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import { getElementAt } from '@/domain/array';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { BusLine } from './busLines';

const BUS_INTERVAL_MS = 5 * MINUTE_MS;
const STOP_DWELL_S = 20;

const engineRouteSchema = z.object({
  geometry: z.string(),
  legs: z.array(z.object({ duration: z.number() })),
});
const engineResponseSchema = z.object({ routes: z.tuple([engineRouteSchema]) });

export interface Journey {
  origin: NamedCoordinate;
  destination: NamedCoordinate;
  departureMs: number;
}

interface Movement {
  stops: NamedCoordinate[];
  polyline: string;
  /** The time from the first stop to each stop. */
  offsetsMs: number[];
  durationMs: number;
}

async function routeMovement(
  engine: Actor,
  costing: 'pedestrian' | 'bus',
  stops: NamedCoordinate[],
): Promise<Movement> {
  const locations = stops.map(({ lat, lon }) => ({ lat, lon, search_cutoff: 1000 }));
  const body = await engine.route({ locations, costing, format: 'osrm', shape_format: 'polyline6' });
  const [route] = engineResponseSchema.parse(body).routes;

  let durationMs = 0;
  const arrivalOffsetsMs = route.legs.map(({ duration }) => {
    durationMs += Math.round(duration + (costing === 'bus' ? STOP_DWELL_S : 0)) * SECOND_MS;
    return durationMs;
  });
  return { stops, polyline: route.geometry, offsetsMs: [0, ...arrivalOffsetsMs], durationMs };
}

function createLeg(mode: 'WALK' | 'BUS', movement: Movement, startMs: number): Record<string, unknown> {
  const stops = movement.stops.map((stop, index) => {
    const time = new Date(startMs + getElementAt(movement.offsetsMs, index));
    return { ...stop, arrival: time, departure: time, scheduledArrival: time, scheduledDeparture: time };
  });
  const endTime = new Date(startMs + movement.durationMs);
  return {
    mode,
    duration: movement.durationMs / SECOND_MS,
    startTime: new Date(startMs),
    endTime,
    scheduledEndTime: endTime,
    realTime: mode === 'BUS',
    from: stops[0],
    intermediateStops: stops.slice(1, -1),
    to: stops.at(-1),
    legGeometry: { points: movement.polyline, precision: 6 },
  };
}

/** An itinerary in the format of MOTIS. */
export interface MotisItinerary {
  duration: number;
  legs: { tripId?: string; [field: string]: unknown }[];
}

export async function createWalkItinerary(engine: Actor, journey: Journey): Promise<MotisItinerary> {
  const walk = await routeMovement(engine, 'pedestrian', [journey.origin, journey.destination]);
  return { duration: walk.durationMs / SECOND_MS, legs: [createLeg('WALK', walk, journey.departureMs)] };
}

/** Walks to the first stop of the ride, in time for its next departure, and on from its last stop. */
export async function createBusItinerary(
  engine: Actor,
  { origin, destination, departureMs }: Journey,
  { tags, stops }: BusLine,
): Promise<MotisItinerary> {
  const [access, ride, egress] = await Promise.all([
    routeMovement(engine, 'pedestrian', [origin, ...stops.slice(0, 1)]),
    routeMovement(engine, 'bus', stops),
    routeMovement(engine, 'pedestrian', [...stops.slice(-1), destination]),
  ]);
  const boardingMs = Math.ceil((departureMs + access.durationMs) / BUS_INTERVAL_MS) * BUS_INTERVAL_MS;

  return {
    duration: (access.durationMs + ride.durationMs + egress.durationMs) / SECOND_MS,
    legs: [
      createLeg('WALK', access, boardingMs - access.durationMs),
      {
        ...createLeg('BUS', ride, boardingMs),
        tripId: randomUUID(),
        displayName: tags.ref,
        headsign: tags.to,
        agencyName: tags.operator,
        routeColor: tags.colour?.replace('#', ''),
      },
      createLeg('WALK', egress, boardingMs + ride.durationMs),
    ],
  };
}
