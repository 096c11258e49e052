import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import type { TripOptions } from '@/domain/guidance/trip';
import type { Route } from '@/domain/routing/route';
import { createSharedPlan, getRouteViaPoints } from '@/domain/routing/viaPoints';
import type { TeamMember } from '@/domain/team/roster';
import { getTeamPlan, type TeamSession } from '@/domain/team/teamSession';
import { isTripComplete } from '@/domain/team/tripCompletion';
import { changeTeamDestination, joinTeam, setRegroupStop, startTeam } from '@/lib/api/teamSessions';
import type { GuidanceSession } from '@/lib/services/guidance/GuidanceSession';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type TeamMembership, teamMembershipFormat } from '@/lib/storage/formats/team';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { ActiveTeam, type ActiveTeamDependencies } from './ActiveTeam';
import type { DepartureQueue } from './DepartureQueue';
import type { TeamAnnouncer } from './TeamAnnouncer';

export interface TeamState {
  /** The trip that this phone is travelling with. */
  session: TeamSession | null;
  roster: TeamMember[];
}

type TeamDependencies = ActiveTeamDependencies & {
  guidance: Pick<GuidanceSession, 'planRoute' | 'startTrip' | 'resumeTrip' | 'attachChat'>;
  teamDepartures: Pick<DepartureQueue, 'enqueueDeparture' | 'sendDepartures'>;
  teamAnnouncer: Pick<TeamAnnouncer, 'clearAlert'>;
};

const NO_TEAM: TeamState = { session: null, roster: [] };

/**
 * The user's team membership. It belongs to one guidance trip: ending or replacing that trip leaves the
 * team, and resuming it after a restart rejoins. The end of the team does not end the trip.
 */
