import type { Coordinate } from '@/domain/geo/coordinate';
import type { PlaceSearchRequest } from '@/domain/routing/contracts';
import { MAX_ROUTE_COUNT } from '@/domain/routing/limits';
import type { Place } from '@/domain/routing/place';
import type { RideStatus, TimetableEntry } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';

import { type Itinerary, parseItineraries } from './motisItineraries';
import { parsePlaces } from './motisPlaces';
import { parseRideStatus } from './motisTrips';
import { formatDegrees, type ProviderOptions, requestProvider } from './providerRequest';

/** The default list would add flights and ride sharing. `RAIL` includes subways. */
const TRANSIT_MODES = 'TRAM,FERRY,BUS,COACH,RAIL,FUNICULAR,AERIAL_LIFT,OTHER';
/** Exceeds `MAX_ROUTE_COUNT`, because cancelled itineraries are filtered out. */
const MAX_ITINERARY_COUNT = 5;
const PLAN_SEARCH_TIMEOUT_S = 10;
const PLAN_REQUEST_TIMEOUT_MS = (PLAN_SEARCH_TIMEOUT_S + 5) * SECOND_MS;

export interface TransitPlanner {
  fetchItineraries(origin: Coordinate, destination: Coordinate, departureAt: Date): Promise<Itinerary[]>;
  fetchRideStatus(entry: TimetableEntry): Promise<RideStatus | null>;
}

export interface Geocoder {
  searchPlaces(request: PlaceSearchRequest): Promise<Place[]>;
  fetchNearbyPlaces(coordinate: Coordinate): Promise<Place[]>;
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return [lat, lon].map(formatDegrees).join(',');
}

export function createMotisPlanner(options: ProviderOptions): TransitPlanner {
  const planOptions = { timeoutMs: PLAN_REQUEST_TIMEOUT_MS, ...options };
  return {
    fetchItineraries: (origin, destination, departureAt) =>
      requestProvider(planOptions, {
        operation: 'MOTIS plan request',
        path: '/api/v6/plan',
        query: {
          fromPlace: formatCoordinate(origin),
          toPlace: formatCoordinate(destination),
          time: departureAt.toISOString().replace(/\.\d+Z$/, 'Z'),
          transitModes: TRANSIT_MODES,
          numItineraries: String(MAX_ROUTE_COUNT),
          maxItineraries: String(MAX_ITINERARY_COUNT),
          detailedLegs: 'true',
          detailedTransfers: 'true',
          language: 'en',
          timeout: String(PLAN_SEARCH_TIMEOUT_S),
        },
        parseBody: parseItineraries,
      }),

    fetchRideStatus: (entry) =>
      requestProvider(options, {
        operation: 'MOTIS trip request',
        path: '/api/v6/trip',
        query: { tripId: entry.tripId, detailedLegs: 'false', language: 'en' },
        parseBody: (body) => parseRideStatus(body, entry),
      }),
  };
}

export function createMotisGeocoder(options: ProviderOptions): Geocoder {
  return {
    searchPlaces: ({ query, near }) =>
      requestProvider(options, {
        operation: 'MOTIS geocode request',
        path: '/api/v1/geocode',
        query: {
          text: query,
          ...(near && { place: formatCoordinate(near), placeBias: '1.5' }),
          numResults: '10',
          language: 'en',
        },
        parseBody: parsePlaces,
      }),

    fetchNearbyPlaces: (coordinate) =>
      requestProvider(options, {
        operation: 'MOTIS reverse geocode request',
        path: '/api/v1/reverse-geocode',
        query: { place: formatCoordinate(coordinate), numResults: '5' },
        parseBody: parsePlaces,
      }),
  };
}
