import { AppError, hasErrorCode } from '@/domain/errors';
import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Announcement } from '@/domain/guidance/announcement';
import {
  createGuidanceState,
  createReroutedState,
  type GuidanceState,
} from '@/domain/guidance/guidanceState';
import { OFF_ROUTE_DURATION_MS, ROUTE_REFRESH_INTERVAL_MS } from '@/domain/guidance/limits';
import { createRouteIndex, type RouteIndex } from '@/domain/guidance/routeIndex';
import { isNextRideUnavailable } from '@/domain/guidance/transitRide';
import type { PlannedTrip, Trip } from '@/domain/guidance/trip';
import { getTripProgress, type TripProgress } from '@/domain/guidance/tripProgress';
import { updateGuidance } from '@/domain/guidance/updateGuidance';
import { excludeViaPoints, getRemainingViaPoints, getViaPointsAhead } from '@/domain/guidance/viaPointsAhead';
import { isMotorizedMode, type RoutePlan, type ViaPoint } from '@/domain/routing/routePlan';
import type { SessionContext } from '@/lib/services/sessionService';

import type { TripPlanner } from './TripPlanner';
import type { StoredTrip } from './TripStorage';

export interface TripSnapshot {
  trip: Trip;
  routeIndex: RouteIndex;
  progress: TripProgress;
  isRerouting: boolean;
  didDropViaPoints: boolean;
}

/** Changes the via points that are ahead, for example to add a stop that is behind the user. */
export type ViaPointEditor = (viaPointsAhead: ViaPoint[]) => ViaPoint[];

interface ActiveTripDependencies extends Pick<SessionContext, 'deviceStatus' | 'errorReporter'> {
  planner: TripPlanner;
  /** Resolves once the update is saved and its announcements have started. */
  onUpdate: (snapshot: TripSnapshot, announcements: Announcement[]) => Promise<void>;
}

/** Runs guidance for one trip. Fixes drive its requests, because Android suspends timers in the background. */
export class ActiveTrip {
  private trip: Trip;
  private index: RouteIndex;
  private state: GuidanceState;
  /** The newest request for a route. The responses to earlier ones are discarded. */
  private routeRequest: Promise<PlannedTrip> | null = null;
  private rerouteRetryAtMs = 0;
  private refreshedAtMs: number | null = null;

  constructor(
    { trip, progressM }: StoredTrip,
    private didDropViaPoints: boolean,
    private readonly dependencies: ActiveTripDependencies,
  ) {
    this.trip = trip;
    this.index = createRouteIndex(trip.route);
    this.state = createGuidanceState(this.index, progressM);
  }

  publishUpdate(announcements: Announcement[] = []): Promise<void> {
    const snapshot = {
      trip: this.trip,
      routeIndex: this.index,
      progress: getTripProgress(this.index, this.state, Date.now()),
      isRerouting: this.routeRequest !== null,
      didDropViaPoints: this.didDropViaPoints,
    };
    return this.dependencies.onUpdate(snapshot, announcements);
  }

  async handleFix(fix: LocationFix): Promise<void> {
    const canRequest = this.dependencies.deviceStatus.getState().isOnline && this.routeRequest === null;
    const canReroute = canRequest && fix.timestampMs >= this.rerouteRetryAtMs;
    const { state, announcements, needsReroute } = updateGuidance(this.index, this.state, fix, canReroute);
    this.state = state;

    const tasks = [this.publishUpdate(announcements)];
    if (needsReroute) tasks.push(this.requestReroute(fix));
    else if (canRequest) tasks.push(this.refreshRouteIfDue(fix));
    await Promise.all(tasks);
  }

  attachChat(chatId: string | null): void {
    if (chatId === this.trip.chatId) return;
    this.trip = { ...this.trip, chatId };
    void this.publishUpdate();
  }

  switchRoute(plannedTrip: PlannedTrip, progressM: number): void {
    this.setRoute(plannedTrip);
    this.state = createGuidanceState(this.index, progressM);
    this.routeRequest = null;
    void this.publishUpdate();
  }

