import { getElementAt } from '@/domain/array';
import type { LocationFix } from '@/domain/geo/fix';
import { getTravelHeadingDeg } from '@/domain/guidance/fixMatching';
import { mergeRideStatuses } from '@/domain/guidance/rideRefresh';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { getRefreshViaPoints, mergeTraffic } from '@/domain/guidance/trafficRefresh';
import type { PlannedTrip } from '@/domain/guidance/trip';
import { excludeViaPoints } from '@/domain/guidance/viaPointsAhead';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { Route } from '@/domain/routing/route';
import type { RoutePlan, ViaPoint } from '@/domain/routing/routePlan';
import type { Backend } from '@/lib/api/backend';
import { getRideStatus, planRoutes } from '@/lib/api/routing';
import type { SettingsStore } from '@/lib/services/account/SettingsStore';

/** The route requests that guidance makes. */
export class TripPlanner {
  constructor(
    private readonly backend: Backend,
    private readonly settings: Pick<SettingsStore, 'store'>,
  ) {}

  /** Plans from `fix` through `viaPointsAhead`, which are those of `plan` that the user has yet to pass. */
  async planFromFix(fix: LocationFix, plan: RoutePlan, viaPointsAhead: ViaPoint[]): Promise<PlannedTrip> {
    const origin = { ...fix, headingDeg: getTravelHeadingDeg(fix) };
    const { route, didDropViaPoints } = await this.requestRoute(origin, {
      ...plan,
      viaPoints: viaPointsAhead,
    });
    const viaPoints = didDropViaPoints ? [] : viaPointsAhead;
    return {
      route,
      plan: { ...plan, viaPoints },
      passedViaPoints: excludeViaPoints(plan.viaPoints, viaPoints),
      didDropViaPoints,
    };
  }

  /** Returns the indexed route with current traffic, or null if the provider chose other roads. */
  async refreshTraffic(index: RouteIndex, plan: RoutePlan, progressM: number): Promise<Route | null> {
    const viaPoints = getRefreshViaPoints(index, plan.viaPoints, progressM);
    const { route } = await this.requestRoute(getPointAlongLine(index.line, progressM), {
      ...plan,
      viaPoints,
    });
    return mergeTraffic(index, progressM, route);
  }

  /** Returns `route` with the live status of each ride that ends after `segmentIndex`, or null without any. */
  async refreshRides(route: Route, segmentIndex: number): Promise<Route | null> {
    const statuses = await Promise.all(
      route.legs.map(async ({ timetableEntry, endIndex }) =>
        timetableEntry && segmentIndex < endIndex ? getRideStatus(this.backend, timetableEntry) : null,
      ),
    );
    return statuses.some(Boolean) ? mergeRideStatuses(route, statuses) : null;
  }

  private async requestRoute(
    { lat, lon, headingDeg }: ViaPoint,
    plan: RoutePlan,
  ): Promise<{ route: Route; didDropViaPoints: boolean }> {
    const { routes, didDropViaPoints } = await planRoutes(this.backend, {
      origin: { lat, lon },
      headingDeg,
      plan,
      units: this.settings.store.getState().units,
      includesAlternatives: false,
    });
    return { route: getElementAt(routes, 0), didDropViaPoints };
  }
}
