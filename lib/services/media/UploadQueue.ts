import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/domain/errors';
import { type Attachment, isMediaRef, type LocalMedia, type MediaRef } from '@/domain/media/media';
import type { UploadState, UploadStatesById } from '@/domain/media/uploadState';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type StoredUploads, uploadsFormat } from '@/lib/storage/formats/media';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

/** Audio has one more slot, so that a voice note does not wait for the photos and videos of a track. */
const MAX_TRANSFER_COUNTS = { image: 3, video: 3, audio: 4 };

type UploadContext = Pick<
  SessionContext,
  'userId' | 'storage' | 'fileStore' | 'mediaStore' | 'deviceStatus' | 'errorReporter'
>;

/**
 * Uploads the media of tracks, chats, posts and avatars, across restarts. The owner of a LocalMedia stores
 * it, enqueues it, replaces it with the MediaRef that appears in `store`, and then releases it.
 */
export class UploadQueue implements SessionService {
  private readonly state = createStore<UploadStatesById>(() => ({}));
  private readonly stored: PersistedState<StoredUploads>;
  private readonly transfersByUrl = new Map<string, AbortController>();
  private readonly removals = new SerialQueue();
  /** Null while the queue is stopped. */
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<UploadStatesById> = this.state;

  constructor(private readonly context: UploadContext) {
    this.stored = context.storage.openState(uploadsFormat, { uploads: [], discardedUrls: [] });
    this.stored.store.subscribe((stored) => this.publishStates(stored));
  }

  async start(): Promise<void> {
    await this.stored.loadValue();
    this.unsubscribe = this.context.deviceStatus.subscribe(() => this.resumeWork());
    this.resumeWork();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.transfersByUrl.forEach((transfer) => transfer.abort());
  }

  countUnsentItems(): number {
    return this.stored.store.getState().uploads.filter(({ mediaRef }) => mediaRef === null).length;
  }

  /** Resolves once `media` is stored in the queue. Does nothing if it is already there. */
  async enqueueUpload(media: LocalMedia): Promise<void> {
    await this.stored.updateValue((stored) =>
      stored.uploads.some((upload) => upload.media.id === media.id)
        ? stored
        : { ...stored, uploads: [...stored.uploads, { media, mediaRef: null }] },
    );
    this.startTransfers();
  }

  retryUpload(mediaId: string): void {
    if (this.state.getState()[mediaId]?.status !== 'retry') return;
    this.setTransferState(mediaId, { status: 'waiting' });
    this.startTransfers();
  }

  /** Returns null until the upload has completed, and after its release. */
  getMediaRef(mediaId: string): MediaRef | null {
    const state = this.state.getState()[mediaId];
    return state?.status === 'uploaded' ? state.mediaRef : null;
  }

  /** Enqueues or retries `media` and waits for the result. Rejects if it fails or the phone is offline. */
  async waitForUpload(media: LocalMedia): Promise<MediaRef> {
    await this.enqueueUpload(media);
    this.retryUpload(media.id);
    for (;;) {
      const state = this.state.getState()[media.id];
      if (state?.status === 'uploaded') return state.mediaRef;
      if (!this.canTransfer()) throw new AppError('common/UNREACHABLE');
      if (state === undefined || state.status === 'retry') throw new AppError('media/UPLOAD_FAILED');
      await waitForChange([this.state, this.context.deviceStatus]);
    }
  }

