import type { LocationFix } from '@/domain/geo/fix';
import {
  IDLE_POSITION_INTERVAL_MS,
  type LivePosition,
  NAVIGATING_POSITION_INTERVAL_MS,
} from '@/domain/positions/livePosition';
import { type Motion, updateMotion } from '@/domain/positions/motion';
import { createOutgoingPosition, type OutgoingPosition } from '@/domain/positions/outgoingPosition';
import type { GuidanceSession, GuidanceSessionState } from '@/lib/services/guidance/GuidanceSession';
import type { LocationService } from '@/lib/services/location/LocationService';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type PublishingClaim, publishingClaimFormat } from '@/lib/storage/formats/positions';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { Unsubscribe } from '@/lib/utils/store';

import { LiveDocumentWriter } from './LiveDocumentWriter';

/** Fix times jitter. Without this, a fix that is 10 ms early would stretch the interval by a whole fix. */
const INTERVAL_TOLERANCE_MS = 250;

interface FriendAudience {
  hasViewers: boolean;
  /** A stop has not reached the server, so its viewer could still read whatever is published. */
  isSuspended: boolean;
}

type TeamAudience = Pick<LivePosition, 'teamSessionId' | 'reachedStopId'>;

const NO_FRIENDS: FriendAudience = { hasViewers: false, isSuspended: false };
const NO_TEAM: TeamAudience = { teamSessionId: null, reachedStopId: null };

interface PublisherDependencies {
  location: Pick<LocationService, 'store' | 'addConsumer'>;
  guidance: Pick<GuidanceSession, 'store'>;
}

/** Publishes the user's position while friends or a team may see it. Fixes drive it, never timers. */
export class PositionPublisher implements SessionService {
  private readonly writer: LiveDocumentWriter;
  private readonly claimFile: JsonFile<PublishingClaim>;
  private claim: PublishingClaim;
  private friends = NO_FRIENDS;
  private team = NO_TEAM;
  private latest: { fix: LocationFix; motion: Motion } | null = null;
  private publishedAtMs = -Infinity;
  private removeConsumer: Unsubscribe | null = null;
  private unsubscribeFromGuidance: Unsubscribe | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: PublisherDependencies,
  ) {
    this.writer = new LiveDocumentWriter(context);
    this.claimFile = context.storage.openFile(publishingClaimFormat);
    this.claim = { deviceId: context.createId(), claimedAt: new Date(0) };
  }

  async start(): Promise<void> {
    const storedClaim = await this.claimFile.readValue();
    if (storedClaim) this.claim = storedClaim;
    else this.saveClaim();
    await this.writer.start();
    this.unsubscribeFromGuidance = this.dependencies.guidance.store.subscribe((state, previousState) =>
      this.handleGuidanceChange(state, previousState),
    );
  }

  stop(): void {
    this.unsubscribeFromGuidance?.();
    this.removeConsumer?.();
    this.writer.stop();
  }

  prepareSignOut(): Promise<void> {
    this.friends = NO_FRIENDS;
    this.team = NO_TEAM;
    return this.restartPublishing();
  }

  setFriendAudience(friends: FriendAudience): void {
    const isUnchanged =
      friends.hasViewers === this.friends.hasViewers && friends.isSuspended === this.friends.isSuspended;
    this.friends = friends;
    // Having no viewers is also the initial state, in which an earlier launch's position is deleted.
    if (!isUnchanged || !this.hasAudience()) void this.restartPublishing();
  }

  setTeamAudience(team: TeamAudience | null): void {
    this.team = team ?? NO_TEAM;
    void this.restartPublishing();
  }

  /** Makes this phone the one that publishes, of all that the user is signed in on. */
  claimPublishing(): void {
    this.claim = { ...this.claim, claimedAt: new Date() };
    this.publishedAtMs = -Infinity;
    this.saveClaim();
  }

  /** Returns what the next write would hold, or null without an audience or a fix. */
  getOwnPosition(): OutgoingPosition | null {
    if (!this.latest) return null;
    const { trip, progress } = this.dependencies.guidance.store.getState();
    const identity = { userId: this.context.userId, ...this.claim, ...this.team };
    return createOutgoingPosition(
      { ...identity, ...this.latest, routeId: trip?.route.id ?? null, progress },
      Date.now(),
    );
  }

  private hasAudience(): boolean {
    return this.friends.hasViewers || this.team.teamSessionId !== null;
  }

  private saveClaim(): void {
    this.claimFile.writeValue(this.claim).catch(this.context.errorReporter.reportError);
  }

  private handleGuidanceChange(
    { trip, progress }: GuidanceSessionState,
    previous: GuidanceSessionState,
  ): void {
    const isOtherTrip = trip?.id !== previous.trip?.id;
    if (isOtherTrip && trip) this.claimPublishing();
    // A team belongs to one trip, and must not receive a position from the next.
    if (isOtherTrip) this.team = NO_TEAM;
    if (isOtherTrip || progress?.hasArrived !== previous.progress?.hasArrived) void this.restartPublishing();
  }

  /** Publishes at once, or deletes what is published if nobody may see it. */
  private async restartPublishing(): Promise<void> {
    const { location } = this.dependencies;
    this.removeConsumer?.();
    this.writer.discardQueuedPosition();
    this.publishedAtMs = -Infinity;
    if (!this.hasAudience()) {
      this.latest = null;
      return this.writer.deleteDocuments();
    }

    // Registering again puts this consumer after that of guidance, whose progress it reads.
    this.removeConsumer = location.addConsumer({ level: 'sharing', onFix: (fix) => this.handleFix(fix) });
    const { lastFix } = location.store.getState();
    if (lastFix && Date.now() - lastFix.timestampMs < IDLE_POSITION_INTERVAL_MS) {
      await this.handleFix(lastFix);
    }
  }

  private async handleFix(fix: LocationFix): Promise<void> {
    // An earlier consumer of the same fix can have removed the audience.
    if (!this.hasAudience()) return;
    const { trip, progress } = this.dependencies.guidance.store.getState();
    const hasArrived = progress?.hasArrived ?? false;
    this.latest = { fix, motion: updateMotion(this.latest?.motion ?? null, fix, hasArrived) };

    const intervalMs = trip && !hasArrived ? NAVIGATING_POSITION_INTERVAL_MS : IDLE_POSITION_INTERVAL_MS;
    // The difference is negative after the phone's clock has been set back.
    const isDue = Math.abs(fix.timestampMs - this.publishedAtMs) >= intervalMs - INTERVAL_TOLERANCE_MS;
    const canPublish = !this.friends.isSuspended && this.context.deviceStatus.getState().isOnline;
    const position = isDue && canPublish ? this.getOwnPosition() : null;
    if (!position) return;

    this.publishedAtMs = fix.timestampMs;
    await this.writer.writeDocuments(position, this.friends.hasViewers ? (trip?.route ?? null) : null);
  }
}
