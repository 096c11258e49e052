import { AppError } from '@/domain/errors';

/** The behaviour of TrackServer that the reconciler relies on, with a connection that can drop. */
export class MemoryTrackServer {
  readonly tracks = new Map();
  /** The number of requests that succeed before the connection drops. */
  remainingRequestCount = Infinity;
  /** Whether the request during which the connection drops still takes effect. */
  losesAcknowledgement = false;
  onRequest = async () => {};

  fetchTrack(trackId) {
    return this.runRequest(() => this.tracks.get(trackId)?.document ?? null);
  }

  fetchPlaces(trackId) {
    return this.runRequest(() => this.tracks.get(trackId).places);
  }

  fetchPointChunks(trackId) {
    return this.runRequest(() => Object.values(this.tracks.get(trackId).chunks));
  }

  uploadRevision({ document, places }) {
    return this.runRequest(() => {
      const stored = this.tracks.get(document.id);
      if (stored?.document.deletedAt || document.revision !== (stored?.document.revision ?? 0) + 1) {
        throw new AppError('common/FORBIDDEN');
      }
      this.tracks.set(document.id, { document, places, chunks: stored?.chunks ?? {} });
    });
  }

  uploadPointChunk(trackId, index, chunk) {
    return this.runRequest(() => {
      const stored = this.tracks.get(trackId);
      if (stored.document.deletedAt) throw new AppError('common/FORBIDDEN');
      stored.chunks[index] = chunk;
    });
  }

  deleteTrack({ trackId, revision, mediaUrls }) {
    return this.runRequest(() => {
      const stored = this.tracks.get(trackId)?.document;
      if (stored?.deletedAt) return;
      if (revision !== (stored?.revision ?? 0)) throw new AppError('tracks/REVISION_CONFLICT');
      const changeIds = stored?.changeIds ?? [];
      const document = { id: trackId, revision: revision + 1, changeIds, mediaUrls, deletedAt: new Date() };
      this.tracks.set(trackId, { document, places: [], chunks: {} });
    });
  }

  private async runRequest(handleRequest) {
    const remainingCount = this.remainingRequestCount;
    this.remainingRequestCount -= 1;
    await this.onRequest();
    if (remainingCount > 0) return handleRequest();
    if (remainingCount === 0 && this.losesAcknowledgement) handleRequest();
    throw new AppError('common/UNREACHABLE');
  }
}
