import type { Trip } from '@/domain/guidance/trip';
import { HOUR_MS } from '@/domain/time';
import type { SessionContext } from '@/lib/services/sessionService';
import { activeTripFormat, type TripCheckpoint, tripCheckpointFormat } from '@/lib/storage/formats/guidance';
import type { JsonFile } from '@/lib/storage/JsonFile';
import { SerialQueue } from '@/lib/utils/SerialQueue';

const CHECKPOINT_INTERVAL_M = 200;
const MAX_RESUME_AGE_MS = 12 * HOUR_MS;

export interface StoredTrip {
  trip: Trip;
  progressM: number;
}

/**
 * Persists the active trip, for resuming after a kill. Progress has a small file of its own, so that
 * the route is not rewritten on the way. A failed write is reported and does not interrupt guidance.
 */
export class TripStorage {
  private readonly tripFile: JsonFile<Trip>;
  private readonly checkpointFile: JsonFile<TripCheckpoint>;
  private readonly writes = new SerialQueue();
  private savedProgressM = 0;

  constructor(private readonly context: Pick<SessionContext, 'storage' | 'errorReporter'>) {
    this.tripFile = context.storage.openFile(activeTripFormat);
    this.checkpointFile = context.storage.openFile(tripCheckpointFormat);
  }

  /** Returns the trip that the previous process left unfinished, unless it is too old to offer. */
  async loadTrip(): Promise<StoredTrip | null> {
    const [trip, checkpoint] = await Promise.all([
      this.tripFile.readValue(),
      this.checkpointFile.readValue(),
    ]);
    if (!trip) return null;
    if (!checkpoint || Date.now() - checkpoint.savedAtMs > MAX_RESUME_AGE_MS) {
      await this.deleteTrip();
      return null;
    }
    return { trip, progressM: checkpoint.routeId === trip.route.id ? checkpoint.progressM : 0 };
  }

  saveTrip(storedTrip: StoredTrip): Promise<void> {
    void this.writeCheckpoint(storedTrip);
    return this.enqueueWrite(() => this.tripFile.writeValue(storedTrip.trip));
  }

  /** Writes at most once per `CHECKPOINT_INTERVAL_M`. */
  async saveProgress(storedTrip: StoredTrip): Promise<void> {
    if (Math.abs(storedTrip.progressM - this.savedProgressM) >= CHECKPOINT_INTERVAL_M) {
      await this.writeCheckpoint(storedTrip);
    }
  }

  deleteTrip(): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.tripFile.deleteFile();
      await this.checkpointFile.deleteFile();
    });
  }

  flushWrites(): Promise<void> {
    return this.enqueueWrite(async () => undefined);
  }

  private writeCheckpoint({ trip, progressM }: StoredTrip): Promise<void> {
    this.savedProgressM = progressM;
    return this.enqueueWrite(() =>
      this.checkpointFile.writeValue({ routeId: trip.route.id, progressM, savedAtMs: Date.now() }),
    );
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    return this.writes.runTask(write).catch(this.context.errorReporter.reportError);
  }
}
