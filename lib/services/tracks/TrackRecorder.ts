import { createStore } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/geo/fix';
import type { LocationPermission } from '@/domain/location/permission';
import { createPointFilter, filterFix, type PointFilterState } from '@/domain/recording/pointFilter';
import type { Recording } from '@/domain/recording/recording';
import type { RoutePlan } from '@/domain/routing/routePlan';
import type { TrackContent } from '@/domain/tracks/track';
import { createTrackDraft } from '@/domain/tracks/trackEdits';
import { summarizeSegments } from '@/domain/tracks/trackPoints';
import type { LocationService } from '@/lib/services/location/LocationService';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { RecordingLog } from './RecordingLog';
import type { TrackStore } from './TrackStore';

type RecorderContext = Pick<SessionContext, 'storage' | 'fileStore' | 'errorReporter' | 'deviceStatus'>;

export interface RecordedTrip {
  id: string;
  isRecording: boolean;
  plan: Pick<RoutePlan, 'mode' | 'destination'>;
}

interface RecorderDependencies {
  guidance: { store: ReadableStore<{ trip: RecordedTrip | null }> };
  location: Pick<LocationService, 'addConsumer'> & {
    store: ReadableStore<{ permission: Pick<LocationPermission, 'background'> }>;
  };
  tracks: Pick<TrackStore, 'createTrack' | 'readTrack'>;
}

interface RecorderState {
  isRecording: boolean;
  /** True while the app is in the background without the permission to record there. */
  isSuspended: boolean;
  /** True while points are held only in memory, because the latest write failed. */
  isStorageFailing: boolean;
  unsavedRecordings: Recording[];
}

interface ActiveRecording {
  log: RecordingLog;
  filter: PointFilterState;
  removeConsumer: Unsubscribe;
}

/** Records each trip with `isRecording`, and retains the result until the user saves or discards it. */
export class TrackRecorder implements SessionService {
  private readonly state = createStore<RecorderState>(() => ({
    isRecording: false,
    isSuspended: false,
    isStorageFailing: false,
    unsavedRecordings: [],
  }));
  private readonly queue = new SerialQueue();
  private active: ActiveRecording | null = null;
  private subscriptions: Unsubscribe[] = [];
  readonly store: ReadableStore<RecorderState> = this.state;

  constructor(
    private readonly context: RecorderContext,
    private readonly dependencies: RecorderDependencies,
  ) {}

  start(): void {
    this.queue.runTask(() => this.recoverRecordings()).catch(this.context.errorReporter.reportError);
    this.subscriptions = [
      this.dependencies.guidance.store.subscribe(() => this.handleTripChange()),
      this.context.deviceStatus.subscribe(() => this.updateSuspension()),
    ];
    this.handleTripChange();
  }

  /** An active recording stays in its files, and is recovered at the next start. */
  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.active?.removeConsumer();
    this.active = null;
    return this.queue.runTask(async () => this.state.setState({ isRecording: false }));
  }

  countUnsentItems(): number {
    return this.state.getState().unsavedRecordings.length + (this.active ? 1 : 0);
  }

  /** Stores `recording` as the track with the same id. */
  async saveRecording(recording: Recording, fields: Pick<TrackContent, 'title' | 'places'>): Promise<void> {
    const { id, mode, startedAt, segments } = recording;
    const draft = createTrackDraft({ ...fields, source: 'recorded', mode, createdAt: startedAt }, segments);
    await this.dependencies.tracks.createTrack(id, draft);
    await this.discardRecording(recording);
  }

  discardRecording(recording: Recording): Promise<void> {
    return this.queue.runTask(async () => {
      await new RecordingLog(this.context, recording).deleteFiles();
      this.removeUnsavedRecording(recording.id);
    });
  }

  private removeUnsavedRecording(recordingId: string): void {
    this.state.setState(({ unsavedRecordings }) => ({
      unsavedRecordings: unsavedRecordings.filter(({ id }) => id !== recordingId),
    }));
  }

  private handleTripChange(): void {
    const { trip } = this.dependencies.guidance.store.getState();
    const recordedTrip = trip?.isRecording ? trip : null;
    if (recordedTrip?.id === this.active?.log.header.id) return;

    if (this.active) {
      const { log, removeConsumer } = this.active;
      removeConsumer();
      this.queue
        .runTask(() => this.finalizeRecording(log, false))
        .catch(this.context.errorReporter.reportError);
    }
    this.active = recordedTrip && this.startRecording(recordedTrip);
    this.state.setState({ isRecording: this.active !== null, isStorageFailing: false });
    this.updateSuspension();
  }

  private startRecording({ id, plan: { mode, destination } }: RecordedTrip): ActiveRecording {
    // A trip that is resumed after a kill continues its recovered recording.
    void this.queue.runTask(async () => this.removeUnsavedRecording(id));
    return {
      log: new RecordingLog(this.context, { id, mode, destination }),
      filter: createPointFilter(mode),
      removeConsumer: this.dependencies.location.addConsumer({
        level: 'navigation',
        onFix: (fix) => this.recordFix(fix),
      }),
    };
  }

  private updateSuspension(): void {
    const isSuspended =
      this.active !== null &&
      !this.context.deviceStatus.getState().isForeground &&
      this.dependencies.location.store.getState().permission.background !== 'granted';
    if (isSuspended === this.state.getState().isSuspended) return;

    if (isSuspended && this.active) this.active.filter = createPointFilter(this.active.filter.mode);
    this.state.setState({ isSuspended });
  }

  private async recordFix(fix: LocationFix): Promise<void> {
    if (!this.active || this.state.getState().isSuspended) return;
    const { log, filter } = this.active;
    const { state, points } = filterFix(filter, fix);
    this.active.filter = state;
    if (points.length === 0) return;

    try {
      await this.queue.runTask(() => log.appendPoints(points));
      if (this.state.getState().isStorageFailing) this.state.setState({ isStorageFailing: false });
    } catch (error) {
      if (!this.state.getState().isStorageFailing) this.context.errorReporter.reportError(error);
      this.state.setState({ isStorageFailing: true });
    }
  }

  private async recoverRecordings(): Promise<void> {
    for (const log of await RecordingLog.listLogs(this.context)) {
      const isSaved = (await this.dependencies.tracks.readTrack(log.header.id)) !== null;
      await (isSaved ? log.deleteFiles() : this.finalizeRecording(log, true));
    }
  }

  private async finalizeRecording(log: RecordingLog, isRecovered: boolean): Promise<void> {
    const segments = await log.readSegments();
    const [firstPoint, secondPoint] = segments.flat();
    if (!firstPoint || !secondPoint) return log.deleteFiles();

    const startedAt = new Date(firstPoint.timestampMs);
    const recording = { ...log.header, ...summarizeSegments(segments), segments, startedAt, isRecovered };
    this.state.setState(({ unsavedRecordings }) => ({
      unsavedRecordings: [...unsavedRecordings, recording],
    }));
  }
}
