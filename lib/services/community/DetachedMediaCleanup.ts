import { hasErrorCode } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { fetchPostMediaUrls } from '@/lib/api/posts';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext } from '@/lib/services/sessionService';
import type { StoredDrafts } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { Unsubscribe } from '@/lib/utils/store';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Deletes each upload that was detached from a draft, unless the saved post references it. */
export class DetachedMediaCleanup {
  /** Null while the cleanup is stopped. */
  private unsubscribe: Unsubscribe | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<SessionContext, 'backend' | 'deviceStatus' | 'errorReporter'>,
    private readonly state: PersistedState<StoredDrafts>,
    private readonly uploads: UploadQueue,
  ) {}

  start(): void {
    this.unsubscribe = this.context.deviceStatus.subscribe(() => this.runCleanup());
    this.runCleanup();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.retryTimer);
  }

  /** A post that still has a draft is skipped, because saving that draft changes its media. */
  runCleanup(): void {
    if (!this.context.deviceStatus.getState().isOnline) return;
    const { drafts, detachedMedia } = this.state.store.getState();
    for (const postId of new Set(detachedMedia.map((media) => media.postId))) {
      if (drafts.some(({ id }) => id === postId)) continue;
      this.discardUnusedMedia(postId).catch((error: unknown) => this.handleError(error));
    }
  }

  /** Reads the post from the server, because a save that failed on the phone can have been committed. */
  private async discardUnusedMedia(postId: string): Promise<void> {
    const candidates = this.state.store.getState().detachedMedia.filter((media) => media.postId === postId);
    const usedUrls = await fetchPostMediaUrls(this.context.backend, postId);
    if (!this.unsubscribe) return;
    for (const { url } of candidates) {
      if (!usedUrls.includes(url)) await this.uploads.discardUrl(url);
    }
    await this.state.updateValue((stored) => ({
      ...stored,
      detachedMedia: stored.detachedMedia.filter((media) => !candidates.includes(media)),
    }));
  }

  private handleError(error: unknown): void {
    if (!this.unsubscribe) return;
    this.context.errorReporter.reportError(error);
    // The server can be unreachable while `isOnline` is true, so no status change triggers the retry.
    if (hasErrorCode(error, 'common/UNREACHABLE')) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.runCleanup(), RETRY_DELAY_MS);
    }
  }
}
