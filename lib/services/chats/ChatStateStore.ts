import { createStore } from 'zustand/vanilla';

import type { ChatState } from '@/domain/chats/chatState';
import { subscribeToChatStates, updateChatState } from '@/lib/api/chats';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { chatStatesFormat, type StoredChatStates } from '@/lib/storage/formats/chats';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { reportUnexpectedError } from './reportUnexpectedError';

type StatesByChatId = Record<string, ChatState>;

interface ChatStates {
  statesByChatId: StatesByChatId;
  /** False until the first load on this phone. */
  isLoaded: boolean;
}

function applyChanges(states: StatesByChatId, changesByChatId: StatesByChatId): StatesByChatId {
  const changedStates = { ...states };
  for (const [chatId, changes] of Object.entries(changesByChatId)) {
    changedStates[chatId] = { ...states[chatId], ...changes };
  }
  return changedStates;
}

/** Read markers and mute settings. A change applies at once, and is persisted until the server acknowledges it. */
export class ChatStateStore implements SessionService {
  private readonly state = createStore<ChatStates>(() => ({ statesByChatId: {}, isLoaded: false }));
  private readonly file: JsonFile<StoredChatStates>;
  private unsentChanges: StatesByChatId = {};
  /** Null while the store is stopped. */
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<ChatStates> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(chatStatesFormat);
  }

  async start(): Promise<void> {
    const stored = await this.file.readValue();
    if (stored) {
      this.unsentChanges = stored.unsentChanges;
      this.state.setState({ statesByChatId: stored.statesByChatId, isLoaded: true });
    }
    this.unsubscribe = subscribeToChatStates(this.context.backend, this.context.userId, {
      onData: (statesByChatId) => this.publishStates({ statesByChatId, isLoaded: true }),
      onError: (error) => reportUnexpectedError(this.context, error),
    });
    Object.entries(this.unsentChanges).forEach(([chatId, changes]) => void this.sendChanges(chatId, changes));
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  setMuted(chatId: string, isMuted: boolean): void {
    this.changeState(chatId, { isMuted });
  }

  /** Does nothing unless `lastReadAt` is later than the chat's read marker. */
  markRead(chatId: string, lastReadAt: Date): void {
    const previousReadAt = this.state.getState().statesByChatId[chatId]?.lastReadAt;
    if (!previousReadAt || lastReadAt > previousReadAt) this.changeState(chatId, { lastReadAt });
  }

  private changeState(chatId: string, change: ChatState): void {
    const changes = { ...this.unsentChanges[chatId], ...change };
    this.unsentChanges[chatId] = changes;
    this.publishStates(this.state.getState());
    void this.sendChanges(chatId, changes);
  }

  private async sendChanges(chatId: string, changes: ChatState): Promise<void> {
    const { backend, userId, errorReporter } = this.context;
    await updateChatState(backend, userId, chatId, changes).catch(errorReporter.reportError);
    const isSuperseded = this.unsentChanges[chatId] !== changes;
    if (isSuperseded || this.unsubscribe === null) return;
    delete this.unsentChanges[chatId];
    this.saveStates();
  }

  private publishStates({ statesByChatId, isLoaded }: ChatStates): void {
    this.state.setState({ statesByChatId: applyChanges(statesByChatId, this.unsentChanges), isLoaded });
    this.saveStates();
  }

  private saveStates(): void {
    const { statesByChatId } = this.state.getState();
    this.file
      .writeValue({ statesByChatId, unsentChanges: this.unsentChanges })
      .catch(this.context.errorReporter.reportError);
  }
}
