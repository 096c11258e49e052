import { z } from 'zod';

import { defineContract, type RequestOf, type ResponseOf } from '@/domain/callable';
import { coordinateSchema } from '@/domain/geo/coordinate';
import { unitSystemSchema } from '@/domain/settings';
import { createTextSchema } from '@/domain/text';

import { MAX_PLACE_QUERY_LENGTH, MAX_ROUTE_COUNT, MIN_PLACE_QUERY_LENGTH } from './limits';
import { placeSchema } from './place';
import { routeSchema } from './route';
import { headingSchema, routePlanSchema } from './routePlan';
import { rideStatusSchema, timetableEntrySchema } from './transitLeg';

export const planRoutesContract = defineContract({
  name: 'planRoutes',
  requestSchema: z.object({
    origin: coordinateSchema,
    /** Null while standing still. */
    headingDeg: headingSchema.nullable(),
    plan: routePlanSchema,
    /** Affects the wording of voice prompts only. */
    units: unitSystemSchema,
    /** A plan with via points has no alternatives. */
    includesAlternatives: z.boolean(),
  }),
  responseSchema: z.object({
    /** The recommended route is first. */
    routes: z.array(routeSchema).min(1).max(MAX_ROUTE_COUNT),
    /** No route passes the plan's via points, so these routes go straight to its destination. */
    didDropViaPoints: z.boolean(),
  }),
});
export type RouteRequest = RequestOf<typeof planRoutesContract>;
export type PlannedRoutes = ResponseOf<typeof planRoutesContract>;

export const getRideStatusContract = defineContract({
  name: 'getRideStatus',
  requestSchema: timetableEntrySchema,
  /** Null if the vehicle's trip no longer has the ride's stops. */
  responseSchema: rideStatusSchema.nullable(),
});

export const placeQuerySchema = createTextSchema(MIN_PLACE_QUERY_LENGTH, MAX_PLACE_QUERY_LENGTH);

export const searchPlacesContract = defineContract({
  name: 'searchPlaces',
  requestSchema: z.object({
    query: placeQuerySchema,
    /** Results near this coordinate rank higher. */
    near: coordinateSchema.nullable(),
  }),
  responseSchema: z.array(placeSchema),
});
export type PlaceSearchRequest = RequestOf<typeof searchPlacesContract>;

export const reverseGeocodeContract = defineContract({
  name: 'reverseGeocode',
  requestSchema: z.object({ coordinate: coordinateSchema }),
  responseSchema: placeSchema.nullable(),
});
