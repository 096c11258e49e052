import { createStore } from 'zustand/vanilla';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { UserProfile } from '@/domain/users/userProfile';
import { fetchUserProfile } from '@/lib/api/users';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { profileCacheFormat } from '@/lib/storage/formats/account';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import type { OwnProfileStore } from './OwnProfileStore';

const PROFILE_MAX_AGE_MS = 5 * MINUTE_MS;
/** A request can fail while the device reports a connection, so no change of `deviceStatus` follows. */
const RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_STORED_PROFILE_COUNT = 1000;

/** A profile is undefined until it is loaded, and null if the account was deleted. */
export type ProfilesById = Partial<Record<string, UserProfile | null>>;

/** Profiles by user id. They are stored, so that chats and teams show names offline. */
export class ProfileCache implements SessionService {
  private readonly state = createStore<ProfilesById>(() => ({}));
  private readonly file: JsonFile<UserProfile[]>;
  private readonly requests = new Map<string, { startedAtMs: number; completion: Promise<void> }>();
  private readonly failedUserIds = new Set<string>();
  private pendingRequestCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: Unsubscribe[] = [];
  readonly store: ReadableStore<ProfilesById> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: { ownProfile: OwnProfileStore },
  ) {
    this.file = context.storage.openFile(profileCacheFormat);
  }

  async start(): Promise<void> {
    const profiles = (await this.file.readValue()) ?? [];
    this.state.setState(Object.fromEntries(profiles.map((profile) => [profile.id, profile])));
    this.copyOwnProfile();
    this.subscriptions = [
      this.dependencies.ownProfile.store.subscribe(() => this.copyOwnProfile()),
      this.context.deviceStatus.subscribe(() => this.retryFailedRequests()),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    clearTimeout(this.retryTimer);
  }

  /** Updates `store` in the background, unless the profile was requested within `PROFILE_MAX_AGE_MS`. */
  refreshProfile(userId: string): void {
    const request = this.requests.get(userId);
    const isWithinMaxAge = request !== undefined && Date.now() - request.startedAtMs < PROFILE_MAX_AGE_MS;
    if (isWithinMaxAge || userId === this.context.userId) return;
    this.requests.set(userId, { startedAtMs: Date.now(), completion: this.fetchProfile(userId) });
  }

  /** Resolves immediately with a cached profile, otherwise after the request. Null if it is unavailable. */
  async getProfile(userId: string): Promise<UserProfile | null> {
    this.refreshProfile(userId);
    if (this.state.getState()[userId] === undefined) await this.requests.get(userId)?.completion;
    return this.state.getState()[userId] ?? null;
  }

  private copyOwnProfile(): void {
    const { profile } = this.dependencies.ownProfile.store.getState();
    if (profile) this.state.setState({ [profile.id]: profile });
  }

  private async fetchProfile(userId: string): Promise<void> {
    this.pendingRequestCount += 1;
    try {
      this.state.setState({ [userId]: await fetchUserProfile(this.context.backend, userId) });
      this.failedUserIds.delete(userId);
    } catch {
      this.requests.delete(userId);
      this.failedUserIds.add(userId);
    }
    this.pendingRequestCount -= 1;

    // Opening a large group requests many profiles; one write follows the last of them.
    const isRunning = this.subscriptions.length > 0;
    if (!isRunning || this.pendingRequestCount > 0) return;
    this.saveProfiles();
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.failedUserIds.size === 0) return;
    this.retryTimer = setTimeout(() => this.retryFailedRequests(), RETRY_DELAY_MS);
  }

  private retryFailedRequests(): void {
    if (!this.context.deviceStatus.getState().isOnline) return;
    this.failedUserIds.forEach((userId) => this.refreshProfile(userId));
  }

  private saveProfiles(): void {
    const profiles = Object.values(this.state.getState()).flatMap((profile) => profile ?? []);
    this.file
      .writeValue(profiles.slice(-MAX_STORED_PROFILE_COUNT))
      .catch(this.context.errorReporter.reportError);
  }
}
