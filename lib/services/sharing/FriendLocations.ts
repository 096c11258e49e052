import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/errors';
import type { FriendLocation } from '@/domain/sharing/friendLocation';
import { isShareActive, type LocationShare } from '@/domain/sharing/locationShare';
import { subscribeToFriendLocation } from '@/lib/api/livePositions';
import { subscribeToShares } from '@/lib/api/locationShares';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { ShareExpiryTimer } from './ShareExpiryTimer';

interface FriendLocationsState {
  /** The friends who have an active share with the user. */
  sharerIds: string[];
  /** Those of them who have published a position, in a stable order. */
  locations: FriendLocation[];
}

interface Sharer {
  share: LocationShare;
  location: FriendLocation | null;
  unsubscribe: Unsubscribe | null;
}

/** The friends who share with the user, and their positions and routes while something shows them. */
export class FriendLocations implements SessionService {
  private readonly state = createStore<FriendLocationsState>(() => ({ sharerIds: [], locations: [] }));
  private readonly expiryTimer = new ShareExpiryTimer(() => this.updateSharers());
  private readonly sharersById = new Map<string, Sharer>();
  private shares: LocationShare[] = [];
  private subscriptions: Unsubscribe[] = [];
  private consumerCount = 0;
  readonly store: ReadableStore<FriendLocationsState> = this.state;

  constructor(private readonly context: SessionContext) {}

  start(): void {
    const { backend, userId, deviceStatus, errorReporter } = this.context;
    this.subscriptions = [
      deviceStatus.subscribe(() => this.updateSharers()),
      subscribeToShares(backend, 'viewerId', userId, {
        onData: (shares) => this.setShares(shares),
        onError: (error) => {
          this.setShares([]);
          errorReporter.reportError(error);
        },
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.setShares([]);
  }

  /** Enables updates of `locations`. Each position is a billed read, so nothing listens without a consumer. */
  addConsumer(): Unsubscribe {
    this.consumerCount += 1;
    this.updateSharers();
    return () => {
      this.consumerCount -= 1;
      this.updateSharers();
    };
  }

  private setShares(shares: LocationShare[]): void {
    this.shares = shares;
    this.updateSharers();
  }

  private updateSharers(): void {
    const nowMs = Date.now();
    const shares = this.shares.filter((share) => isShareActive(share, nowMs));
    const shouldListen = this.consumerCount > 0 && this.context.deviceStatus.getState().isForeground;

    for (const [sharerId, sharer] of this.sharersById) {
      if (shares.some(({ ownerId }) => ownerId === sharerId)) continue;
      this.detachListeners(sharer);
      this.sharersById.delete(sharerId);
    }
    for (const share of shares) {
      const sharer = this.sharersById.get(share.ownerId) ?? {
        share,
        location: null,
        unsubscribe: null,
      };
      // A listener that was denied between two shares has ended, so a new share gets new listeners.
      if (!shouldListen || sharer.share !== share) this.detachListeners(sharer);
      sharer.share = share;
      if (shouldListen && sharer.unsubscribe === null) this.attachListeners(sharer);
      this.sharersById.set(share.ownerId, sharer);
    }

    this.expiryTimer.scheduleExpiry(shares, nowMs);
    this.publishState();
  }

  private attachListeners(sharer: Sharer): void {
    const { backend, errorReporter } = this.context;
    const setLocation = (location: FriendLocation | null): void => {
      sharer.location = location;
      this.publishState();
    };
    sharer.unsubscribe = subscribeToFriendLocation(backend, sharer.share.ownerId, {
      onData: setLocation,
      onError: (error) => {
        // The rules can deny the position before the listener of the shares reports their end.
        if (!hasErrorCode(error, 'common/FORBIDDEN')) errorReporter.reportError(error);
        this.detachListeners(sharer);
        setLocation(null);
      },
    });
  }

  private detachListeners(sharer: Sharer): void {
    sharer.unsubscribe?.();
    sharer.unsubscribe = null;
  }

  private publishState(): void {
    this.state.setState({
      sharerIds: Array.from(this.sharersById.keys()),
      locations: Array.from(this.sharersById.values()).flatMap(({ location }) => location ?? []),
    });
  }
}
