import type { Actor } from '@valhallajs/valhallajs';
import { Router } from 'express';
import { z } from 'zod';

import { coordinateSchema } from '@/domain/geo/coordinate';
import type { MotisMatch } from '@/functions/src/routing/providers/motisPlaces';

import { type BusLine, findDirectRides } from './busLines';
import { createBusItinerary, createWalkItinerary, type MotisItinerary } from './itineraries';
import { findPlacesByDistance, findPlacesByText } from './placeSearch';
import type { RegionPlace } from './regionPlaces';

const MAX_DIRECT_WALK_S = 1800;

const coordinateParameterSchema = z.string().transform((text) => {
  const [lat, lon] = text.split(',').map(Number);
  return coordinateSchema.parse({ lat, lon });
});

const reverseQuerySchema = z.object({ place: coordinateParameterSchema, numResults: z.coerce.number() });
const searchQuerySchema = reverseQuerySchema.partial({ place: true }).extend({ text: z.string() });
const planQuerySchema = z.object({
  fromPlace: coordinateParameterSchema,
  toPlace: coordinateParameterSchema,
  time: z.coerce.date(),
  numItineraries: z.coerce.number(),
});

const tripQuerySchema = z.object({ tripId: z.string() });

function convertToMatch({ vertices: _vertices, ...match }: RegionPlace): MotisMatch {
  return match;
}

/** Returns the itineraries for which Valhalla finds every leg, fastest first. */
async function collectItineraries(candidates: Promise<MotisItinerary>[]): Promise<MotisItinerary[]> {
  return (await Promise.allSettled(candidates))
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => first.duration - second.duration);
}

/** Stands in for MOTIS, with the region's named places and its direct bus rides, which run on time. */
export function createMotisApi(engine: Actor, places: RegionPlace[], busLines: BusLine[]): Router {
  const ridesByTripId = new Map<string, MotisItinerary['legs'][number]>();
  return Router()
    .get('/api/v1/geocode', (request, response) => {
      const { text, place = null, numResults } = searchQuerySchema.parse(request.query);
      response.json(findPlacesByText(places, text, place).slice(0, numResults).map(convertToMatch));
    })
    .get('/api/v1/reverse-geocode', (request, response) => {
      const { place, numResults } = reverseQuerySchema.parse(request.query);
      response.json(findPlacesByDistance(places, place).slice(0, numResults).map(convertToMatch));
    })
    .get('/api/v6/plan', async (request, response) => {
      const { fromPlace, toPlace, time, numItineraries } = planQuerySchema.parse(request.query);
      const journey = {
        origin: { ...fromPlace, name: 'START' },
        destination: { ...toPlace, name: 'END' },
        departureMs: time.getTime(),
      };
      const rides = findDirectRides(busLines, fromPlace, toPlace).slice(0, numItineraries);
      const [itineraries, walks] = await Promise.all([
        collectItineraries(rides.map((ride) => createBusItinerary(engine, journey, ride))),
        collectItineraries([createWalkItinerary(engine, journey)]),
      ]);
      for (const leg of itineraries.flatMap(({ legs }) => legs)) {
        if (leg.tripId) ridesByTripId.set(leg.tripId, leg);
      }
      response.json({ itineraries, direct: walks.filter(({ duration }) => duration <= MAX_DIRECT_WALK_S) });
    })
    .get('/api/v6/trip', (request, response) => {
      const { tripId } = tripQuerySchema.parse(request.query);
      const ride = ridesByTripId.get(tripId);
      if (ride) response.json({ duration: ride.duration, legs: [ride] });
      else response.status(404).json({ error: `No planned ride has tripId ${tripId}` });
    });
}
