import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { needsSync, type Track } from '@/domain/tracks/track';
import type { TrackDocument } from '@/domain/tracks/trackDocument';
import { decodePointChunks, type TrackSegment } from '@/domain/tracks/trackPoints';
import { TrackServer } from '@/lib/api/tracks';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { trackSyncCursorFormat } from '@/lib/storage/formats/tracks';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { TrackReconciler } from './TrackReconciler';
import type { TrackStore } from './TrackStore';

/** Debounces successive edits into one revision. It doubles after each failure of a pass or the listener. */
const PASS_DELAY_MS = 0.5 * SECOND_MS;
const MAX_PASS_DELAY_MS = 2 * MINUTE_MS;

interface SyncState {
  /** True once this launch has applied every change that the server reported. */
  isUpToDate: boolean;
  /** The first failure of the latest pass, or of the listener. */
  error: unknown;
}

/** Decides when tracks are reconciled: after an edit, a change on the server, a reconnection or a failure. */
export class TrackSynchronizer implements SessionService {
  private readonly state = createStore<SyncState>(() => ({ isUpToDate: false, error: null }));
  private readonly reconciliations = new SerialQueue();
  private readonly passes = new SerialQueue();
  private readonly tracks: TrackStore;
  private readonly server: TrackServer;
  private readonly reconciler: TrackReconciler;
  private readonly cursor: PersistedState<{ syncedUntil: Date }>;
  /** The listener's latest result; null until the server has answered. */
  private changedDocuments: TrackDocument[] | null = null;
  private readonly appliedDocuments = new WeakSet<TrackDocument>();
  private subscriptions: Unsubscribe[] = [];
  private unsubscribeFromServer: Unsubscribe | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  readonly store: ReadableStore<SyncState> = this.state;

  constructor(
    private readonly context: SessionContext,
    dependencies: { tracks: TrackStore },
  ) {
    this.tracks = dependencies.tracks;
    this.server = new TrackServer(context.backend, context.userId);
    this.reconciler = new TrackReconciler(this.tracks, this.server);
    this.cursor = context.storage.openState(trackSyncCursorFormat, { syncedUntil: new Date(0) });
  }

  async start(): Promise<void> {
    await this.cursor.loadValue();
    this.subscriptions = [
      this.tracks.store.subscribe(() => this.schedulePass()),
      this.context.deviceStatus.subscribe(() => this.retrySync()),
    ];
    this.subscribeToServer();
    this.schedulePass();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.unsubscribeFromServer?.();
    clearTimeout(this.timer);
  }

  retrySync(): void {
    this.failureCount = 0;
    this.state.setState({ error: null });
    this.schedulePass();
  }

  /** Reconciles one track without delay. Rejects with `common/UNREACHABLE` while offline. */
  async syncTrack(trackId: string): Promise<void> {
    if (!this.canSync()) throw new AppError('common/UNREACHABLE');
    await this.reconciliations.runTask(() => this.reconciler.reconcileTrack(trackId));
  }

  /** Returns the track's points, from the server if another phone recorded them. */
  async loadSegments(track: Track): Promise<TrackSegment[]> {
    const chunks = await this.reconciler.loadPointChunks(track.id, track.pointChunkCount);
    if (!chunks) throw new AppError('tracks/POINTS_UNAVAILABLE');
    return decodePointChunks(chunks);
  }

  private canSync(): boolean {
    return this.subscriptions.length > 0 && this.context.deviceStatus.getState().isOnline;
  }

  private subscribeToServer(): void {
    this.unsubscribeFromServer ??= this.server.subscribeToChanges(this.cursor.store.getState().syncedUntil, {
      onData: (documents) => {
        this.changedDocuments = documents;
        if (documents.length === 0) this.state.setState({ isUpToDate: true, error: null });
        this.schedulePass();
      },
      onError: (error) => {
        this.unsubscribeFromServer = null;
        this.changedDocuments = null;
        this.handleFailure(error);
      },
    });
  }

  private schedulePass(): void {
    clearTimeout(this.timer);
    if (!this.canSync()) return;
    const delayMs = Math.min(PASS_DELAY_MS * 2 ** this.failureCount, MAX_PASS_DELAY_MS);
    this.timer = setTimeout(() => {
      this.passes.runTask(() => this.runPass()).catch((error: unknown) => this.handleFailure(error));
    }, delayMs);
  }

  /** Reconciles every track that needs it; a failure does not block the other tracks. */
  private async runPass(): Promise<void> {
    if (!this.canSync()) return;
    this.subscribeToServer();
    const documents = this.changedDocuments;
    const newDocuments = (documents ?? []).filter((document) => !this.appliedDocuments.has(document));
    const unreadableIds = this.state.getState().isUpToDate ? [] : await this.tracks.listUnreadableIds();
    const changedIds = [...this.tracks.listTracks().filter(needsSync), ...newDocuments].map(({ id }) => id);

    const errors: unknown[] = [];
    for (const trackId of new Set([...changedIds, ...unreadableIds])) {
      try {
        await this.syncTrack(trackId);
        const document = newDocuments.find(({ id }) => id === trackId);
        if (document) this.appliedDocuments.add(document);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];

    if (documents === null || !this.canSync()) return;
    this.failureCount = 0;
    const syncedUntil = documents[0]?.updatedAt;
    await this.cursor.updateValue((cursor) =>
      syncedUntil && syncedUntil > cursor.syncedUntil ? { syncedUntil } : cursor,
    );
    this.state.setState({ isUpToDate: true, error: null });
  }

  private handleFailure(error: unknown): void {
    if (!this.canSync()) return;
    this.failureCount += 1;
    // A single failure is expected when another phone writes between this phone's read and its write.
    if (this.failureCount === 2) this.context.errorReporter.reportError(error);
    this.state.setState({ error });
    this.schedulePass();
  }
}