  /** Replaces the route with one from `fix`. If the request fails, it rejects and the route is unchanged. */
  async changePlan(plan: RoutePlan, fix: LocationFix, editViaPoints?: ViaPointEditor): Promise<void> {
    const viaPoints = this.getViaPointsAhead(plan, fix);
    const request = this.dependencies.planner.planFromFix(fix, plan, editViaPoints?.(viaPoints) ?? viaPoints);
    this.routeRequest = request;
    void this.publishUpdate();
    let announcements: Announcement[] = [];
    try {
      const plannedTrip = await request;
      if (this.routeRequest === request) {
        announcements = this.replaceRoute(plannedTrip, this.state.lastFix ?? fix);
      }
    } finally {
      if (this.routeRequest === request) this.routeRequest = null;
      await this.publishUpdate(announcements);
    }
  }

  private getViaPointsAhead(plan: RoutePlan, fix: LocationFix): ViaPoint[] {
    // Progress along the current route does not apply to a plan with another destination.
    if (getDistanceM(plan.destination, this.trip.plan.destination) > 0) return getViaPointsAhead(plan, fix);
    const viaPoints = excludeViaPoints(plan.viaPoints, this.trip.passedViaPoints);
    return getRemainingViaPoints(viaPoints, this.index.line, this.state.progressM, fix);
  }

  private setRoute({ route, plan, passedViaPoints, didDropViaPoints = false }: PlannedTrip): void {
    this.index = createRouteIndex(route);
    this.trip = { ...this.trip, route, plan, passedViaPoints };
    this.didDropViaPoints = didDropViaPoints;
  }

  private replaceRoute(plannedTrip: PlannedTrip, fix: LocationFix): Announcement[] {
    this.setRoute(plannedTrip);
    this.refreshedAtMs = fix.timestampMs;
    const { state, announcements } = updateGuidance(
      this.index,
      createReroutedState(this.index, this.state),
      fix,
      false,
    );
    this.state = state;
    return announcements;
  }

  private async requestReroute(fix: LocationFix): Promise<void> {
    const { plan, passedViaPoints } = this.trip;
    try {
      await this.changePlan({ ...plan, viaPoints: [...passedViaPoints, ...plan.viaPoints] }, fix);
    } catch (error) {
      this.reportUnexpectedError(error);
      // These errors are transient, so a retry from the same position can succeed.
      if (hasErrorCode(error, 'common/UNREACHABLE', 'routing/UNAVAILABLE')) {
        this.state = { ...this.state, lastRerouteFix: null };
        this.rerouteRetryAtMs = fix.timestampMs + OFF_ROUTE_DURATION_MS;
      }
    }
  }

  private async refreshRouteIfDue(fix: LocationFix): Promise<void> {
    this.refreshedAtMs ??= fix.timestampMs;
    const isDue = fix.timestampMs - this.refreshedAtMs >= ROUTE_REFRESH_INTERVAL_MS;
    if (!isDue || this.state.deviationStartMs !== null || this.state.hasArrived) return;

    this.refreshedAtMs = fix.timestampMs;
    // The refresh comes first, so that a late vehicle does not count as missed.
    await this.refreshRoute();
    if (this.routeRequest === null && isNextRideUnavailable(this.index, this.state, Date.now())) {
      await Promise.all([this.publishUpdate([{ kind: 'rerouting' }]), this.requestReroute(fix)]);
    }
  }

  /** Updates the route's traffic or the status of its rides. A walk or a cycle route has neither. */
  private async refreshRoute(): Promise<void> {
    const { index, state, trip } = this;
    const { planner } = this.dependencies;
    try {
      const route = isMotorizedMode(trip.plan.mode)
        ? await planner.refreshTraffic(index, trip.plan, state.progressM)
        : await planner.refreshRides(trip.route, state.segmentIndex);
      if (!route || this.index !== index) return;
      this.index = createRouteIndex(route, index.line);
      this.trip = { ...this.trip, route };
      await this.publishUpdate();
    } catch (error) {
      this.reportUnexpectedError(error);
    }
  }

  private reportUnexpectedError(error: unknown): void {
    if (!(error instanceof AppError)) this.dependencies.errorReporter.reportError(error);
  }
}
