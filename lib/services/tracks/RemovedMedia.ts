import { type Attachment, isLocalMedia, isMediaRef } from '@/domain/media/media';
import { SECOND_MS } from '@/domain/time';
import { listAttachments } from '@/domain/tracks/attachments';
import { hasUnpublishedChanges, needsSync } from '@/domain/tracks/track';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext } from '@/lib/services/sessionService';
import { type RemovedTrackMedia, removedTrackMediaFormat } from '@/lib/storage/formats/tracks';
import type { PersistedState } from '@/lib/storage/PersistedState';

import type { TrackStore } from './TrackStore';

/** Exceeds the duration of the toast with the Undo action. */
const UNDO_TIMEOUT_MS = 15 * SECOND_MS;

/** The attachments that the user removed from tracks, until their files can be deleted. */
export class RemovedMedia {
  private readonly entries: PersistedState<RemovedTrackMedia>;
  private readonly undoTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    context: Pick<SessionContext, 'storage'>,
    private readonly dependencies: {
      tracks: TrackStore;
      uploads: Pick<UploadQueue, 'store' | 'discardAttachment'>;
    },
    private readonly onUndoTimeout: () => void,
  ) {
    this.entries = context.storage.openState(removedTrackMediaFormat, []);
  }

  loadEntries(): Promise<void> {
    return this.entries.loadValue();
  }

  clearTimers(): void {
    this.undoTimers.forEach((timer) => clearTimeout(timer));
  }

  addEntries(trackId: string, attachments: readonly Attachment[]): Promise<void> {
    attachments.forEach(({ id }) => this.restartUndoTimer(id));
    const newEntries = attachments.map((media) => ({ trackId, media }));
    return this.entries.updateValue((entries) => [...entries, ...newEntries]);
  }

  /** Deletes each file that Undo cannot restore and that no track or work shows. */
  async discardUnusedFiles(): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    // The server deletes the uploaded files of a deleted track.
    const deletedTracks = tracks.listTracks().filter((track) => track.isDeleted);
    for (const media of deletedTracks.flatMap(listAttachments).filter(isLocalMedia)) {
      if (media.id in uploads.store.getState()) await this.discardIfDetached(media);
    }

    for (const entry of this.entries.store.getState()) {
      const track = await tracks.readTrack(entry.trackId);
      const isServerOutdated = track !== null && (needsSync(track) || hasUnpublishedChanges(track));
      if (this.undoTimers.has(entry.media.id) || (isServerOutdated && isMediaRef(entry.media))) continue;
      await this.discardIfDetached(entry.media);
      await this.entries.updateValue((entries) => entries.filter((other) => other !== entry));
    }
  }

  private async discardIfDetached(media: Attachment): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    const attachments = tracks.listLiveTracks().flatMap(listAttachments);
    if (!attachments.some(({ id }) => id === media.id)) await uploads.discardAttachment(media);
  }

  private restartUndoTimer(mediaId: string): void {
    clearTimeout(this.undoTimers.get(mediaId));
    const timer = setTimeout(() => {
      this.undoTimers.delete(mediaId);
      this.onUndoTimeout();
    }, UNDO_TIMEOUT_MS);
    this.undoTimers.set(mediaId, timer);
  }
}