  /** Forgets a completed upload and deletes its local file. Call it once the owner has stored the MediaRef. */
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
    const url = this.getUrl(attachment);
    await this.stored.updateValue((stored) => {
      const uploads = stored.uploads.filter(({ media }) => media.id !== attachment.id);
      const wasEnqueued = uploads.length < stored.uploads.length;
      return wasEnqueued ? { uploads, discardedUrls: [...stored.discardedUrls, url] } : stored;
    });
    this.transfersByUrl.get(url)?.abort();
    this.removeDiscardedUrls();
    await this.context.fileStore.deleteFile(attachment.path);
  }

  /** Removes `url` from the media store, now or once the phone is online. */
  async discardUrl(url: string): Promise<void> {
    await this.stored.updateValue((stored) => ({ ...stored, discardedUrls: [...stored.discardedUrls, url] }));
    this.removeDiscardedUrls();
  }

  private getUrl(media: LocalMedia): string {
    return this.context.mediaStore.getUrl(media, this.context.userId);
  }

  private canTransfer(): boolean {
    return this.unsubscribe !== null && this.context.deviceStatus.getState().isOnline;
  }

  private publishStates({ uploads }: StoredUploads): void {
    const previousStates = this.state.getState();
    const states: UploadStatesById = {};
    for (const { media, mediaRef } of uploads) {
      states[media.id] = mediaRef
        ? { status: 'uploaded', mediaRef }
        : (previousStates[media.id] ?? { status: 'waiting' });
    }
    this.state.setState(states, true);
  }

  /** Ignores a late event of a transfer whose upload has completed or was discarded. */
  private setTransferState(mediaId: string, state: UploadState): void {
    const status = this.state.getState()[mediaId]?.status;
    if (status !== undefined && status !== 'uploaded') this.state.setState({ [mediaId]: state });
  }

  private resumeWork(): void {
    Object.keys(this.state.getState()).forEach((mediaId) => this.retryUpload(mediaId));
    this.startTransfers();
    this.removeDiscardedUrls();
  }

  private startTransfers(): void {
    if (!this.canTransfer()) return;
    for (const { media } of this.stored.store.getState().uploads) {
      const isWaiting = this.state.getState()[media.id]?.status === 'waiting';
      const hasFreeSlot = this.transfersByUrl.size < MAX_TRANSFER_COUNTS[media.kind];
      if (isWaiting && hasFreeSlot && !this.transfersByUrl.has(this.getUrl(media))) {
        void this.transferMedia(media);
      }
    }
  }

  private async transferMedia(media: LocalMedia): Promise<void> {
    const { id, kind, durationS, waveform } = media;
    const transfer = new AbortController();
    this.transfersByUrl.set(this.getUrl(media), transfer);
    this.setTransferState(id, { status: 'uploading', progress: 0 });
    try {
      const { url, sizeBytes } = await this.context.mediaStore.upload(media, kind, {
        signal: transfer.signal,
        onProgress: (progress) => this.setTransferState(id, { status: 'uploading', progress }),
      });
      if (this.unsubscribe) await this.storeMediaRef({ id, kind, url, sizeBytes, durationS, waveform });
    } catch {
      this.setTransferState(id, { status: 'retry' });
    }
    this.transfersByUrl.delete(this.getUrl(media));
    this.startTransfers();
    this.removeDiscardedUrls();
  }

  private storeMediaRef(mediaRef: MediaRef): Promise<void> {
    return this.stored.updateValue((stored) => ({
      ...stored,
      uploads: stored.uploads.map((upload) =>
        upload.media.id === mediaRef.id ? { ...upload, mediaRef } : upload,
      ),
    }));
  }

  /** A URL whose removal fails stays in the file, for the next launch or change of connectivity. */
  private removeDiscardedUrls(): void {
    void this.removals.runTask(async () => {
      for (const url of this.stored.store.getState().discardedUrls) {
        if (!this.canTransfer()) return;
        // A running transfer could store the object after its removal.
        if (this.transfersByUrl.has(url)) continue;
        await this.removeUrl(url).catch((error: unknown) => {
          if (!hasErrorCode(error, 'common/UNREACHABLE')) this.context.errorReporter.reportError(error);
        });
      }
    });
  }

  private async removeUrl(url: string): Promise<void> {
    await this.context.mediaStore.remove(url).catch((error: unknown) => {
      // A refusal is final.
      if (!hasErrorCode(error, 'common/FORBIDDEN')) throw error;
    });
    if (!this.unsubscribe) return;
    await this.stored.updateValue((stored) => ({
      ...stored,
      discardedUrls: stored.discardedUrls.filter((discardedUrl) => discardedUrl !== url),
    }));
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
