import { createStore } from 'zustand/vanilla';

import { type Chat, getLastActivityAt } from '@/domain/chats/chat';
import type { AppError } from '@/domain/errors';
import { subscribeToChats } from '@/lib/api/chats';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { chatListFormat } from '@/lib/storage/formats/chats';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

export interface ChatListState {
  /** Most recently active first. */
  chats: Chat[];
  /** False until the first load on this phone. */
  isLoaded: boolean;
  /** False while `chats` comes from the file, which can lack a new chat. */
  isFromServer: boolean;
  error: AppError | null;
}

/** The user's chats: live while online, and from a file at an offline launch. */
export class ChatList implements SessionService {
  private readonly state = createStore<ChatListState>(() => ({
    chats: [],
    isLoaded: false,
    isFromServer: false,
    error: null,
  }));
  private readonly file: JsonFile<Chat[]>;
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<ChatListState> = this.state;

  constructor(private readonly context: SessionContext) {
    this.file = context.storage.openFile(chatListFormat);
  }

  async start(): Promise<void> {
    const chats = await this.file.readValue();
    if (chats) this.state.setState({ chats, isLoaded: true });
    this.reloadChats();
  }

  stop(): void {
    this.unsubscribe?.();
  }

  findChat(chatId: string): Chat | null {
    return this.state.getState().chats.find(({ id }) => id === chatId) ?? null;
  }

  reloadChats(): void {
    this.unsubscribe?.();
    this.state.setState({ error: null });
    this.unsubscribe = subscribeToChats(this.context.backend, this.context.userId, {
      onData: (chats) => this.handleChats(chats),
      onError: (error) => this.state.setState({ error }),
    });
  }

  private handleChats(unsortedChats: Chat[]): void {
    const chats = [...unsortedChats].sort(
      (left, right) => getLastActivityAt(right).getTime() - getLastActivityAt(left).getTime(),
    );
    this.state.setState({ chats, isLoaded: true, isFromServer: true });
    this.file.writeValue(chats).catch(this.context.errorReporter.reportError);
  }
}
