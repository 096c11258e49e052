import { fetchRegionInfo } from '@/dev/region/regionClient';
import { getSeedAudio } from '@/dev/seed/seedMedia';
import { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { STOPPED_ALERT_DURATION_S } from '@/domain/team/alerts';
import { createMessage } from '@/lib/api/messages';
import { createErrorReporter } from '@/lib/platform/errors/errorReporter';
import type { GuidanceSessionState } from '@/lib/services/guidance/GuidanceSession';
import type { TeamState } from '@/lib/services/team/TeamService';
import type { Unsubscribe } from '@/lib/utils/store';

import type { TeammateState } from './teammateClient';

const TEXTS = ['Fuel stop, two minutes', 'Right behind you', 'What a view!', 'Coffee at the next village?'];
const STOPPING_DISTANCE_M = 30;

/** A phone without a screen whose user joins each team trip that they are invited to, and follows it. */
export class SimulatedTeammate {
  readonly phone = new SimulatedPhone({ errorReporter: createErrorReporter(console.warn) });
  private readonly joinedTeamIds = new Set<string>();
  private sentTextCount = 0;
  private subscriptions: Unsubscribe[] = [];

  /** A different `speedMultiplier` for each teammate separates their markers. */
  constructor(
    private readonly userId: string,
    private readonly speedMultiplier: number,
  ) {}

  async start(position: Coordinate): Promise<void> {
    await this.phone.gps.setPosition(position);
    await this.phone.signIn(this.userId);
    const { friends, chats, teamDirectory, team, guidance } = this.phone.session;
    await waitUntil(() => friends.store.getState().isLoaded && chats.store.getState().isLoaded);
    this.subscriptions = [
      teamDirectory.store.subscribe(() => this.joinNewTeam()),
      team.store.subscribe((state, previousState) => this.handleTeamChange(state, previousState)),
      guidance.store.subscribe((state, previousState) => this.stopAtRegroupStop(state, previousState)),
    ];
    this.phone.movement.start();
    this.joinNewTeam();
  }

  /** Leaves the team and deletes the teammate's position first, which needs a connection. */
  async shutDown(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await this.phone.setOnline(true);
    await this.phone.runtime.store.getState().session?.prepareSignOut();
    await this.phone.shutDown();
  }

  getState(): TeammateState {
    const { isStopped } = this.phone.movement.store.getState();
    const { isOnline } = this.phone.deviceStatus.getState();
    return { userId: this.userId, activity: this.describeActivity(), isStopped, isOnline };
  }

  setSpeedFactor(speedFactor: number): void {
    this.phone.movement.setSpeedFactor(speedFactor * this.speedMultiplier);
  }

  /** Skips the two minutes that pass before the others get an alert. */
  async stopMoving(): Promise<void> {
    this.phone.movement.setStopped(true);
    await this.phone.gps.remainStationary(STOPPED_ALERT_DURATION_S);
  }

  async sendText(): Promise<void> {
    const text = getElementAt(TEXTS, this.sentTextCount % TEXTS.length);
    this.sentTextCount += 1;
    await this.phone.session.outbox.enqueueMessage(this.getChatId(), { kind: 'text', body: { text } });
  }

  async sendVoiceNote(): Promise<void> {
    await createMessage(this.phone.services.backend, {
      id: crypto.randomUUID(),
      chatId: this.getChatId(),
      senderId: this.userId,
      content: { kind: 'voice', body: { media: getSeedAudio() } },
    });
  }

  /** Drives to the farthest place of the region, sharing the location with every friend. */
  async startSoloTrip(): Promise<void> {
    const { guidance, sharing, friends } = this.phone.session;
    const position = await this.phone.gps.getPosition();
    const { places } = await fetchRegionInfo();
    places.sort((first, second) => getDistanceM(position, second) - getDistanceM(position, first));

    const plannedTrip = await guidance.planRoute(createDirectPlan(getElementAt(places, 0), 'drive'));
    guidance.startTrip({ ...plannedTrip, isRecording: false });
    this.phone.movement.setStopped(false);
    await sharing.startSharing(friends.store.getState().friendIds, 'oneHour');
  }

  /** The team's chat, or else the most recently active one. */
  private getChatId(): string {
    const { team, chats } = this.phone.session;
    return team.store.getState().session?.chatId ?? getElementAt(chats.store.getState().chats, 0).id;
  }

  private describeActivity(): string {
    const { trip, progress } = this.phone.session.guidance.store.getState();
    if (!trip) return 'ready to join';
    if (progress?.hasArrived) return 'arrived';
    return trip.chatId === null ? 'driving alone' : 'in the team';
  }

  private joinNewTeam(): void {
    const { teamDirectory, team } = this.phone.session;
    const [session] = teamDirectory.store.getState().sessions;
    if (!session || this.joinedTeamIds.has(session.id)) return;
    this.joinedTeamIds.add(session.id);
    team.joinTeam(session, { isRecording: false }).catch(console.warn);
  }

  private handleTeamChange({ session }: TeamState, { session: previousSession }: TeamState): void {
    const isOtherTeam = session?.id !== previousSession?.id;
    const isOtherStop = session?.regroupStop?.id !== previousSession?.regroupStop?.id;
    if (isOtherTeam || isOtherStop) this.phone.movement.setStopped(false);

    const { guidance } = this.phone.session;
    const hasLeftTeam = session === null && previousSession !== null;
    if (hasLeftTeam && guidance.store.getState().trip?.chatId === previousSession.chatId) guidance.endTrip();
  }

  private stopAtRegroupStop({ progress }: GuidanceSessionState, previousState: GuidanceSessionState): void {
    if (!progress || !previousState.progress) return;
    const { team, positionPublisher } = this.phone.session;
    const stop = team.store.getState().session?.regroupStop;
    if (!stop || positionPublisher.getOwnPosition()?.reachedStopId !== stop.id) return;

    const distanceM = getDistanceM(progress.position, stop);
    const hasPassedStop = distanceM > getDistanceM(previousState.progress.position, stop);
    if (distanceM <= STOPPING_DISTANCE_M || hasPassedStop) this.phone.movement.setStopped(true);
  }
}
