import { AppError, hasErrorCode } from '@/domain/errors';
import { type Attachment, isLocalMedia, type LocalMedia } from '@/domain/media/media';
import { SECOND_MS } from '@/domain/time';
import { listAttachments, listMediaUrls, updateAttachments } from '@/domain/tracks/attachments';
import { hasUnpublishedChanges, needsSync, type Track } from '@/domain/tracks/track';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type RemovedTrackMedia, removedTrackMediaFormat } from '@/lib/storage/formats/tracks';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { Unsubscribe } from '@/lib/utils/store';

import type { TrackStore } from './TrackStore';

/** Longer than Undo is offered for. */
const DISCARD_DELAY_MS = 15 * SECOND_MS;

/** Queues the files that are attached to tracks, and replaces each with its MediaRef once it is uploaded. */
export class TrackUploads implements SessionService {
  private readonly queue = new SerialQueue();
  private readonly discardTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly removedMedia: PersistedState<RemovedTrackMedia>;
  private localMedia: LocalMedia[] = [];
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: Pick<SessionContext, 'storage' | 'errorReporter'>,
    private readonly dependencies: { tracks: TrackStore; uploads: UploadQueue },
  ) {
    this.removedMedia = context.storage.openState(removedTrackMediaFormat, []);
  }

  async start(): Promise<void> {
    await this.removedMedia.loadValue();
    const { tracks, uploads } = this.dependencies;
    const requestUpdate = (): void => void this.updateUploads().catch(this.context.errorReporter.reportError);
    this.subscriptions = [
      tracks.store.subscribe(requestUpdate),
      uploads.store.subscribe((states) => {
        if (Object.values(states).some((state) => state?.status === 'uploaded')) requestUpdate();
      }),
    ];
    requestUpdate();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.queue.runTask(async () => this.discardTimers.forEach((timer) => clearTimeout(timer)));
  }

  /** Removes an attachment for good. Its file is deleted once no track or work shows it. */
  removeAttachment(trackId: string, mediaId: string): Promise<void> {
    const { tracks } = this.dependencies;
    return this.queue.runTask(async () => {
      const media = this.listAllAttachments().find(({ id }) => id === mediaId);
      await tracks.editTrack(trackId, (content) =>
        updateAttachments(content, (list) => list.filter(({ id }) => id !== mediaId)),
      );
      if (media && !isLocalMedia(media))
        await this.removedMedia.updateValue((entries) => [...entries, { trackId, url: media.url }]);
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

    const latestTrack = await this.dependencies.tracks.readTrack(track.id);
    if (!latestTrack || !listAttachments(latestTrack).some(isLocalMedia)) return;
    const isOffline = results.some(
      (result) => result.status === 'rejected' && hasErrorCode(result.reason, 'common/UNREACHABLE'),
    );
    throw new AppError(isOffline ? 'common/UNREACHABLE' : 'tracks/UPLOADS_FAILED');
  }

  private listLiveTracks(): Track[] {
    return this.dependencies.tracks.listTracks().filter((track) => !track.isDeleted);
  }

  private listAllAttachments(): Attachment[] {
    return this.listLiveTracks().flatMap(listAttachments);
  }

  private updateUploads(): Promise<void> {
    const { uploads } = this.dependencies;
    return this.queue.runTask(async () => {
      for (const track of this.listLiveTracks()) await this.storeMediaRefs(track);

      const attachments = this.listAllAttachments();
      const attachedIds = new Set(attachments.map(({ id }) => id));
      this.localMedia
        .filter(({ id }) => !attachedIds.has(id))
        .forEach((media) => this.scheduleDiscard(media));
      this.localMedia = attachments.filter(isLocalMedia);

      for (const media of this.localMedia) await uploads.enqueueUpload(media);
      for (const mediaId of Object.keys(uploads.store.getState())) {
        const isStored = attachedIds.has(mediaId) && !this.localMedia.some(({ id }) => id === mediaId);
        if (isStored) await uploads.releaseUpload(mediaId);
      }
      await this.discardRemovedMedia();
    });
  }

  private async discardRemovedMedia(): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    for (const entry of this.removedMedia.store.getState()) {
      const track = await tracks.readTrack(entry.trackId);
      if (track && (needsSync(track) || hasUnpublishedChanges(track))) continue;
      if (!this.listLiveTracks().flatMap(listMediaUrls).includes(entry.url))
        await uploads.discardUrl(entry.url);
      await this.removedMedia.updateValue((entries) => entries.filter((other) => other !== entry));
    }
  }

  private async storeMediaRefs(track: Track): Promise<void> {
    const { tracks, uploads } = this.dependencies;
    if (!listAttachments(track).some((media) => isLocalMedia(media) && uploads.getMediaRef(media.id))) return;
    await tracks.editTrack(track.id, (content) =>
      updateAttachments(content, (list) => list.map((media) => uploads.getMediaRef(media.id) ?? media)),
    );
  }

  private scheduleDiscard(media: LocalMedia): void {
    clearTimeout(this.discardTimers.get(media.id));
    const timer = setTimeout(() => {
      this.discardTimers.delete(media.id);
      if (this.listAllAttachments().some(({ id }) => id === media.id)) return;
      this.dependencies.uploads.discardAttachment(media).catch(this.context.errorReporter.reportError);
    }, DISCARD_DELAY_MS);
    this.discardTimers.set(media.id, timer);
  }
}
