import { createStore } from 'zustand/vanilla';

import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { messageDraftsFormat } from '@/lib/storage/formats/chats';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

const SAVE_DELAY_MS = 500;

type TextsByChatId = Record<string, string>;

/** The unsent text of each chat's input. Keystrokes share one write of the file. */
export class MessageDrafts implements SessionService {
  private readonly state = createStore<TextsByChatId>(() => ({}));
  private readonly file: JsonFile<TextsByChatId>;
  private saveTimer: ReturnType<typeof setTimeout> | null = null;
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<TextsByChatId> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(messageDraftsFormat);
  }

  async start(): Promise<void> {
    this.state.setState((await this.file.readValue()) ?? {});
    // Timers do not run in the background, where the system can end the process.
    this.unsubscribe = this.context.deviceStatus.subscribe(() => void this.savePendingChanges());
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.savePendingChanges();
  }

  setDraft(chatId: string, text: string): void {
    const drafts = { ...this.state.getState(), [chatId]: text };
    if (text === '') delete drafts[chatId];
    this.state.setState(drafts, true);
    this.saveTimer ??= setTimeout(() => void this.savePendingChanges(), SAVE_DELAY_MS);
  }

  private async savePendingChanges(): Promise<void> {
    if (this.saveTimer === null) return;
    clearTimeout(this.saveTimer);
    this.saveTimer = null;
    await this.file.writeValue(this.state.getState()).catch(this.context.errorReporter.reportError);
  }
}
