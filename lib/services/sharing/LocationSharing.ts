import { createStore } from 'zustand/vanilla';

import { type AppError, hasErrorCode } from '@/domain/errors';
import { createShare, type LocationShare, type ShareDuration } from '@/domain/sharing/locationShare';
import { getViewers, type OwnShares, replaceShares, type Viewer } from '@/domain/sharing/viewers';
import { subscribeToShares, writeShare } from '@/lib/api/locationShares';
import type { PositionPublisher } from '@/lib/services/positions/PositionPublisher';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { ownSharesFormat } from '@/lib/storage/formats/sharing';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { ShareExpiryTimer } from './ShareExpiryTimer';

export interface SharingState {
  viewers: Viewer[];
  /** False until the server has answered once on this phone. */
  isLoaded: boolean;
  error: AppError | null;
}

interface Dependencies {
  positionPublisher: Pick<PositionPublisher, 'setFriendAudience' | 'claimPublishing'>;
}

/**
 * Who may see the user. Shares are stored, so that publishing resumes on a background launch and a stop
 * survives a restart. A change takes effect before it is stored: a full disk must not prevent a stop.
 */
export class LocationSharing implements SessionService {
  private readonly state = createStore<SharingState>(() => ({ viewers: [], isLoaded: false, error: null }));
  private readonly file: JsonFile<OwnShares>;
  private readonly expiryTimer = new ShareExpiryTimer(() => this.updateViewers());
  private readonly writesInFlight = new Map<LocationShare, Promise<void>>();
  private ownShares: OwnShares = { serverShares: [], pendingShares: [] };
  private unsubscribeFromShares: Unsubscribe | null = null;
  private unsubscribeFromDevice: Unsubscribe | null = null;
  private isStopped = false;
  readonly store: ReadableStore<SharingState> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: Dependencies,
  ) {
    this.file = context.storage.openFile(ownSharesFormat);
  }

  async start(): Promise<void> {
    const storedShares = await this.file.readValue();
    this.ownShares = storedShares ?? this.ownShares;
    this.state.setState({ isLoaded: storedShares !== null });
    this.updateViewers();
    this.reloadShares();
    this.sendPendingShares();
    this.unsubscribeFromDevice = this.context.deviceStatus.subscribe(() => {
      // Timers do not run while the app is suspended.
      this.updateViewers();
      this.sendPendingShares();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromShares?.();
    this.unsubscribeFromDevice?.();
    this.expiryTimer.cancelExpiry();
  }

  /** Offline, the stops are sent at the user's next sign-in, before any position. */
  async prepareSignOut(): Promise<void> {
    await this.stopAllSharing().catch(this.context.errorReporter.reportError);
    if (this.context.deviceStatus.getState().isOnline) await Promise.all(this.writesInFlight.values());
  }

  reloadShares(): void {
    const { backend, userId, errorReporter } = this.context;
    this.unsubscribeFromShares?.();
    this.state.setState({ error: null });
    this.unsubscribeFromShares = subscribeToShares(backend, 'ownerId', userId, {
      onData: (serverShares) => {
        this.updateOwnShares({ serverShares }).catch(errorReporter.reportError);
        this.state.setState({ isLoaded: true });
      },
      onError: (error) => this.state.setState({ error }),
    });
  }

  /** Starts a share from now, in place of any other with that viewer. Resolves once it is stored. */
  startSharing(viewerIds: readonly string[], duration: ShareDuration): Promise<void> {
    this.dependencies.positionPublisher.claimPublishing();
    return this.enqueueShares(
      viewerIds.map((viewerId) => createShare(this.context.userId, viewerId, duration, Date.now())),
    );
  }

  /** Resolves once the stop is stored. No position is published until the server has it. */
  stopSharing(viewerIds: readonly string[]): Promise<void> {
    const shares = this.state.getState().viewers.map(({ share }) => share);
    return this.enqueueShares(
      shares
        .filter(({ viewerId, active }) => active && viewerIds.includes(viewerId))
        .map((share) => ({ ...share, active: false })),
    );
  }

  stopAllSharing(): Promise<void> {
    return this.stopSharing(this.state.getState().viewers.map(({ share }) => share.viewerId));
  }

  private enqueueShares(shares: LocationShare[]): Promise<void> {
    const saving = this.updateOwnShares({
      pendingShares: replaceShares(this.ownShares.pendingShares, shares),
    });
    this.sendPendingShares();
    return saving;
  }

  private sendPendingShares(): void {
    if (!this.context.deviceStatus.getState().isOnline) return;
    for (const share of this.ownShares.pendingShares) {
      if (this.writesInFlight.has(share)) continue;
      const write = this.sendShare(share)
        .catch(this.context.errorReporter.reportError)
        .finally(() => this.writesInFlight.delete(share));
      this.writesInFlight.set(share, write);
    }
  }

  private async sendShare(share: LocationShare): Promise<void> {
    let serverShare = share;
    try {
      await writeShare(this.context.backend, share);
    } catch (error) {
      if (!hasErrorCode(error, 'common/FORBIDDEN')) throw error;
      serverShare = { ...share, active: false };
    }
    if (this.isStopped) return;

    await this.updateOwnShares({
      serverShares: replaceShares(this.ownShares.serverShares, [serverShare]),
      pendingShares: this.ownShares.pendingShares.filter((pendingShare) => pendingShare !== share),
    });
  }

  private updateOwnShares(changes: Partial<OwnShares>): Promise<void> {
    this.ownShares = { ...this.ownShares, ...changes };
    this.updateViewers();
    return this.file.writeValue(this.ownShares);
  }

  private updateViewers(): void {
    const nowMs = Date.now();
    const viewers = getViewers(this.ownShares, nowMs);
    const shares = viewers.map(({ share }) => share);
    this.dependencies.positionPublisher.setFriendAudience({
      hasViewers: shares.some(({ active }) => active),
      isSuspended: viewers.some(({ status }) => status === 'stopping'),
    });
    this.expiryTimer.scheduleExpiry(shares, nowMs);
    this.state.setState({ viewers });
  }
}
