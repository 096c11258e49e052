import { createStore } from 'zustand/vanilla';

import { isSentBefore, type Message } from '@/domain/chats/message';
import {
  getLatestPage,
  isCoveredByHistory,
  mergeLatestPage,
  type MessageHistory,
} from '@/domain/chats/messageHistory';
import type { AppError } from '@/domain/errors';
import { fetchMessagePage, type MessageRange, subscribeToLatestMessages } from '@/lib/api/messages';
import type { SessionContext } from '@/lib/services/sessionService';
import type { JsonFile } from '@/lib/storage/JsonFile';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { reportUnexpectedError } from './reportUnexpectedError';

export interface MessageFeedState {
  /** Null until the file or the server has supplied it. */
  history: MessageHistory | null;
  /** The user's messages that have left the outbox and that the listener has not returned yet. */
  acknowledgedMessages: Message[];
  /** Whether the listener is attached and up to date with the server. */
  isLive: boolean;
  error: AppError | null;
}

/** One chat's messages. It listens to the latest page while it has consumers, and caches that page in a file. */
export class MessageFeed {
  private readonly state = createStore<MessageFeedState>(() => ({
    history: null,
    acknowledgedMessages: [],
    isLive: false,
    error: null,
  }));
  private readonly backgroundTasks = new SerialQueue();
  /** Null while the user is not a member. */
  private range: MessageRange | null = null;
  private consumerCount = 0;
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<MessageFeedState> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly file: JsonFile<MessageHistory>,
  ) {
    this.runInBackground(() => this.loadStoredPage());
  }

  /** Sets what the user may read. Null detaches the listener and retains the loaded messages. */
  setRange(range: MessageRange | null): void {
    if (range?.since.getTime() === this.range?.since.getTime()) return;
    this.range = range;
    this.restartListener();
  }

  addConsumer(): Unsubscribe {
    this.consumerCount += 1;
    if (this.consumerCount === 1) this.restartListener();
    return () => {
      this.consumerCount -= 1;
      if (this.consumerCount > 0) return;
      this.restartListener();
      this.state.setState(({ history }) => ({ history: history && getLatestPage(history) }));
    };
  }

  restartListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.state.setState({ acknowledgedMessages: [], isLive: false, error: null });
    if (!this.range || this.consumerCount === 0) return;
    this.unsubscribe = subscribeToLatestMessages(this.context.backend, this.range, {
      onData: (page) => {
        if (page) this.applyLatestPage(page);
        this.state.setState({ isLive: page !== null });
      },
      onError: (error) => this.state.setState({ isLive: false, error }),
    });
  }

  addAcknowledgedMessage(message: Message): void {
    const { history, acknowledgedMessages } = this.state.getState();
    if (this.consumerCount === 0 || (history && isCoveredByHistory(message, history))) return;
    this.state.setState({ acknowledgedMessages: [...acknowledgedMessages, message] });
  }

  async loadOlderMessages(): Promise<void> {
    const cursor = this.state.getState().history?.olderCursor;
    if (!cursor || !this.range) return;
    const { messages, olderCursor } = await fetchMessagePage(this.context.backend, this.range, cursor);
    const { history } = this.state.getState();
    // The history can have been replaced or extended during the request.
    if (history?.olderCursor?.id !== cursor.id) return;
    this.state.setState({ history: { messages: [...messages, ...history.messages], olderCursor } });
  }

  /** Fetches the messages up to `lastMessage` that the feed lacks, so that they can be read offline. */
  prefetchMessages(lastMessage: Message): void {
    this.runInBackground(async () => {
      const { range } = this;
      const newestMessage = this.state.getState().history?.messages.at(-1);
      const isComplete = newestMessage !== undefined && !isSentBefore(newestMessage, lastMessage);
      if (!range || isComplete || this.consumerCount > 0) return;

      const since = newestMessage && newestMessage.sentAt > range.since ? newestMessage.sentAt : range.since;
      const page = await fetchMessagePage(this.context.backend, { ...range, since }, null);
      if (this.range === range && !this.state.getState().isLive) this.applyLatestPage(page);
    });
  }

  private runInBackground(task: () => Promise<void>): void {
    this.backgroundTasks.runTask(task).catch((error: unknown) => {
      if (this.range) reportUnexpectedError(this.context, error);
    });
  }

  private async loadStoredPage(): Promise<void> {
    const storedPage = await this.file.readValue();
    this.state.setState(({ history }) => ({ history: history ?? storedPage }));
  }

  private applyLatestPage(page: MessageHistory): void {
    const previousHistory = this.state.getState().history;
    const history = previousHistory ? mergeLatestPage(previousHistory, page) : page;
    this.state.setState(({ acknowledgedMessages }) => ({
      history,
      acknowledgedMessages: acknowledgedMessages.filter((message) => !isCoveredByHistory(message, history)),
    }));
    this.file.writeValue(getLatestPage(history)).catch(this.context.errorReporter.reportError);
  }
}
