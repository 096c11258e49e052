import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/errors';
import type { NearbyUser } from '@/domain/radar/contracts';
import { RADAR_DURATION_MS, RADAR_SCAN_INTERVAL_MS } from '@/domain/radar/limits';
import { leaveRadar, scanRadar } from '@/lib/api/radar';
import type { ProfileCache } from '@/lib/services/account/ProfileCache';
import type { LocationService } from '@/lib/services/location/LocationService';
import type { SessionContext } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

export interface RadarState {
  status: 'stopped' | 'scanning' | 'expired';
  expiresAtMs: number;
  /** Null until the first scan has succeeded. */
  nearbyUsers: NearbyUser[] | null;
  /** The error of the latest scan, or null. Scanning continues after an error. */
  error: unknown;
}

interface ScanSession {
  id: string;
  removeLocationConsumer: Unsubscribe;
  expiryTimer: ReturnType<typeof setTimeout>;
  scanTimer?: ReturnType<typeof setTimeout>;
}

const STOPPED_STATE: RadarState = { status: 'stopped', expiresAtMs: 0, nearbyUsers: null, error: null };

/** Lists the user on Radar, and polls for the others, from `startScanning` until it is stopped or expires. */
export class RadarScanner {
  private readonly state = createStore(() => STOPPED_STATE);
  /** Orders `leaveRadar` after a scan in flight, which would otherwise recreate the session. */
  private readonly requestQueue = new SerialQueue();
  private session: ScanSession | null = null;
  readonly store: ReadableStore<RadarState> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'backend' | 'createId' | 'errorReporter'>,
    private readonly dependencies: {
      location: Pick<LocationService, 'addConsumer' | 'getCurrentFix'>;
      profiles: Pick<ProfileCache, 'getProfile'>;
    },
  ) {}

  startScanning(): void {
    this.stopScanning();
    this.session = {
      id: this.context.createId(),
      removeLocationConsumer: this.dependencies.location.addConsumer({ level: 'display' }),
      expiryTimer: setTimeout(() => this.expireSession(), RADAR_DURATION_MS),
    };
    this.state.setState({ status: 'scanning', expiresAtMs: Date.now() + RADAR_DURATION_MS });
    void this.runScan(this.session);
  }

  stopScanning(): void {
    const { session } = this;
    if (!session) return;

    this.session = null;
    this.state.setState(STOPPED_STATE);
    clearTimeout(session.expiryTimer);
    clearTimeout(session.scanTimer);
    session.removeLocationConsumer();
    this.requestQueue
      .runTask(() => leaveRadar(this.context.backend, session.id))
      .catch(this.context.errorReporter.reportError);
  }

  private expireSession(): void {
    this.stopScanning();
    this.state.setState({ status: 'expired' });
  }

  private async runScan(session: ScanSession): Promise<void> {
    const result = await this.fetchNearbyUsers(session).then(
      (nearbyUsers) => ({ nearbyUsers, error: null }),
      (error: unknown) => ({ error }),
    );
    if (session !== this.session) return;
    if (hasErrorCode(result.error, 'radar/SESSION_EXPIRED')) return this.expireSession();

    this.state.setState(result);
    session.scanTimer = setTimeout(() => void this.runScan(session), RADAR_SCAN_INTERVAL_MS);
  }

  private async fetchNearbyUsers(session: ScanSession): Promise<NearbyUser[]> {
    const { location, profiles } = this.dependencies;
    const fix = await location.getCurrentFix();
    if (session !== this.session) return [];

    const nearbyUsers = await this.requestQueue.runTask(() =>
      scanRadar(this.context.backend, session.id, fix),
    );
    // Prefetches the profiles, so that no row renders with a placeholder nickname.
    await Promise.all(nearbyUsers.map(({ userId }) => profiles.getProfile(userId)));
    return nearbyUsers;
  }
}
