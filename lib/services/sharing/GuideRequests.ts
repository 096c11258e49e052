import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/domain/errors';
import type { PlannedTrip } from '@/domain/guidance/trip';
import { createDirectPlan } from '@/domain/routing/routePlan';
import type { GuideRequest } from '@/domain/sharing/guideRequest';
import { isSharingWith } from '@/domain/sharing/viewers';
import { fetchGuideRequest } from '@/lib/api/guideRequests';
import type { ProfileCache } from '@/lib/services/account/ProfileCache';
import type { SettingsStore } from '@/lib/services/account/SettingsStore';
import type { AudioQueue } from '@/lib/services/audio/AudioQueue';
import type { GuidanceSession } from '@/lib/services/guidance/GuidanceSession';
import type { StoredTrip } from '@/lib/services/guidance/TripStorage';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import type { TeamService } from '@/lib/services/team/TeamService';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';
import { i18n } from '@/locales';

import { GuideInbox } from './GuideInbox';
import type { LocationSharing } from './LocationSharing';

/** A request that the user has to accept or decline. */
export type GuidePrompt = { request: GuideRequest; senderName: string } & (
  { reason: 'teamLeader' | 'teamMember' } | { reason: 'failure'; error: unknown }
);

export interface GuidedTrip {
  request: GuideRequest;
  /** The route that the user was following before, if any. */
  previousTrip: StoredTrip | null;
}

interface GuideState {
  prompt: GuidePrompt | null;
  guidedTrip: GuidedTrip | null;
}

interface Dependencies {
  settings: Pick<SettingsStore, 'store'>;
  profiles: Pick<ProfileCache, 'getProfile'>;
  audioQueue: Pick<AudioQueue, 'speakText'>;
  guidance: Pick<GuidanceSession, 'store' | 'planRoute' | 'startTrip' | 'switchRoute' | 'endTrip'>;
  team: Pick<TeamService, 'store' | 'leaveTeam'>;
  sharing: Pick<LocationSharing, 'store'>;
}

