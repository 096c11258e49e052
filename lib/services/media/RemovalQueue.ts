import { hasErrorCode } from '@/domain/errors';
import type { SessionContext } from '@/lib/services/sessionService';
import type { StoredUploads } from '@/lib/storage/formats/media';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { Unsubscribe } from '@/lib/utils/store';

import type { TransferScheduler } from './TransferScheduler';

/** Removes the stored `discardedUrls` from the media store. */
export class RemovalQueue {
  private readonly tasks = new SerialQueue();
  /** Null while the queue is stopped. */
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly context: Pick<SessionContext, 'mediaStore' | 'deviceStatus' | 'errorReporter'>,
    private readonly stored: PersistedState<StoredUploads>,
    private readonly transfers: TransferScheduler,
  ) {}

  start(): void {
    this.unsubscribe = this.context.deviceStatus.subscribe(() => this.startRemovals());
    this.startRemovals();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  /** A URL whose removal fails remains stored for the next call. */
  startRemovals(): void {
    const { deviceStatus, errorReporter } = this.context;
    void this.tasks.runTask(async () => {
      for (const url of this.stored.store.getState().discardedUrls) {
        if (!this.unsubscribe || !deviceStatus.getState().isOnline) return;
        // A running transfer could store the object after its removal.
        if (!this.transfers.isTransferring(url)) await this.removeUrl(url).catch(errorReporter.reportError);
      }
    });
  }

  private async removeUrl(url: string): Promise<void> {
    await this.context.mediaStore.remove(url).catch((error: unknown) => {
      // `common/FORBIDDEN` is permanent, so the URL is dropped without a retry.
      if (!hasErrorCode(error, 'common/FORBIDDEN')) throw error;
    });
    if (!this.unsubscribe) return;
    await this.stored.updateValue((stored) => ({
      ...stored,
      discardedUrls: stored.discardedUrls.filter((discardedUrl) => discardedUrl !== url),
    }));
  }
}
