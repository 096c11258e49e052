import type { RoutePath } from '@/domain/routing/route';
import type { RoutePlan, ViaPoint } from '@/domain/routing/routePlan';
import type { UnitSystem } from '@/domain/settings';
import type { TravelMode } from '@/domain/travelMode';

export const HEADING_TOLERANCE_DEG = 45;

export type StreetMode = Exclude<TravelMode, 'transit'>;

export interface Waypoint extends ViaPoint {
  /** How far the point may move to reach a road. */
  snapRadiusM: number;
  /** False for the origin and the destination. A section of a long plan starts or ends at a via point. */
  isViaPoint: boolean;
}

export interface StreetRouteRequest extends Pick<RoutePlan, 'avoidsMotorways' | 'avoidsTolls'> {
  mode: StreetMode;
  /** In order, with both ends. */
  waypoints: Waypoint[];
  units: UnitSystem;
  includesAlternatives: boolean;
}

export interface StreetRouter {
  /** Resolves with one to three paths, the recommended one first. */
  fetchPaths(request: StreetRouteRequest): Promise<RoutePath[]>;
}
