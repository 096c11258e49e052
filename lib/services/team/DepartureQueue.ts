import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/time';
import { leaveTeam } from '@/lib/api/teamSessions';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { teamDeparturesFormat } from '@/lib/storage/formats/team';
import type { JsonFile } from '@/lib/storage/JsonFile';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Tells the server which teams the user has left, also after an offline period or a restart. */
export class DepartureQueue implements SessionService {
  private readonly state = createStore<{ teamSessionIds: string[] }>(() => ({ teamSessionIds: [] }));
  private readonly file: JsonFile<string[]>;
  private readonly requests = new SerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromDevice: Unsubscribe | null = null;
  readonly store: ReadableStore<{ teamSessionIds: string[] }> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(teamDeparturesFormat);
  }

  async start(): Promise<void> {
    this.state.setState({ teamSessionIds: (await this.file.readValue()) ?? [] });
    this.unsubscribeFromDevice = this.context.deviceStatus.subscribe(() => this.sendInBackground());
    this.sendInBackground();
  }

  stop(): void {
    this.unsubscribeFromDevice?.();
    this.unsubscribeFromDevice = null;
    clearTimeout(this.retryTimer);
  }

  enqueueDeparture(teamSessionId: string): void {
    this.setTeamSessionIds([...this.state.getState().teamSessionIds, teamSessionId]);
    this.sendInBackground();
  }

  /** Resolves once the server has every departure, and rejects if it cannot be reached. */
  sendDepartures(): Promise<void> {
    return this.requests.runTask(async () => {
      for (const id of this.state.getState().teamSessionIds) {
        // After sign-out, the call would go out with the next user's credentials.
        if (!this.isRunning()) return;
        await leaveTeam(this.context.backend, id);
        this.setTeamSessionIds(this.state.getState().teamSessionIds.filter((otherId) => otherId !== id));
      }
    });
  }

  private isRunning(): boolean {
    return this.unsubscribeFromDevice !== null;
  }

  private sendInBackground(): void {
    if (!this.context.deviceStatus.getState().isOnline) return;
    this.sendDepartures().catch((error) => {
      this.context.errorReporter.reportError(error);
      clearTimeout(this.retryTimer);
      if (this.isRunning()) this.retryTimer = setTimeout(() => this.sendInBackground(), RETRY_DELAY_MS);
    });
  }

  private setTeamSessionIds(teamSessionIds: string[]): void {
    if (!this.isRunning()) return;
    this.state.setState({ teamSessionIds });
    // A full disk must not prevent a departure.
    this.file.writeValue(teamSessionIds).catch(this.context.errorReporter.reportError);
  }
}
