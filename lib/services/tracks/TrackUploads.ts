import { AppError, hasErrorCode } from '@/domain/errors';
import { isLocalMedia, isMediaRef } from '@/domain/media/media';
import { listAttachments, updateAttachments } from '@/domain/tracks/attachments';
import type { Track } from '@/domain/tracks/track';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { Unsubscribe } from '@/lib/utils/store';

import { RemovedMedia } from './RemovedMedia';
import type { TrackEdit, TrackStore } from './TrackStore';

/** Queues the files that are attached to tracks, and replaces each with its MediaRef once it is uploaded. */
export class TrackUploads implements SessionService {
  private readonly queue = new SerialQueue();
  private readonly removedMedia: RemovedMedia;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: Pick<SessionContext, 'storage' | 'errorReporter'>,
    private readonly dependencies: { tracks: TrackStore; uploads: UploadQueue },
  ) {
    this.removedMedia = new RemovedMedia(context, dependencies, () => this.scheduleUpdate());
  }

  async start(): Promise<void> {
    await this.removedMedia.loadEntries();
    const { tracks, uploads } = this.dependencies;
    this.subscriptions = [
      tracks.store.subscribe(() => this.scheduleUpdate()),
      uploads.store.subscribe((states) => {
        if (Object.values(states).some((state) => state?.status === 'uploaded')) this.scheduleUpdate();
      }),
    ];
    this.scheduleUpdate();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.queue.runTask(async () => this.removedMedia.clearTimers());
  }

  /** Applies an edit that can remove attachments, whose files are deleted later. Returns the previous track. */
  removeContent(trackId: string, edit: TrackEdit): Promise<Track> {
    const { tracks } = this.dependencies;
    return this.queue.runTask(async () => {
      const track = await tracks.readLiveTrack(trackId);
      const remainingAttachments = listAttachments(edit(track));
      const removedAttachments = listAttachments(track).filter(
        (media) => !remainingAttachments.includes(media),
      );
      await this.removedMedia.addEntries(trackId, removedAttachments);
      await tracks.editTrack(trackId, edit);
      return track;
    });
  }

  /** Retries the failed uploads of `track`, and resolves once it holds only MediaRefs. */
  async waitForUploads(track: Track): Promise<void> {
    const results = await Promise.allSettled(
      listAttachments(track)
        .filter(isLocalMedia)
        .map((media) => this.dependencies.uploads.waitForUpload(media)),
    );
    await this.updateUploads();

    const latestTrack = await this.dependencies.tracks.readLiveTrack(track.id);
    if (!listAttachments(latestTrack).some(isLocalMedia)) return;
    const isOffline = results.some(
      (result) => result.status === 'rejected' && hasErrorCode(result.reason, 'common/UNREACHABLE'),
    );
    throw new AppError(isOffline ? 'common/UNREACHABLE' : 'tracks/UPLOADS_FAILED');
  }

  private scheduleUpdate(): void {
    this.updateUploads().catch(this.context.errorReporter.reportError);
  }

  private updateUploads(): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    return this.queue.runTask(async () => {
      if (!tracks.store.getState().isLoaded) return;
      for (const track of tracks.listLiveTracks()) await this.storeMediaRefs(track);

      const attachments = tracks.listLiveTracks().flatMap(listAttachments);
      const localMedia = attachments.filter(isLocalMedia);
      for (const media of localMedia) await uploads.enqueueUpload(media);
      for (const { id } of attachments.filter(isMediaRef)) {
        // A conflict copy can still hold the LocalMedia.
        if (uploads.getMediaRef(id) && !localMedia.some((media) => media.id === id)) {
          await uploads.releaseUpload(id);
        }
      }
      await this.removedMedia.discardUnusedFiles();
    });
  }

  private async storeMediaRefs(track: Track): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    if (!listAttachments(track).some((media) => isLocalMedia(media) && uploads.getMediaRef(media.id))) return;
    await tracks.editTrack(track.id, (content) =>
      updateAttachments(content, (list) => list.map((media) => uploads.getMediaRef(media.id) ?? media)),
    );
  }
}
