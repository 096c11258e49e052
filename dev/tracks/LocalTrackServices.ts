import { createStore } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/geo/fix';
import type { TravelMode } from '@/domain/travelMode';
import { createErrorReporter } from '@/lib/platform/errors/errorReporter';
import type { FileStore } from '@/lib/platform/files/fileStore';
import { type RecordedTrip, TrackRecorder } from '@/lib/services/tracks/TrackRecorder';
import { TrackStore } from '@/lib/services/tracks/TrackStore';
import { UserStorage } from '@/lib/storage/UserStorage';

/** The track store and recorder of one process, without a backend, for property tests and benchmarks. */
export class LocalTrackServices {
  readonly reportedErrors: unknown[] = [];
  readonly deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  readonly context;
  readonly tracks: TrackStore;
  readonly recorder: TrackRecorder;
  private readonly guidanceStore = createStore<{ trip: RecordedTrip | null }>(() => ({ trip: null }));
  private onFix: ((fix: LocationFix) => void | Promise<void>) | undefined;

  constructor(fileStore: FileStore, backgroundPermission: 'granted' | 'denied' = 'granted') {
    const errorReporter = createErrorReporter((error) => this.reportedErrors.push(error));
    this.context = {
      fileStore,
      errorReporter,
      deviceStatus: this.deviceStatus,
      storage: new UserStorage({ fileStore, errorReporter }, 'owner'),
      createId: () => crypto.randomUUID(),
    };
    this.tracks = new TrackStore(this.context);
    this.recorder = new TrackRecorder(this.context, {
      tracks: this.tracks,
      guidance: { store: this.guidanceStore },
      location: {
        store: createStore(() => ({ permission: { background: backgroundPermission } })),
        addConsumer: ({ onFix }) => {
          this.onFix = onFix;
          return () => (this.onFix = undefined);
        },
      },
    });
    this.tracks.start();
    this.recorder.start();
  }

  startTrip(mode: TravelMode, isRecording = true): void {
    const destination = { name: 'Destination', lat: 47.1, lon: 9.5 };
    this.guidanceStore.setState({ trip: { id: 'trip', isRecording, plan: { mode, destination } } });
  }

  endTrip(): void {
    this.guidanceStore.setState({ trip: null });
  }

  async deliverFixes(fixes: readonly LocationFix[]): Promise<void> {
    for (const fix of fixes) await this.onFix?.(fix);
  }

  /** With a file store in memory, queued work consists of microtasks, which all run before the next task. */
  waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve));
  }
}
