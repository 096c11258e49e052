import { createStore } from 'zustand/vanilla';

import type { AppError } from '@/domain/errors';
import { groupFriendships, type Relationships, relationshipsSchema } from '@/domain/friends/relationships';
import { subscribeToBlocks, subscribeToFriendships } from '@/lib/api/friends';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { relationshipsFormat } from '@/lib/storage/formats/friends';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

export interface FriendsState extends Relationships {
  /** False until the friendships have come from the stored file or the server. */
  isLoaded: boolean;
  error: AppError | null;
}

const INITIAL_STATE: FriendsState = {
  friendIds: [],
  requestSenderIds: [],
  requestRecipientIds: [],
  blockedUserIds: [],
  isLoaded: false,
  error: null,
};

/** The user's friends, requests and blocks: live while online, and from a file at an offline launch. */
export class FriendsStore implements SessionService {
  private readonly state = createStore(() => INITIAL_STATE);
  private readonly file: JsonFile<Relationships>;
  private subscriptions: Unsubscribe[] = [];
  readonly store: ReadableStore<FriendsState> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(relationshipsFormat);
  }

  async start(): Promise<void> {
    const relationships = await this.file.readValue();
    if (relationships) this.state.setState({ ...relationships, isLoaded: true });
    this.reloadRelationships();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  reloadRelationships(): void {
    const { backend, userId } = this.context;
    const onError = (error: AppError): void => this.state.setState({ error });

    this.stop();
    this.state.setState({ error: null });
    this.subscriptions = [
      subscribeToFriendships(backend, userId, {
        onData: (friendships) =>
          this.applyChanges({ ...groupFriendships(friendships, userId), isLoaded: true }),
        onError,
      }),
      subscribeToBlocks(backend, userId, {
        onData: (blocks) => this.applyChanges({ blockedUserIds: blocks.map(({ blockedId }) => blockedId) }),
        onError,
      }),
    ];
  }

  private applyChanges(changes: Partial<FriendsState>): void {
    this.state.setState(changes);
    const state = this.state.getState();
    if (!state.isLoaded) return;
    this.file.writeValue(relationshipsSchema.parse(state)).catch(this.context.errorReporter.reportError);
  }
}
