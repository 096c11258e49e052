import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const OFF_ROUTE_DISTANCE_M = 50;
export const OFF_ROUTE_DURATION_MS = 10 * SECOND_MS;

/** Applies to a ride without a detailed shape, whose vehicle does not follow the drawn line. */
export const COARSE_SHAPE_OFF_ROUTE_DISTANCE_M = 500;

/** How far the user moves between two reroute requests. The same position gives the same response. */
export const MIN_REROUTE_DISTANCE_M = 50;

export const ARRIVAL_RADIUS_M = 50;

/** The last part of a route, where being within `ARRIVAL_RADIUS_M` of the destination counts as arriving. */
export const FINAL_APPROACH_LENGTH_M = 120;

/** How often a trip's traffic, or the status of its rides, is refreshed. */
export const ROUTE_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Until this long after its departure time, a vehicle that the user has not boarded may only be late. */
export const MISSED_RIDE_DELAY_MS = 3 * MINUTE_MS;

/** Within this distance the user is at a stop. It covers a platform and the error of a fix. */
export const STOP_RADIUS_M = 40;
