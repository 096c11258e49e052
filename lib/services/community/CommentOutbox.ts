import type { UnsentComment } from '@/domain/community/comment';
import { hasErrorCode } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { createComment } from '@/lib/api/comments';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { commentOutboxFormat } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore } from '@/lib/utils/store';

const RETRY_DELAY_MS = 5 * SECOND_MS;

type OutboxContext = Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'createId' | 'errorReporter'>;

/**
 * The comments that the server has not accepted, oldest first. The Firestore SDK retries a write, but only
 * in memory, so each comment is stored and written again at the next launch. A refused comment remains
 * stored until the user discards it.
 */
export class CommentOutbox implements SessionService {
  private readonly state: PersistedState<UnsentComment[]>;
  private readonly retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
  private isRunning = false;
  readonly store: ReadableStore<UnsentComment[]>;

  constructor(private readonly context: OutboxContext) {
    this.state = context.storage.openState(commentOutboxFormat, []);
    this.store = this.state.store;
  }

  async start(): Promise<void> {
    await this.state.loadValue();
    this.isRunning = true;
    for (const comment of this.store.getState()) {
      if (!comment.isRefused) this.startDelivery(comment);
    }
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimersById.forEach((timer) => clearTimeout(timer));
  }

  countUnsentItems(): number {
    return this.store.getState().length;
  }

  /** Resolves once the comment is stored on the phone. */
  async enqueueComment(itemPath: string, body: string): Promise<void> {
    const comment = { id: this.context.createId(), itemPath, body, createdAt: new Date(), isRefused: false };
    await this.state.updateValue((comments) => [...comments, comment]);
    this.startDelivery(comment);
  }

  removeComment(commentId: string): Promise<void> {
    return this.state.updateValue((comments) => comments.filter(({ id }) => id !== commentId));
  }

  private startDelivery(comment: UnsentComment): void {
    this.deliverComment(comment).catch(this.context.errorReporter.reportError);
  }

  private async deliverComment(comment: UnsentComment): Promise<void> {
    const { id, itemPath, body } = comment;
    try {
      await createComment(this.context.backend, itemPath, { id, authorId: this.context.userId, body });
    } catch (error) {
      if (this.isRunning) await this.handleDeliveryError(comment, error);
      return;
    }
    if (this.isRunning) await this.removeComment(id);
  }

  private async handleDeliveryError(failedComment: UnsentComment, error: unknown): Promise<void> {
    // The read that distinguishes a refusal from a lost acknowledgement has failed.
    if (hasErrorCode(error, 'common/UNREACHABLE')) {
      const timer = setTimeout(() => this.startDelivery(failedComment), RETRY_DELAY_MS);
      this.retryTimersById.set(failedComment.id, timer);
      return;
    }

    if (!hasErrorCode(error, 'common/FORBIDDEN')) this.context.errorReporter.reportError(error);
    await this.state.updateValue((comments) =>
      comments.map((comment) =>
        comment.id === failedComment.id ? { ...comment, isRefused: true } : comment,
      ),
    );
  }
}
