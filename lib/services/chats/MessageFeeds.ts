import { getJoinedAt } from '@/domain/chats/chat';
import type { Message } from '@/domain/chats/message';
import { createNewMessageFilter } from '@/domain/chats/newMessageFilter';
import { hasErrorCode } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import type { MessageRange } from '@/lib/api/messages';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { recentMessagesFormat } from '@/lib/storage/formats/chats';
import type { Unsubscribe } from '@/lib/utils/store';

import type { ChatList, ChatListState } from './ChatList';
import { MessageFeed, type MessageFeedState } from './MessageFeed';

/** The number of most recently active chats whose messages are stored without being opened. */
const PREFETCHED_CHAT_COUNT = 20;

/** Coalesces a burst of messages into one query, and defers the queries until after launch. */
const PREFETCH_DELAY_MS = 2 * SECOND_MS;

/** Holds one MessageFeed per chat, so that a chat's screen and the navigation screen share a listener. */
export class MessageFeeds implements SessionService {
  private readonly feeds = new Map<string, MessageFeed>();
  private prefetchTimer: ReturnType<typeof setTimeout> | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: { chats: ChatList },
  ) {}

  start(): void {
    this.subscriptions = [
      this.dependencies.chats.store.subscribe((_, previousState) => this.handleChatsChange(previousState)),
      this.context.deviceStatus.subscribe(() => this.schedulePrefetch()),
    ];
  }

  stop(): void {
    if (this.prefetchTimer) clearTimeout(this.prefetchTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.feeds.forEach((feed) => feed.setRange(null));
  }

  getFeed(chatId: string): MessageFeed {
    const existingFeed = this.feeds.get(chatId);
    if (existingFeed) return existingFeed;

    const path = `${getChatDirectoryPath(chatId)}/${recentMessagesFormat.name}.json`;
    const feed = new MessageFeed(this.context, this.context.storage.openFile(recentMessagesFormat, path));
    feed.setRange(this.getReadableRange(chatId));
    // The refusal of a removed member's listener can arrive before the change to their chats does.
    feed.store.subscribe(({ error }, previousState) => {
      if (error !== previousState.error && hasErrorCode(error, 'common/FORBIDDEN')) {
        this.dependencies.chats.reloadChats();
      }
    });
    this.feeds.set(chatId, feed);
    return feed;
  }

  /** Lists a sent message between its acknowledgement and its arrival through the listener. */
  addAcknowledgedMessage(message: Message): void {
    this.feeds.get(message.chatId)?.addAcknowledgedMessage(message);
  }

  /** Calls `onMessage` once for each message that others send from now on, in order. */
  subscribeToIncomingMessages(chatId: string, onMessage: (message: Message) => void): Unsubscribe {
    const { userId } = this.context;
    const filterNewMessages = createNewMessageFilter(new Date());

    function emitNewMessages({ history, isLive }: MessageFeedState): void {
      if (!history || !isLive) return;
      const newMessages = filterNewMessages(history.messages);
      newMessages.filter(({ senderId }) => senderId !== userId).forEach((message) => onMessage(message));
    }

    const feed = this.getFeed(chatId);
    emitNewMessages(feed.store.getState());
    const subscriptions = [feed.store.subscribe(emitNewMessages), feed.addConsumer()];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private getReadableRange(chatId: string): MessageRange | null {
    const chat = this.dependencies.chats.findChat(chatId);
    return chat && { chatId, since: getJoinedAt(chat, this.context.userId) };
  }

  private handleChatsChange(previousState: ChatListState): void {
    const { fileStore, storage, errorReporter } = this.context;
    this.feeds.forEach((feed, chatId) => feed.setRange(this.getReadableRange(chatId)));
    const removedChats = previousState.chats.filter(({ id }) => !this.dependencies.chats.findChat(id));
    for (const { id } of removedChats) {
      fileStore
        .deleteDirectory(storage.resolvePath(getChatDirectoryPath(id)))
        .catch(errorReporter.reportError);
    }
    this.schedulePrefetch();
  }

  private schedulePrefetch(): void {
    this.prefetchTimer ??= setTimeout(() => this.prefetchRecentChats(), PREFETCH_DELAY_MS);
  }

  private prefetchRecentChats(): void {
    this.prefetchTimer = null;
    const { chats, isFromServer } = this.dependencies.chats.store.getState();
    if (!isFromServer || !this.context.deviceStatus.getState().isOnline) return;
    for (const { id, lastMessage } of chats.slice(0, PREFETCHED_CHAT_COUNT)) {
      if (lastMessage) this.getFeed(id).prefetchMessages(lastMessage);
    }
  }
}

function getChatDirectoryPath(chatId: string): string {
  return `chats/${chatId}`;
}
