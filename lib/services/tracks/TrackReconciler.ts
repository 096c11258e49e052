import { decodePolyline } from '@/domain/geo/polyline';
import { isLocalMedia } from '@/domain/media/media';
import { countCharacters, truncateText } from '@/domain/text';
import { listAttachments, listMediaUrls, updateAttachments } from '@/domain/tracks/attachments';
import { MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import {
  acknowledgeRevision,
  createRevision,
  getUnseenChangeId,
  getUnsentChangeId,
} from '@/domain/tracks/revisions';
import { type Track, type TrackContent, trackSchema } from '@/domain/tracks/track';
import type { LiveTrackDocument, TrackDocument } from '@/domain/tracks/trackDocument';
import { encodePointChunks, type PointChunk } from '@/domain/tracks/trackPoints';
import type { TrackServer } from '@/lib/api/tracks';
import { i18n } from '@/locales';

import type { TrackStore } from './TrackStore';

function getCopyTitle(title: string): string {
  const suffix = i18n.t('tracks:copySuffix');
  return truncateText(title, MAX_TRACK_TITLE_LENGTH - countCharacters(suffix)) + suffix;
}

/**
 * Reconciles the local and the server version of one track. Every step is idempotent, so a kill or a lost
 * acknowledgement loses and duplicates nothing. Calls must not overlap; the user may edit at any time.
 */
export class TrackReconciler {
  constructor(
    private readonly tracks: TrackStore,
    private readonly server: TrackServer,
  ) {}

  async reconcileTrack(trackId: string): Promise<void> {
    const document = await this.server.fetchTrack(trackId);
    const track = await this.tracks.readTrack(trackId);

    if (track === null) {
      if (document?.deletedAt === null) await this.downloadTrack(null, document);
    } else if (track.isDeleted) {
      await this.uploadDeletion(track, document);
    } else if (document !== null && document.deletedAt !== null) {
      await this.applyTombstone(track, document);
    } else {
      await this.reconcileContent(track, document);
      await this.uploadPointChunks(trackId);
    }
  }

  /** Returns the points from this phone or else from the server; null if neither has all of them. */
  async loadPointChunks(trackId: string, chunkCount: number): Promise<PointChunk[] | null> {
    const storedChunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => this.tracks.readPointChunk(trackId, index)),
    );
    if (storedChunks.every((chunk) => chunk !== null)) return storedChunks;
    const chunks = await this.server.fetchPointChunks(trackId);
    return chunks.length === chunkCount ? chunks : null;
  }

  private async reconcileContent(track: Track, document: LiveTrackDocument | null): Promise<void> {
    const changeId = getUnsentChangeId(track, document);
    if (document && getUnseenChangeId(track, document) !== null) {
      if (changeId !== null) await this.saveCopy(track.id, track, changeId);
      return this.downloadTrack(track, document);
    }

    // Uploaded without its pending files, the track would count as synced, and a download could drop them.
    const canUpload = changeId !== null && !listAttachments(track).some(isLocalMedia);
    const revision = canUpload ? createRevision(track, changeId, document) : null;
    if (revision) await this.server.uploadRevision(revision);
    const storedDocument = revision?.document ?? document;
    if (storedDocument) {
      await this.tracks.updateTrack(
        track.id,
        (latest) => latest && acknowledgeRevision(latest, storedDocument),
      );
    }
  }

  private async uploadPointChunks(trackId: string): Promise<void> {
    const track = await this.tracks.readTrack(trackId);
    if (!track || track.revision === 0) return;

    const { pointChunkCount } = track;
    for (let index = pointChunkCount - track.pendingChunkCount; index < pointChunkCount; index += 1) {
      const chunk = await this.tracks.readPointChunk(trackId, index);
      if (chunk) await this.server.uploadPointChunk(trackId, index, chunk);
      const pendingChunkCount = pointChunkCount - index - 1;
      await this.tracks.updateTrack(trackId, (latest) => latest && { ...latest, pendingChunkCount });
    }
  }

  private async uploadDeletion(track: Track, document: TrackDocument | null): Promise<void> {
    const changeId = document && getUnseenChangeId(track, document);
    if (changeId !== null && document?.deletedAt === null) {
      await this.saveCopy(track.id, await this.fetchTrackWithPlaces(document), changeId);
      // The server deletes the files that none of its other tracks uses.
      await this.reconcileTrack(changeId);
    }
    const revision = document?.revision ?? 0;
    await this.server.deleteTrack({ trackId: track.id, revision, mediaUrls: listMediaUrls(track) });
    await this.tracks.updateTrack(track.id, () => null);
  }

  private async applyTombstone(track: Track, tombstone: TrackDocument): Promise<void> {
    const changeId = getUnsentChangeId(track, tombstone);
    if (changeId !== null) {
      const content = updateAttachments(track, (attachments) =>
        attachments.filter((media) => isLocalMedia(media) || !tombstone.mediaUrls.includes(media.url)),
      );
      await this.saveCopy(track.id, content, changeId);
    }
    await this.replaceIfUnchanged(track.id, track, null);
  }

  private async downloadTrack(track: Track | null, document: LiveTrackDocument): Promise<void> {
    const remoteTrack = await this.fetchTrackWithPlaces(document);
    const pendingChunkCount = track?.pendingChunkCount ?? 0;
    await this.replaceIfUnchanged(document.id, track, { ...remoteTrack, pendingChunkCount });
  }

  /** If the places already belong to a later revision, that revision's arrival causes another download. */
  private async fetchTrackWithPlaces(document: LiveTrackDocument): Promise<Track> {
    const places = await this.server.fetchPlaces(document.id);
    return trackSchema.parse({
      ...document,
      places,
      pendingChangeIds: [],
      pendingChunkCount: 0,
      isDeleted: false,
    });
  }

  /** An edit since `expected` was read leaves the track pending, for the next call to resolve. */
  private replaceIfUnchanged(trackId: string, expected: Track | null, next: Track | null): Promise<void> {
    return this.tracks.updateTrack(trackId, (latest) => (latest === expected ? next : latest));
  }

  /** Stores a conflicting edit as a new track. Its id is `changeId`, so one edit yields at most one copy. */
  private async saveCopy(sourceId: string, source: TrackContent, changeId: string): Promise<void> {
    const pointChunks =
      (await this.loadPointChunks(sourceId, source.pointChunkCount)) ??
      encodePointChunks([
        decodePolyline(source.polyline).map((vertex) => ({ ...vertex, timestampMs: null })),
      ]);
    const content = { ...source, title: getCopyTitle(source.title), pointChunkCount: pointChunks.length };
    await this.tracks.createTrack(changeId, { content, pointChunks, endPoints: [] });
  }
}
