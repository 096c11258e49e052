import type { PendingComment } from '@/domain/community/comment';
import { createComment } from '@/lib/api/comments';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { commentOutboxFormat } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore } from '@/lib/utils/store';

type OutboxContext = Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'createId' | 'errorReporter'>;

/**
 * The comments that the server has not acknowledged, oldest first. The Firestore SDK repeats a write until it
 * is answered, but only in memory, so each comment is stored and written again at the next launch.
 */
export class CommentOutbox implements SessionService {
  private readonly state: PersistedState<PendingComment[]>;
  private isRunning = false;
  readonly store: ReadableStore<PendingComment[]>;

  constructor(private readonly context: OutboxContext) {
    this.state = context.storage.openState(commentOutboxFormat, []);
    this.store = this.state.store;
  }

  async start(): Promise<void> {
    await this.state.loadValue();
    this.isRunning = true;
    // A refusal means that the item was deleted or hidden, which leaves no screen to show the comment on.
    for (const comment of this.store.getState()) this.deliverComment(comment).catch(() => undefined);
  }

  stop(): void {
    this.isRunning = false;
  }

  countUnsentItems(): number {
    return this.store.getState().length;
  }

  /** Stays pending while the phone is offline. Rejects if the comment cannot be stored or is refused. */
  async sendComment(itemPath: string, body: string): Promise<void> {
    const comment = { id: this.context.createId(), itemPath, body, createdAt: new Date() };
    await this.state.updateValue((comments) => [...comments, comment]);
    await this.deliverComment(comment);
  }

  private async deliverComment({ id, itemPath, body }: PendingComment): Promise<void> {
    const { backend, userId, errorReporter } = this.context;
    try {
      await createComment(backend, itemPath, { id, authorId: userId, body });
    } finally {
      if (this.isRunning) await this.removeComment(id).catch(errorReporter.reportError);
    }
  }

  private removeComment(commentId: string): Promise<void> {
    return this.state.updateValue((comments) => comments.filter(({ id }) => id !== commentId));
  }
}
