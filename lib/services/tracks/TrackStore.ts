import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import { needsSync, type Track, type TrackContent, trackContentSchema } from '@/domain/tracks/track';
import { createUnsyncedTrack, type TrackDraft } from '@/domain/tracks/trackEdits';
import type { PointChunk } from '@/domain/tracks/trackPoints';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore } from '@/lib/utils/store';

import { TrackFiles } from './TrackFiles';

export type TrackEdit = (content: TrackContent) => TrackContent;

interface TrackStoreState {
  isLoaded: boolean;
  /** Includes tracks that are marked as deleted. */
  tracksById: Readonly<Record<string, Track>>;
}

/** An invalid value would be written, and then quarantined as corrupt at the next launch. */
function validateContent(content: TrackContent): TrackContent {
  const result = trackContentSchema.safeParse(content);
  if (!result.success) throw new AppError('common/INVALID_REQUEST');
  return result.data;
}

/** The user's tracks on this phone. The store only ever holds what the files hold. */
export class TrackStore implements SessionService {
  private readonly state = createStore<TrackStoreState>(() => ({ isLoaded: false, tracksById: {} }));
  private readonly queue = new SerialQueue();
  private readonly files: TrackFiles;
  private isStopped = false;
  readonly store: ReadableStore<TrackStoreState> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'storage' | 'fileStore' | 'errorReporter' | 'createId'>,
  ) {
    this.files = new TrackFiles(context);
  }

  /** The launch does not wait for hundreds of files; every other operation queues behind them. */
  start(): void {
    this.runTask(() => this.loadTracks()).catch(this.context.errorReporter.reportError);
  }

  stop(): Promise<void> {
    return this.queue.runTask(async () => {
      this.isStopped = true;
    });
  }

  countUnsentItems(): number {
    return this.listTracks().filter(needsSync).length;
  }

  listTracks(): Track[] {
    return Object.values(this.state.getState().tracksById);
  }

  listLiveTracks(): Track[] {
    return this.listTracks().filter((track) => !track.isDeleted);
  }

  /** Resolves after the operations that are already queued. */
  readTrack(trackId: string): Promise<Track | null> {
    return this.runTask(async () => this.getTrack(trackId));
  }

  /** As `readTrack`, and rejects with `common/NOT_FOUND` for a missing or deleted track. */
  async readLiveTrack(trackId: string): Promise<Track> {
    const track = await this.readTrack(trackId);
    if (!track || track.isDeleted) throw new AppError('common/NOT_FOUND');
    return track;
  }

  /** Returns the ids of the tracks whose file is damaged or incomplete. */
  listUnreadableIds(): Promise<string[]> {
    return this.runTask(async () => (await this.files.listTrackIds()).filter((id) => !this.getTrack(id)));
  }

  /** Does nothing if the track exists, so that an interrupted save can be repeated. */
  createTrack(trackId: string, draft: TrackDraft): Promise<void> {
    return this.runTask(async () => {
      if (this.getTrack(trackId)) return;
      const content = validateContent(draft.content);
      const track = createUnsyncedTrack(trackId, { ...draft, content }, this.listTracks());
      for (const [index, chunk] of draft.pointChunks.entries()) {
        await this.files.openPointChunk(trackId, index).writeValue(chunk);
      }
      await this.writeTrack(trackId, track);
    });
  }

  /** Applies a user's edit to the latest content. Rejects with `common/NOT_FOUND` for a deleted track. */
  editTrack(trackId: string, edit: TrackEdit): Promise<void> {
    return this.updateTrack(trackId, (track) => {
      if (!track || track.isDeleted) throw new AppError('common/NOT_FOUND');
      const pendingChangeIds = [...track.pendingChangeIds, this.context.createId()];
      return { ...track, ...validateContent(edit(track)), pendingChangeIds };
    });
  }

  deleteTrack(trackId: string): Promise<void> {
    return this.updateTrack(trackId, (track) => track && { ...track, isDeleted: true });
  }

  /** Stores the result of `update` without recording an edit. Null stands for a track without files. */
  updateTrack(trackId: string, update: (track: Track | null) => Track | null): Promise<void> {
    return this.runTask(async () => {
      const track = update(this.getTrack(trackId));
      if (track !== this.getTrack(trackId)) await this.writeTrack(trackId, track);
    });
  }

  /** Returns null if the chunk is not on this phone. */
  readPointChunk(trackId: string, index: number): Promise<PointChunk | null> {
    return this.runTask(() => this.files.openPointChunk(trackId, index).readValue());
  }

  private getTrack(trackId: string): Track | null {
    return this.state.getState().tracksById[trackId] ?? null;
  }

  private runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.runTask(async () => {
      // A request that was in flight at sign-out must not write to the files afterwards.
      if (this.isStopped) throw new AppError('common/UNAUTHENTICATED');
      return task();
    });
  }

  private async loadTracks(): Promise<void> {
    const { reportError } = this.context.errorReporter;
    const tracksById: Record<string, Track> = {};
    try {
      for (const trackId of await this.files.listTrackIds()) {
        const track = await this.files.openTrack(trackId).readValue().catch(reportError);
        if (track) tracksById[trackId] = track;
      }
    } finally {
      this.state.setState({ isLoaded: true, tracksById });
    }
  }

  private async writeTrack(trackId: string, track: Track | null): Promise<void> {
    const tracksById = { ...this.state.getState().tracksById };
    if (track) {
      await this.files.openTrack(trackId).writeValue(track);
      tracksById[trackId] = track;
    } else {
      await this.files.deleteTrack(trackId);
      delete tracksById[trackId];
    }
    this.state.setState({ tracksById });
  }
}
