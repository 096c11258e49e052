import { AppError } from '@/domain/errors';
import { getDistanceM } from '@/domain/geo/spherical';
import type { ViaPoint } from '@/domain/routing/routePlan';
import type { TeamRouteRequest } from '@/domain/team/contracts';
import { isAtStop } from '@/domain/team/regroup';
import { getTeamPlan, type RegroupStop } from '@/domain/team/teamSession';
import { dropViaPointsFarBehind, getDetourViaPoints, insertStop } from '@/domain/team/teamViaPoints';
import { SECOND_MS } from '@/domain/time';
import { updateTeamViaPoints } from '@/lib/api/teamSessions';
import type { GuidanceSession, GuidanceSessionState } from '@/lib/services/guidance/GuidanceSession';
import type { SessionContext } from '@/lib/services/sessionService';
import type { TeamMembership } from '@/lib/storage/formats/team';
import type { Unsubscribe } from '@/lib/utils/store';

const RETRY_DELAY_MS = 15 * SECOND_MS;

export interface PlanDependencies {
  guidance: Pick<GuidanceSession, 'store' | 'changePlan'>;
}

interface PlanOwner {
  getMembership: () => TeamMembership;
  onStopReached: (stopId: string) => void;
}

/** Synchronizes the user's route with the team's plan and, for the leader, the plan with their route. */
export class PlanSynchronizer {
  /** The regroup stop that the route leads to and that the user has yet to reach. */
  private routedStopId: string | null = null;
  private unsentDetour: TeamRouteRequest | null = null;
  private activity: 'idle' | 'replanning' | 'sendingDetour' = 'idle';
  private retryAtMs = 0;
  private subscriptions: Unsubscribe[] = [];

  /** `routedRevision` is the `planRevision` that the route was planned from, or null if that is unknown. */
  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: PlanDependencies,
    private readonly owner: PlanOwner,
    private routedRevision: number | null,
  ) {}

  start(): void {
    this.subscriptions = [
      this.dependencies.guidance.store.subscribe((state, previousState) => {
        this.detectDetour(state, previousState);
        this.synchronizePlan();
      }),
      this.context.deviceStatus.subscribe(() => {
        this.retryAtMs = 0;
        this.synchronizePlan();
      }),
    ];
    this.synchronizePlan();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
  }

  /** Runs on every fix, which repeats a failed request without a timer. */
  synchronizePlan(): void {
    const isRunning = this.subscriptions.length > 0;
    if (!isRunning) return;
    this.detectStopArrival();

    const canRequest = this.context.deviceStatus.getState().isOnline && Date.now() >= this.retryAtMs;
    if (this.activity !== 'idle' || !canRequest) return;
    if (this.needsReplan()) void this.runRequest('replanning', () => this.replanRoute());
    else if (this.unsentDetour) void this.runRequest('sendingDetour', () => this.sendDetour());
  }

  private getPendingStop(): RegroupStop | null {
    const { session, reachedStopId } = this.owner.getMembership();
    return session.regroupStop?.id === reachedStopId ? null : session.regroupStop;
  }

  private detectStopArrival(): void {
    const { routeIndex, progress } = this.dependencies.guidance.store.getState();
    const stop = this.getPendingStop();
    if (!stop || !routeIndex || !progress) return;
    if (!isAtStop(progress.position, stop, stop.id === this.routedStopId ? routeIndex.line : null)) return;
    if (stop.id === this.routedStopId) this.routedStopId = null;
    this.owner.onStopReached(stop.id);
  }

  private detectDetour({ trip, routeIndex }: GuidanceSessionState, previous: GuidanceSessionState): void {
    const { session } = this.owner.getMembership();
    if (!trip || !routeIndex || !previous.routeIndex || !previous.progress) return;
    const isReroute = trip.route.id !== previous.routeIndex.route.id && this.activity !== 'replanning';
    if (!isReroute || session.leaderId !== this.context.userId) return;

    const viaPoints = getDetourViaPoints((this.unsentDetour ?? session).viaPoints, {
      previousLine: previous.routeIndex.line,
      previousProgressM: previous.progress.progressM,
      routeIndex,
      routedViaPoints: trip.plan.viaPoints,
    });
    if (viaPoints) {
      this.unsentDetour = { teamSessionId: session.id, destination: trip.plan.destination, viaPoints };
    }
  }

  private needsReplan(): boolean {
    const { session } = this.owner.getMembership();
    const { trip, progress } = this.dependencies.guidance.store.getState();
    if (!trip || !progress) return false;
    if (getDistanceM(trip.plan.destination, session.routeDestination) > 0) return true;
    if (progress.hasArrived) return false;
    if ((this.getPendingStop()?.id ?? null) !== this.routedStopId) return true;
    return session.leaderId !== this.context.userId && session.planRevision !== this.routedRevision;
  }

  private async replanRoute(): Promise<void> {
    const { guidance } = this.dependencies;
    const { session } = this.owner.getMembership();
    const plan = getTeamPlan(session);
    const stop = this.getPendingStop();

    await guidance.changePlan(plan, (viaPointsAhead): ViaPoint[] => {
      const { routeIndex, progress } = guidance.store.getState();
      if (!routeIndex || !progress) return viaPointsAhead;
      const { line } = routeIndex;
      const viaPoints = dropViaPointsFarBehind(
        { ...plan, viaPoints: viaPointsAhead },
        line,
        progress.position,
      );
      return stop ? insertStop({ ...plan, viaPoints }, line, progress.position, stop) : viaPoints;
    });
    this.routedRevision = session.planRevision;
    this.routedStopId = stop?.id ?? null;
  }

  private async sendDetour(): Promise<void> {
    const detour = this.unsentDetour;
    if (detour) await updateTeamViaPoints(this.context.backend, detour);
    if (this.unsentDetour === detour) this.unsentDetour = null;
  }

  private async runRequest(
    activity: 'replanning' | 'sendingDetour',
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    this.activity = activity;
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof AppError)) this.context.errorReporter.reportError(error);
      this.retryAtMs = Date.now() + RETRY_DELAY_MS;
    }
    this.activity = 'idle';
    this.synchronizePlan();
  }
}
