import { AppError } from '@/domain/errors';
import { type Attachment, isMediaRef, type LocalMedia, type MediaRef } from '@/domain/media/media';
import type { UploadStatesById } from '@/domain/media/uploadState';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type StoredUploads, uploadsFormat } from '@/lib/storage/formats/media';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore } from '@/lib/utils/store';

import { RemovalQueue } from './RemovalQueue';
import { TransferScheduler } from './TransferScheduler';

type UploadContext = Pick<
  SessionContext,
  'userId' | 'storage' | 'fileStore' | 'mediaStore' | 'deviceStatus' | 'errorReporter'
>;

/**
 * Uploads the media of tracks, chats, posts and avatars, across restarts. The owner of a LocalMedia stores
 * it, enqueues it, replaces it with the MediaRef that appears in `store`, and then releases it.
 */
export class UploadQueue implements SessionService {
  private readonly stored: PersistedState<StoredUploads>;
  private readonly transfers: TransferScheduler;
  private readonly removals: RemovalQueue;
  readonly store: ReadableStore<UploadStatesById>;

  constructor(private readonly context: UploadContext) {
    this.stored = context.storage.openState(uploadsFormat, { uploads: [], discardedUrls: [] });
    this.transfers = new TransferScheduler(context, this.stored, () => this.removals.startRemovals());
    this.removals = new RemovalQueue(context, this.stored, this.transfers);
    this.store = this.transfers.store;
  }

  async start(): Promise<void> {
    await this.stored.loadValue();
    this.transfers.start();
    this.removals.start();
  }

  stop(): void {
    this.removals.stop();
    this.transfers.stop();
  }

  countUnsentItems(): number {
    return this.stored.store.getState().uploads.filter(({ mediaRef }) => mediaRef === null).length;
  }

  /** Resolves once `media` is stored in the queue. Idempotent. */
  async enqueueUpload(media: LocalMedia): Promise<void> {
    await this.stored.updateValue((stored) =>
      stored.uploads.some((upload) => upload.media.id === media.id)
        ? stored
        : { ...stored, uploads: [...stored.uploads, { media, mediaRef: null }] },
    );
    this.transfers.startTransfers();
  }

  retryUpload(mediaId: string): void {
    this.transfers.retryTransfer(mediaId);
  }

  /** Returns null until the upload has completed, and after its release. */
  getMediaRef(mediaId: string): MediaRef | null {
    const state = this.store.getState()[mediaId];
    return state?.status === 'uploaded' ? state.mediaRef : null;
  }

  /** Enqueues or retries `media`. Rejects if the transfer fails or the phone is offline. */
  async waitForUpload(media: LocalMedia): Promise<MediaRef> {
    await this.enqueueUpload(media);
    this.retryUpload(media.id);
    for (;;) {
      const state = this.store.getState()[media.id];
      if (state?.status === 'uploaded') return state.mediaRef;
      if (!this.transfers.canTransfer()) throw new AppError('common/UNREACHABLE');
      if (state === undefined || state.status === 'retry') throw new AppError('media/UPLOAD_FAILED');
      await waitForChange([this.store, this.context.deviceStatus]);
    }
  }

  /** Dequeues a completed upload and deletes its local file. Call it once the owner has stored the MediaRef. */
  async releaseUpload(mediaId: string): Promise<void> {
    const upload = this.stored.store.getState().uploads.find(({ media }) => media.id === mediaId);
    if (!upload?.mediaRef) return;
    await this.context.fileStore.deleteFile(upload.media.path);
    await this.stored.updateValue((stored) => ({
      ...stored,
      uploads: stored.uploads.filter(({ media }) => media.id !== mediaId),
    }));
  }

  /** Cancels the upload of `attachment`, and deletes it from the phone and from the media store. */
  async discardAttachment(attachment: Attachment): Promise<void> {
    if (isMediaRef(attachment)) {
      await this.discardUrl(attachment.url);
      return this.releaseUpload(attachment.id);
    }
    // A failed or aborted transfer can have stored the object, so its removal is queued in any state.
    const url = this.context.mediaStore.getUrl(attachment, this.context.userId);
    await this.stored.updateValue((stored) => {
      const uploads = stored.uploads.filter(({ media }) => media.id !== attachment.id);
      const wasEnqueued = uploads.length < stored.uploads.length;
      return wasEnqueued ? { uploads, discardedUrls: [...stored.discardedUrls, url] } : stored;
    });
    this.transfers.abortTransfer(url);
    this.removals.startRemovals();
    await this.context.fileStore.deleteFile(attachment.path);
  }

  /** Removes `url` from the media store, now or once the phone is online. */
  async discardUrl(url: string): Promise<void> {
    await this.stored.updateValue((stored) => ({ ...stored, discardedUrls: [...stored.discardedUrls, url] }));
    this.removals.startRemovals();
  }
}

function waitForChange(stores: readonly ReadableStore<unknown>[]): Promise<void> {
  return new Promise((resolve) => {
    const subscriptions = stores.map((store) =>
      store.subscribe(() => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        resolve();
      }),
    );
  });
}
