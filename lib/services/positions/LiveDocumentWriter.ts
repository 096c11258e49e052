import { hasErrorCode } from '@/domain/errors';
import { createOutgoingRoute, type OutgoingPosition } from '@/domain/positions/outgoingPosition';
import type { Route } from '@/domain/routing/route';
import { deleteLiveDocuments, writeLiveDocuments } from '@/lib/api/livePositions';
import type { SessionContext } from '@/lib/services/sessionService';
import { publicationFormat } from '@/lib/storage/formats/positions';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { Unsubscribe } from '@/lib/utils/store';

type Operation = { kind: 'write'; position: OutgoingPosition; route: Route | null } | { kind: 'delete' };

/**
 * Writes the user's position and live route with at most one operation in flight, and starts none while
 * offline. A newer operation replaces the queued one, so no backlog reaches the viewers.
 */
export class LiveDocumentWriter {
  private readonly file: JsonFile<{ isPublished: boolean }>;
  private nextOperation: Operation | null = null;
  private isBusy = false;
  private completion = Promise.resolve();
  private resolveCompletion: (() => void) | null = null;
  private isPublished = false;
  /** Undefined while unknown: an earlier launch or another phone may have stored a route. */
  private storedRouteId: string | null | undefined;
  private wasRefused = false;
  private unsubscribeFromDevice: Unsubscribe | null = null;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(publicationFormat);
  }

  async start(): Promise<void> {
    this.isPublished = (await this.file.readValue())?.isPublished ?? false;
    this.unsubscribeFromDevice = this.context.deviceStatus.subscribe((status, previousStatus) => {
      if (!status.isOnline || previousStatus.isOnline) return;
      // A position from the offline period would be stamped with the current time.
      this.discardQueuedPosition();
      if (this.nextOperation) void this.submitOperation(this.nextOperation);
    });
  }

  stop(): void {
    this.unsubscribeFromDevice?.();
    this.nextOperation = null;
    // The SDK never settles a write that is in flight when its user signs out.
    this.resolveCompletion?.();
  }

  /** Resolves after the write, or immediately if it is queued. Never rejects. */
  writeDocuments(position: OutgoingPosition, route: Route | null): Promise<void> {
    return this.submitOperation({ kind: 'write', position, route });
  }

  /** Resolves after the deletion, or at once while offline with nothing in flight. Never rejects. */
  deleteDocuments(): Promise<void> {
    void this.submitOperation({ kind: 'delete' });
    return this.completion;
  }

  discardQueuedPosition(): void {
    if (this.nextOperation?.kind === 'write') this.nextOperation = null;
  }

  private async submitOperation(operation: Operation): Promise<void> {
    this.nextOperation = operation;
    if (this.isBusy) return;
    this.completion = new Promise((resolve) => {
      this.resolveCompletion = resolve;
      void this.runOperations().then(resolve);
    });
    await this.completion;
  }

  private async runOperations(): Promise<void> {
    this.isBusy = true;
    while (this.nextOperation && this.context.deviceStatus.getState().isOnline) {
      const operation = this.nextOperation;
      this.nextOperation = null;
      const result =
        operation.kind === 'write'
          ? this.sendWrite(operation.position, operation.route)
          : this.sendDeletion();
      await result.catch(this.context.errorReporter.reportError);
    }
    this.isBusy = false;
  }

  private async sendWrite(position: OutgoingPosition, route: Route | null): Promise<void> {
    const routeId = route?.id ?? null;
    const includesRoute = routeId !== this.storedRouteId && !this.wasRefused;
    try {
      const liveRoute = includesRoute ? route && createOutgoingRoute(route) : undefined;
      await writeLiveDocuments(this.context.backend, position, liveRoute);
      if (includesRoute) this.storedRouteId = routeId;
      this.wasRefused = false;
    } catch (error) {
      if (!hasErrorCode(error, 'common/FORBIDDEN')) throw error;
      // Another phone of the user has taken over, or the server has removed the user from their team.
      this.storedRouteId = undefined;
      this.wasRefused = true;
    }
    await this.setIsPublished(!this.wasRefused);
  }

  private async sendDeletion(): Promise<void> {
    if (!this.isPublished) return;
    await deleteLiveDocuments(this.context.backend, this.context.userId);
    this.storedRouteId = null;
    await this.setIsPublished(false);
  }

  private async setIsPublished(isPublished: boolean): Promise<void> {
    if (isPublished === this.isPublished) return;
    this.isPublished = isPublished;
    await this.file.writeValue({ isPublished });
  }
}
