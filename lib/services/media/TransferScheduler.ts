import { createStore } from 'zustand/vanilla';

import type { LocalMedia, MediaRef } from '@/domain/media/media';
import type { UploadState, UploadStatesById } from '@/domain/media/uploadState';
import type { SessionContext } from '@/lib/services/sessionService';
import type { StoredUploads } from '@/lib/storage/formats/media';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

/** Audio has one more slot, so that the photos and videos of a track do not delay a voice note. */
const MAX_TRANSFER_COUNTS = { image: 3, video: 3, audio: 4 };

/** Transfers the stored uploads in order, with limited concurrency, and publishes the state of each. */
export class TransferScheduler {
  private readonly state = createStore<UploadStatesById>(() => ({}));
  private readonly transfersByUrl = new Map<string, AbortController>();
  /** Null while the scheduler is stopped. */
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<UploadStatesById> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'userId' | 'mediaStore' | 'deviceStatus'>,
    private readonly stored: PersistedState<StoredUploads>,
    private readonly onTransferEnd: () => void,
  ) {
    stored.store.subscribe((storedUploads) => this.publishStates(storedUploads));
  }

  start(): void {
    this.unsubscribe = this.context.deviceStatus.subscribe(() => this.resumeTransfers());
    this.resumeTransfers();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.transfersByUrl.forEach((transfer) => transfer.abort());
  }

  canTransfer(): boolean {
    return this.unsubscribe !== null && this.context.deviceStatus.getState().isOnline;
  }

  isTransferring(url: string): boolean {
    return this.transfersByUrl.has(url);
  }

  startTransfers(): void {
    if (!this.canTransfer()) return;
    const { mediaStore, userId } = this.context;
    for (const { media } of this.stored.store.getState().uploads) {
      const url = mediaStore.getUrl(media, userId);
      const isQueued = this.state.getState()[media.id]?.status === 'queued';
      const hasFreeSlot = this.transfersByUrl.size < MAX_TRANSFER_COUNTS[media.kind];
      if (isQueued && hasFreeSlot && !this.isTransferring(url)) void this.transferMedia(media, url);
    }
  }

  retryTransfer(mediaId: string): void {
    if (this.state.getState()[mediaId]?.status !== 'retry') return;
    this.setTransferState(mediaId, { status: 'queued' });
    this.startTransfers();
  }

  abortTransfer(url: string): void {
    this.transfersByUrl.get(url)?.abort();
  }

  private resumeTransfers(): void {
    Object.keys(this.state.getState()).forEach((mediaId) => this.retryTransfer(mediaId));
    this.startTransfers();
  }

  private publishStates({ uploads }: StoredUploads): void {
    const previousStates = this.state.getState();
    const states: UploadStatesById = {};
    for (const { media, mediaRef } of uploads) {
      states[media.id] = mediaRef
        ? { status: 'uploaded', mediaRef }
        : (previousStates[media.id] ?? { status: 'queued' });
    }
    this.state.setState(states, true);
  }

  /** Ignores a late event of a transfer whose upload has completed or was discarded. */
  private setTransferState(mediaId: string, state: UploadState): void {
    const status = this.state.getState()[mediaId]?.status;
    if (status !== undefined && status !== 'uploaded') this.state.setState({ [mediaId]: state });
  }

  private async transferMedia(media: LocalMedia, targetUrl: string): Promise<void> {
    const { id, kind, durationS, waveform } = media;
    const transfer = new AbortController();
    this.transfersByUrl.set(targetUrl, transfer);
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
    this.transfersByUrl.delete(targetUrl);
    this.startTransfers();
    this.onTransferEnd();
  }

  private storeMediaRef(mediaRef: MediaRef): Promise<void> {
    return this.stored.updateValue((stored) => ({
      ...stored,
      uploads: stored.uploads.map((upload) =>
        upload.media.id === mediaRef.id ? { ...upload, mediaRef } : upload,
      ),
    }));
  }
}
