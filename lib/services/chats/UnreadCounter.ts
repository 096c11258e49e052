import { createStore } from 'zustand/vanilla';

import { type Chat, getJoinedAt } from '@/domain/chats/chat';
import { countIncomingMessages } from '@/lib/api/messages';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type CountedRange, unreadCountsFormat } from '@/lib/storage/formats/chats';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import type { ChatList } from './ChatList';
import type { ChatStateStore } from './ChatStateStore';
import { reportUnexpectedError } from './reportUnexpectedError';

type UnreadRange = Omit<CountedRange, 'count'>;
type CountsByChatId = Record<string, number>;

/**
 * Counts each chat's unread messages when its last message or read marker changes. A counter on the
 * server would cost one write per member for every message.
 */
export class UnreadCounter implements SessionService {
  private readonly state = createStore<CountsByChatId>(() => ({}));
  private readonly file: JsonFile<Record<string, CountedRange>>;
  private readonly pendingChatIds = new Set<string>();
  private countedRanges: Record<string, CountedRange> = {};
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;
  readonly store: ReadableStore<CountsByChatId> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: { chats: ChatList; chatStates: ChatStateStore },
  ) {
    this.file = context.storage.openFile(unreadCountsFormat);
  }

  async start(): Promise<void> {
    this.countedRanges = (await this.file.readValue()) ?? {};
    this.isRunning = true;
    this.subscriptions = [
      this.dependencies.chats.store.subscribe(() => this.updateCounts()),
      this.dependencies.chatStates.store.subscribe(() => this.updateCounts()),
      this.context.deviceStatus.subscribe(() => this.updateCounts()),
    ];
    this.updateCounts();
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns null if the user has read the chat's last message. */
  private getUnreadRange(chat: Chat): UnreadRange | null {
    const lastReadAt = this.dependencies.chatStates.store.getState().statesByChatId[chat.id]?.lastReadAt;
    const joinedAtMs = getJoinedAt(chat, this.context.userId).getTime();
    const sinceMs = lastReadAt ? Math.max(joinedAtMs, lastReadAt.getTime() + 1) : joinedAtMs;
    if (!chat.lastMessage || chat.lastMessage.sentAt.getTime() < sinceMs) return null;
    return { sinceMs, lastMessageId: chat.lastMessage.id };
  }

  private updateCounts(): void {
    const { chats, chatStates } = this.dependencies;
    if (!chatStates.store.getState().isLoaded) return;

    const counts: CountsByChatId = {};
    for (const chat of chats.store.getState().chats) {
      const range = this.getUnreadRange(chat);
      if (!range) continue;
      const countedRange = this.countedRanges[chat.id];
      const hasSameStart = countedRange?.sinceMs === range.sinceMs;
      if (hasSameStart) counts[chat.id] = countedRange.count;
      if (!hasSameStart || countedRange.lastMessageId !== range.lastMessageId) {
        void this.countRange(chat.id, range);
      }
    }
    this.state.setState(counts, true);
  }

  /** A failed count is repeated at the next change of the chats or of the connection. */
  private async countRange(chatId: string, range: UnreadRange): Promise<void> {
    const { backend, userId, deviceStatus, errorReporter } = this.context;
    if (this.pendingChatIds.has(chatId) || !deviceStatus.getState().isOnline) return;

    this.pendingChatIds.add(chatId);
    try {
      const count = await countIncomingMessages(backend, { chatId, since: new Date(range.sinceMs) }, userId);
      this.countedRanges[chatId] = { ...range, count };
    } catch (error) {
      if (this.isRunning) reportUnexpectedError(this.context, error);
      return;
    } finally {
      this.pendingChatIds.delete(chatId);
    }

    if (!this.isRunning) return;
    this.file.writeValue(this.countedRanges).catch(errorReporter.reportError);
    this.updateCounts();
  }
}
