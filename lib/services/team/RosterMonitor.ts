import type { AppError } from '@/domain/errors';
import type { LivePosition } from '@/domain/positions/livePosition';
import { INITIAL_ALERT_STATE, updateAlerts } from '@/domain/team/alerts';
import { countRegroupedMembers } from '@/domain/team/regroup';
import { type TeamMember, updateRoster } from '@/domain/team/roster';
import type { TeamSession } from '@/domain/team/teamSession';
import { SECOND_MS } from '@/domain/time';
import { subscribeToTeamPositions } from '@/lib/api/livePositions';
import type { GuidanceSession } from '@/lib/services/guidance/GuidanceSession';
import type { PositionPublisher } from '@/lib/services/positions/PositionPublisher';
import type { SessionContext } from '@/lib/services/sessionService';
import type { Unsubscribe } from '@/lib/utils/store';

import type { TeamAnnouncer } from './TeamAnnouncer';

/** A team of 50 delivers 17 positions a second, and each roster redraws the markers. */
const ROSTER_INTERVAL_MS = 500;
/** Statuses and alerts also change with time alone. */
const IDLE_ROSTER_INTERVAL_MS = 2 * SECOND_MS;
/** The listener also reports this phone's own writes, so this long without a snapshot means no connection. */
const CONNECTION_TIMEOUT_MS = 90 * SECOND_MS;
const MIN_AVERAGE_SPEED_MPS = 1;

export interface RosterDependencies {
  guidance: Pick<GuidanceSession, 'store'>;
  positionPublisher: Pick<PositionPublisher, 'getOwnPosition'>;
  teamAnnouncer: Pick<TeamAnnouncer, 'announceAlert'>;
}

interface RosterOwner {
  getSession: () => TeamSession;
  onRoster: (roster: TeamMember[]) => void;
  onError: (error: AppError) => void;
}

/** Turns the team's positions into a roster, at a bounded rate, and raises the alerts that follow from it. */
export class RosterMonitor {
  private positions: LivePosition[] = [];
  private roster: TeamMember[] = [];
  private alertState = INITIAL_ALERT_STATE;
  private completedStopId: string | null = null;
  private receivedAtMs = -Infinity;
  private refreshedAtMs = -Infinity;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly context: Pick<SessionContext, 'backend' | 'deviceStatus' | 'userId'>,
    private readonly dependencies: RosterDependencies,
    private readonly owner: RosterOwner,
  ) {}

  start(): void {
    this.unsubscribe = subscribeToTeamPositions(this.context.backend, this.owner.getSession().id, {
      onData: (positions) => {
        this.positions = positions;
        this.receivedAtMs = Date.now();
        this.requestRefresh();
      },
      onError: this.owner.onError,
    });
    this.requestRefresh();
  }

  stop(): void {
    this.unsubscribe?.();
    clearTimeout(this.refreshTimer);
  }

  /** Call it on each fix too, because Android suspends timers in the background. */
  requestRefresh(): void {
    const elapsedMs = performance.now() - this.refreshedAtMs;
    const isDue = elapsedMs >= ROSTER_INTERVAL_MS;
    clearTimeout(this.refreshTimer);
    this.refreshTimer = setTimeout(
      () => this.requestRefresh(),
      isDue ? IDLE_ROSTER_INTERVAL_MS : ROSTER_INTERVAL_MS - elapsedMs,
    );
    if (!isDue) return;
    this.refreshedAtMs = performance.now();
    this.refreshRoster(Date.now());
  }

  private refreshRoster(nowMs: number): void {
    const route = this.dependencies.guidance.store.getState().trip?.route;
    if (!route) return;
    const ownPosition = this.dependencies.positionPublisher.getOwnPosition();
    this.roster = updateRoster(this.roster, {
      session: this.owner.getSession(),
      userId: this.context.userId,
      positions: ownPosition ? [...this.positions, { ...ownPosition, at: new Date(nowMs) }] : this.positions,
      averageSpeedMps: Math.max(MIN_AVERAGE_SPEED_MPS, route.lengthM / Math.max(1, route.durationS)),
      nowMs,
    });
    this.owner.onRoster(this.roster);
    if (Number.isFinite(this.receivedAtMs)) this.raiseAlerts(nowMs);
  }

  private raiseAlerts(nowMs: number): void {
    const { teamAnnouncer } = this.dependencies;
    const isConnected =
      this.context.deviceStatus.getState().isOnline && nowMs - this.receivedAtMs < CONNECTION_TIMEOUT_MS;
    const { state, alert } = updateAlerts(this.alertState, { roster: this.roster, nowMs, isConnected });
    this.alertState = state;
    if (alert) teamAnnouncer.announceAlert(alert);

    const stopId = this.owner.getSession().regroupStop?.id ?? null;
    const { reachedCount, expectedCount } = countRegroupedMembers(this.roster);
    if (stopId !== this.completedStopId && reachedCount > 1 && reachedCount === expectedCount) {
      this.completedStopId = stopId;
      teamAnnouncer.announceAlert({ kind: 'regroupComplete' });
    }
  }
}