/** Starts navigation to the places that friends send as guides, while the app is in the foreground. */
export class GuideRequests implements SessionService {
  private readonly state = createStore<GuideState>(() => ({ prompt: null, guidedTrip: null }));
  private readonly inbox: GuideInbox;
  /** The request that is being started, or whose prompt is unanswered. */
  private currentRequest: GuideRequest | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isStopped = false;
  readonly store: ReadableStore<GuideState> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: Dependencies,
  ) {
    this.inbox = new GuideInbox(context);
  }

  async start(): Promise<void> {
    const { sharing, guidance } = this.dependencies;
    await this.inbox.loadAnswers();
    this.subscriptions = [
      this.inbox.subscribeToRequests(() => this.handleNextRequest()),
      sharing.store.subscribe(() => this.handleNextRequest()),
      this.context.deviceStatus.subscribe(() => {
        this.inbox.reportStarts();
        this.handleNextRequest();
      }),
      guidance.store.subscribe(({ trip }, previousState) => {
        if (trip?.id !== previousState.trip?.id) this.state.setState({ guidedTrip: null });
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Handles the request of a tapped push, even a declined one. Rejects if it has expired or was used. */
  async openRequest(requestId: string): Promise<void> {
    const request = await fetchGuideRequest(this.context.backend, requestId);
    if (this.currentRequest || this.state.getState().guidedTrip?.request.id === requestId) return;
    if (!request || !this.inbox.isStartable(request)) throw new AppError('sharing/GUIDE_REQUEST_EXPIRED');
    await this.handleRequest(request);
  }

  /** Rejects if an accepted request has expired, or started on another phone, while the prompt was shown. */
  async answerPrompt(isAccepted: boolean): Promise<void> {
    const request = this.state.getState().prompt?.request;
    if (!request) return;
    this.state.setState({ prompt: null });
    if (isAccepted) await this.startRequest(request);
    else this.finishRequest(request, { isStarted: false });
  }

  /** Returns to the previous route, or ends navigation if there was none. It needs no connection. */
  cancelGuidedTrip(): void {
    const { guidance } = this.dependencies;
    const { guidedTrip } = this.state.getState();
    if (!guidedTrip) return;
    const { previousTrip } = guidedTrip;
    if (previousTrip) guidance.switchRoute(previousTrip.trip, previousTrip.progressM);
    else guidance.endTrip();
    this.state.setState({ guidedTrip: null });
  }

  private handleNextRequest(): void {
    if (this.currentRequest || !this.context.deviceStatus.getState().isForeground) return;
    const { viewers } = this.dependencies.sharing.store.getState();
    const request = this.inbox
      .getOpenRequests()
      .find(({ fromFriendId }) => isSharingWith(viewers, fromFriendId));
    if (!request) return;
    this.handleRequest(request).catch((error: unknown) => {
      if (!hasErrorCode(error, 'sharing/GUIDE_REQUEST_EXPIRED')) {
        this.context.errorReporter.reportError(error);
      }
    });
  }

  private async handleRequest(request: GuideRequest): Promise<void> {
    this.currentRequest = request;
    const teamSession = this.dependencies.team.store.getState().session;
    if (!teamSession) return this.startRequest(request);

    const reason = teamSession.leaderId === this.context.userId ? 'teamLeader' : 'teamMember';
    this.state.setState({ prompt: { request, reason, senderName: await this.getSenderName(request) } });
  }

  /** Changes nothing, the team included, until the server has granted the claim and planned the route. */
  private async startRequest(request: GuideRequest): Promise<void> {
    const { guidance, settings, team } = this.dependencies;
    const { defaultMode, avoidsMotorways, avoidsTolls } = settings.store.getState();
    const plan = { ...createDirectPlan(request.destination, defaultMode), avoidsMotorways, avoidsTolls };
    const wasInTeam = team.store.getState().session !== null;

    try {
      const [plannedTrip] = await Promise.all([guidance.planRoute(plan), this.inbox.claimRequest(request)]);
      if (this.isStopped) return;
      const hasJoinedTeam = !wasInTeam && team.store.getState().session !== null;
      if (hasJoinedTeam) await this.handleRequest(request);
      else this.startGuidedTrip(request, plannedTrip);
    } catch (error) {
      if (hasErrorCode(error, 'sharing/GUIDE_REQUEST_EXPIRED')) {
        this.finishRequest(request, { isStarted: false });
        throw error;
      }
      const senderName = await this.getSenderName(request);
      this.state.setState({ prompt: { request, senderName, reason: 'failure', error } });
    }
  }

  private startGuidedTrip(request: GuideRequest, plannedTrip: PlannedTrip): void {
    const { guidance, team } = this.dependencies;
    // A team that was not rejoined after a restart is not left: the user was not asked about it.
    if (team.store.getState().session) team.leaveTeam();
    const { trip, progress } = guidance.store.getState();
    const previousTrip =
      trip && progress && !progress.hasArrived ? { trip, progressM: progress.progressM } : null;

    // A trip continues on the new route, and its recording and attached chat with it.
    if (trip) guidance.switchRoute(plannedTrip);
    else guidance.startTrip({ ...plannedTrip, isRecording: false });
    this.state.setState({ guidedTrip: { request, previousTrip } });
    this.finishRequest(request, { isStarted: true });
    this.announceSender(request).catch(this.context.errorReporter.reportError);
  }

  private async announceSender(request: GuideRequest): Promise<void> {
    const { settings, audioQueue } = this.dependencies;
    if (!settings.store.getState().isVoiceEnabled) return;
    const values = { name: await this.getSenderName(request), place: request.destination.name };
    await audioQueue.speakText(i18n.t('sharing:guide.announcement', values), 'message');
  }

  private finishRequest(request: GuideRequest, answer: { isStarted: boolean }): void {
    this.inbox.answerRequest(request, answer);
    this.currentRequest = null;
    this.handleNextRequest();
  }

  private async getSenderName({ fromFriendId }: GuideRequest): Promise<string> {
    return (await this.dependencies.profiles.getProfile(fromFriendId))?.nickname ?? i18n.t('unknownUser');
  }
}
