import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import type { ProfileChanges, UserProfile } from '@/domain/users/userProfile';
import { subscribeToUserProfile, updateUserProfile } from '@/lib/api/users';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { ownProfileFormat } from '@/lib/storage/formats/account';
import type { JsonFile } from '@/lib/storage/JsonFile';
import { assertOnline } from '@/lib/utils/assertOnline';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

interface OwnProfileState {
  /** Null until the first load on this phone. */
  profile: UserProfile | null;
  error: AppError | null;
}

/** The signed-in user's profile: live while online, and from a file at an offline launch. */
export class OwnProfileStore implements SessionService {
  private readonly state = createStore<OwnProfileState>(() => ({ profile: null, error: null }));
  private readonly file: JsonFile<UserProfile>;
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<OwnProfileState> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(ownProfileFormat);
  }

  async start(): Promise<void> {
    this.state.setState({ profile: await this.file.readValue() });
    this.reloadProfile();
  }

  stop(): void {
    this.unsubscribe?.();
  }

  reloadProfile(): void {
    this.unsubscribe?.();
    this.state.setState({ error: null });
    this.unsubscribe = subscribeToUserProfile(this.context.backend, this.context.userId, {
      onData: (profile) => this.handleProfile(profile),
      onError: (error) => this.state.setState({ error }),
    });
  }

  async updateProfile(changes: ProfileChanges): Promise<void> {
    assertOnline(this.context.deviceStatus);
    await updateUserProfile(this.context.backend, this.context.userId, changes);
  }

  private handleProfile(profile: UserProfile | null): void {
    if (profile === null) {
      this.state.setState({ profile, error: new AppError('common/UNAUTHENTICATED') });
      return;
    }
    this.state.setState({ profile, error: null });
    this.file.writeValue(profile).catch(this.context.errorReporter.reportError);
  }
}
