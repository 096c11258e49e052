import { type AppError, hasErrorCode } from '@/domain/errors';
import type { TeamMember } from '@/domain/team/roster';
import { getSessionAlert } from '@/domain/team/sessionAlerts';
import type { TeamSession } from '@/domain/team/teamSession';
import { subscribeToTeamSession } from '@/lib/api/teamSessions';
import type { ProfileCache } from '@/lib/services/account/ProfileCache';
import type { PositionPublisher } from '@/lib/services/positions/PositionPublisher';
import type { SessionContext } from '@/lib/services/sessionService';
import type { TeamMembership } from '@/lib/storage/formats/team';
import type { Unsubscribe } from '@/lib/utils/store';

import { type PlanDependencies, PlanSynchronizer } from './PlanSynchronizer';
import { type RosterDependencies, RosterMonitor } from './RosterMonitor';

export type ActiveTeamDependencies = PlanDependencies &
  RosterDependencies & {
    profiles: Pick<ProfileCache, 'refreshProfile'>;
    positionPublisher: Pick<PositionPublisher, 'setTeamAudience'>;
  };

interface ActiveTeamOptions {
  membership: TeamMembership;
  /** The membership comes from a file, so the server may have changed it since. */
  isResumed: boolean;
  onMembership: (membership: TeamMembership) => void;
  onRoster: (roster: TeamMember[]) => void;
  /** The trip has ended, or the user has been removed from it. */
  onEnd: () => void;
}

/** This phone's part in one team trip: it publishes to the team and follows the team's session. */
export class ActiveTeam {
  private readonly rosterMonitor: RosterMonitor;
  private readonly planSynchronizer: PlanSynchronizer;
  private membership: TeamMembership;
  /** The listener can lag behind the response to a join, and report the session without the user. */
  private isAwaitingJoin: boolean;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: ActiveTeamDependencies,
    private readonly options: ActiveTeamOptions,
  ) {
    this.membership = options.membership;
    this.isAwaitingJoin = !options.isResumed;
    this.rosterMonitor = new RosterMonitor(context, dependencies, {
      getSession: () => this.membership.session,
      onRoster: options.onRoster,
      onError: (error) => this.handleListenerError(error),
    });
    this.planSynchronizer = new PlanSynchronizer(
      context,
      dependencies,
      { getMembership: () => this.membership, onStopReached: (stopId) => this.handleStopReached(stopId) },
      options.isResumed ? null : options.membership.session.planRevision,
    );
  }

  start(): void {
    this.updateMembership({});
    this.updateAudience();
    this.rosterMonitor.start();
    this.planSynchronizer.start();
    this.subscriptions = [
      this.dependencies.guidance.store.subscribe(() => this.rosterMonitor.requestRefresh()),
      subscribeToTeamSession(this.context.backend, this.membership.session.id, {
        onData: (session) => this.handleSession(session),
        onError: (error) => this.handleListenerError(error),
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.planSynchronizer.stop();
    this.rosterMonitor.stop();
  }

  private updateMembership(changes: Partial<TeamMembership>): void {
    this.membership = { ...this.membership, ...changes };
    // Alerts name members while no screen is mounted to load their profiles.
    this.membership.session.memberIds.forEach((id) => this.dependencies.profiles.refreshProfile(id));
    this.options.onMembership(this.membership);
  }

  private updateAudience(): void {
    const { session, reachedStopId } = this.membership;
    this.dependencies.positionPublisher.setTeamAudience({ teamSessionId: session.id, reachedStopId });
  }

  private handleSession(session: TeamSession | null): void {
    if (session?.state !== 'active') return this.options.onEnd();
    if (!session.memberIds.includes(this.context.userId)) {
      if (!this.isAwaitingJoin) this.options.onEnd();
      return;
    }

    this.isAwaitingJoin = false;
    const alert = getSessionAlert(this.membership.session, session);
    if (alert && session.leaderId !== this.context.userId) {
      this.dependencies.teamAnnouncer.announceAlert(alert);
    }
    this.updateMembership({ session });
    this.planSynchronizer.synchronizePlan();
    this.rosterMonitor.requestRefresh();
  }

  private handleStopReached(reachedStopId: string): void {
    this.updateMembership({ reachedStopId });
    this.updateAudience();
    this.dependencies.teamAnnouncer.announceAlert({ kind: 'stopReached' });
  }

  /** The SDK retries connection failures itself, so an error means that access to the team is gone. */
  private handleListenerError(error: AppError): void {
    if (!hasErrorCode(error, 'common/FORBIDDEN')) this.context.errorReporter.reportError(error);
    this.options.onEnd();
  }
}