export class TeamService implements SessionService {
  private readonly state = createStore<TeamState>(() => NO_TEAM);
  private readonly file: JsonFile<TeamMembership>;
  /** Set without `activeTeam` after a restart, until the user rejoins or leaves. */
  private membership: TeamMembership | null = null;
  private activeTeam: ActiveTeam | null = null;
  /** A start whose response was lost is retried with the same session id. */
  private lastStart: { key: string; teamSessionId: string } | null = null;
  private isEnteringTeam = false;
  private unsubscribeFromGuidance: Unsubscribe | null = null;
  readonly store: ReadableStore<TeamState> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: TeamDependencies,
  ) {
    this.file = context.storage.openFile(teamMembershipFormat);
  }

  async start(): Promise<void> {
    this.membership = await this.file.readValue();
    this.unsubscribeFromGuidance = this.dependencies.guidance.store.subscribe(({ trip }) => {
      if (!this.membership) return;
      const isTeamTrip = trip?.id === this.membership.tripId;
      if (this.activeTeam && !isTeamTrip) this.leaveTeam();
      else if (!this.activeTeam && isTeamTrip) this.activateTeam(this.membership, true);
    });
  }

  stop(): void {
    this.unsubscribeFromGuidance?.();
    this.unsubscribeFromGuidance = null;
    this.activeTeam?.stop();
  }

  async prepareSignOut(): Promise<void> {
    this.leaveTeam();
    if (this.context.deviceStatus.getState().isOnline) {
      await this.dependencies.teamDepartures.sendDepartures();
    }
  }

  /** Starts guidance on `route` as the leader of a new team. If it rejects, no guidance has started. */
  async startTeam(chatId: string, { route, plan, isRecording }: TripOptions): Promise<void> {
    const key = `${chatId}/${route.id}`;
    if (this.lastStart?.key !== key) this.lastStart = { key, teamSessionId: this.context.createId() };
    const { teamSessionId } = this.lastStart;
    const teamPlan = createSharedPlan(plan, route);

    const { backend, userId } = this.context;
    const currentSession = this.state.getState().session;
    // A chat has one trip at a time, so its leader has to end the current one first.
    if (currentSession?.chatId === chatId && currentSession.leaderId === userId) this.leaveTeam();
    await this.dependencies.teamDepartures.sendDepartures();
    const session = await this.awaitEntry(startTeam(backend, { teamSessionId, chatId, plan: teamPlan }));
    this.lastStart = null;
    this.startTeamTrip(session, { route, plan: teamPlan, isRecording });
  }

  /** Joins or rejoins from wherever the user is. It plans first, so that a failure changes nothing. */
  async joinTeam(session: TeamSession, { isRecording }: Pick<TripOptions, 'isRecording'>): Promise<void> {
    const { guidance, teamDepartures } = this.dependencies;
    if (this.membership?.session.id === session.id) {
      if (guidance.store.getState().interruptedTrip?.trip.id === this.membership.tripId) {
        guidance.resumeTrip();
      }
      if (this.activeTeam) return;
    }

    const [plannedTrip] = await Promise.all([
      guidance.planRoute(getTeamPlan(session)),
      teamDepartures.sendDepartures(),
    ]);
    const { memberIds } = await this.awaitEntry(joinTeam(this.context.backend, session.id));
    // The route follows `session`; the listener delivers any later change to the plan.
    this.startTeamTrip({ ...session, memberIds }, { ...plannedTrip, isRecording });
  }

  /** Takes effect at once, also offline, and guidance continues. For the leader it ends the trip. */
  leaveTeam(teamSessionId = this.membership?.session.id): void {
    if (teamSessionId === undefined) return;
    this.dependencies.teamDepartures.enqueueDeparture(teamSessionId);
    if (teamSessionId === this.membership?.session.id) this.clearMembership();
  }

  /** Null clears the stop. */
  async setRegroupStop(place: NamedCoordinate | null): Promise<void> {
    const session = this.getActiveSession();
    // Rejects a stop without a road to it, which would make every phone drop all of its via points.
    // A transit plan has none to lose.
    if (place && session.mode !== 'transit') await this.planRouteTo(place, session);
    const stop = place && { ...place, id: this.context.createId() };
    await setRegroupStop(this.context.backend, { teamSessionId: session.id, stop });
  }

  async changeDestination(destination: NamedCoordinate): Promise<void> {
    const session = this.getActiveSession();
    const viaPoints = getRouteViaPoints(await this.planRouteTo(destination, session));
    await changeTeamDestination(this.context.backend, { teamSessionId: session.id, destination, viaPoints });
  }

  /** During `request` the server removes the user from their previous team, which needs no announcement. */
  private async awaitEntry(request: Promise<TeamSession>): Promise<TeamSession> {
    this.isEnteringTeam = true;
    try {
      return await request;
    } finally {
      this.isEnteringTeam = false;
    }
  }

  private async planRouteTo(destination: NamedCoordinate, session: TeamSession): Promise<Route> {
    const plan = { ...getTeamPlan(session), destination, viaPoints: [] };
    return (await this.dependencies.guidance.planRoute(plan)).route;
  }

  private getActiveSession(): TeamSession {
    const { session } = this.state.getState();
    if (!session) throw new AppError('team/ENDED');
    return session;
  }

  private startTeamTrip(session: TeamSession, options: TripOptions): void {
    const { guidance } = this.dependencies;
    const hasSignedOut = this.unsubscribeFromGuidance === null;
    // After two joins in parallel, the second trip would replace the first and so leave the team.
    if (hasSignedOut || this.state.getState().session?.id === session.id) return;

    guidance.startTrip({ ...options, chatId: session.chatId });
    const { trip } = guidance.store.getState();
    if (trip) this.activateTeam({ tripId: trip.id, session, reachedStopId: null }, false);
  }

  private activateTeam(membership: TeamMembership, isResumed: boolean): void {
    const { teamAnnouncer } = this.dependencies;
    teamAnnouncer.clearAlert();
    this.activeTeam = new ActiveTeam(this.context, this.dependencies, {
      membership,
      isResumed,
      onMembership: (newMembership) => this.saveMembership(newMembership),
      onRoster: (roster) => this.handleRoster(roster),
      onEnd: () => {
        this.clearMembership();
        if (!this.isEnteringTeam) teamAnnouncer.announceAlert({ kind: 'ended' });
      },
    });
    this.activeTeam.start();
  }

  private handleRoster(roster: TeamMember[]): void {
    if (isTripComplete(roster, Date.now())) this.leaveTeam();
    else this.state.setState({ roster });
  }

  private saveMembership(membership: TeamMembership): void {
    this.membership = membership;
    this.state.setState({ session: membership.session });
    this.file.writeValue(membership).catch(this.context.errorReporter.reportError);
  }

  private clearMembership(): void {
    const { guidance, positionPublisher, teamAnnouncer } = this.dependencies;
    this.activeTeam?.stop();
    this.activeTeam = null;
    this.membership = null;
    positionPublisher.setTeamAudience(null);
    teamAnnouncer.clearAlert();
    // After arrival, an attached chat is what keeps guidance and the GPS running.
    if (guidance.store.getState().progress?.hasArrived) guidance.attachChat(null);
    this.state.setState(NO_TEAM);
    this.file.deleteFile().catch(this.context.errorReporter.reportError);
  }
}
