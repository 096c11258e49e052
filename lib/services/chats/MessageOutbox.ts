import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { MessageContent } from '@/domain/chats/message';
import {
  getLocalMedia,
  type OutboxEntry,
  type OutgoingContent,
  outgoingContentSchema,
} from '@/domain/chats/outgoingMessage';
import { AppError } from '@/domain/errors';
import type { UploadState } from '@/domain/media/uploadState';
import { SECOND_MS } from '@/domain/time';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { outboxFormat } from '@/lib/storage/formats/chats';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { deliverMessage } from './deliverMessage';
import type { MessageFeeds } from './MessageFeeds';

const RETRY_DELAY_MS = 5 * SECOND_MS;

type OutboxContext = Pick<
  SessionContext,
  'userId' | 'backend' | 'storage' | 'deviceStatus' | 'errorReporter' | 'createId'
>;

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** The entries that were refused, or whose upload failed. */
  failedIds: string[];
}

/**
 * Delivers each message once, in the order of its chat, across restarts and offline periods.
 * A failed message remains until the user retries or discards it, and does not block later ones.
 */
export class MessageOutbox implements SessionService {
  private readonly state = createStore<OutboxState>(() => ({ entries: [], failedIds: [] }));
  private readonly storedEntries: PersistedState<OutboxEntry[]>;
  /** Results that the file does not hold yet, so that delivery continues on a full disk. */
  private readonly unsavedResults = new Map<string, 'delivered' | 'refused'>();
  private readonly inFlightChatIds = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;
  readonly store: ReadableStore<OutboxState> = this.state;

  constructor(
    private readonly context: OutboxContext,
    private readonly dependencies: {
      uploads: UploadQueue;
      messages: Pick<MessageFeeds, 'addAcknowledgedMessage'>;
    },
  ) {
    this.storedEntries = context.storage.openState(outboxFormat, []);
  }

  async start(): Promise<void> {
    await this.storedEntries.loadValue();
    this.isRunning = true;
    this.subscriptions = [
      this.storedEntries.store.subscribe(() => this.processEntries()),
      this.dependencies.uploads.store.subscribe(() => this.processEntries()),
      this.context.deviceStatus.subscribe(() => this.resumeDelivery()),
    ];
    this.processEntries();
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    if (this.retryTimer) clearTimeout(this.retryTimer);
  }

  /** Excludes refused messages, which are not retried automatically, and those that the upload queue counts. */
  countUnsentItems(): number {
    return this.state
      .getState()
      .entries.filter((entry) => !entry.isRefused && [null, 'uploaded'].includes(this.getUploadStatus(entry)))
      .length;
  }

  /** Resolves with the message's id once it is stored on the phone; it awaits no network request. */
  async enqueueMessage(chatId: string, content: OutgoingContent): Promise<string> {
    const validContent = outgoingContentSchema.safeParse(content).data;
    if (!validContent) throw new AppError('common/INVALID_REQUEST');
    const id = this.context.createId();
    const entry = { id, chatId, content: validContent, queuedAt: new Date(), isRefused: false };
    await this.storedEntries.updateValue((entries) => [...entries, entry]);
    return id;
  }

  async retryMessage(messageId: string): Promise<void> {
    const entry = this.findFailedEntry(messageId);
    if (!entry) return;
    const media = getLocalMedia(entry);
    if (media) this.dependencies.uploads.retryUpload(media.id);
    if (!entry.isRefused) return;
    await this.storedEntries.updateValue((entries) => setRefused(entries, messageId, false));
    if (this.unsavedResults.get(messageId) === 'refused') this.unsavedResults.delete(messageId);
    this.processEntries();
  }

  /** Only a failed message can be discarded: any other can have a write in flight. */
  async discardMessage(messageId: string): Promise<void> {
    const entry = this.findFailedEntry(messageId);
    if (!entry) return;
    await this.storedEntries.updateValue((entries) => entries.filter(({ id }) => id !== messageId));
    const media = getLocalMedia(entry);
    if (media) await this.dependencies.uploads.discardAttachment(media);
  }

  private findFailedEntry(messageId: string): OutboxEntry | undefined {
    const { entries, failedIds } = this.state.getState();
    return entries.find(({ id }) => id === messageId && failedIds.includes(id));
  }

  /** Returns null if the entry has no media, or its upload is not enqueued yet. */
  private getUploadStatus(entry: OutboxEntry): UploadState['status'] | null {
    const media = getLocalMedia(entry);
    return (media && this.dependencies.uploads.store.getState()[media.id]?.status) ?? null;
  }

  private hasFailed(entry: OutboxEntry): boolean {
    return entry.isRefused || this.getUploadStatus(entry) === 'retry';
  }

  /** Returns null until the entry's media is uploaded. */
  private getDeliverableContent({ content }: OutboxEntry): MessageContent | null {
    if (content.kind !== 'image' && content.kind !== 'voice') return content;
    const media = this.dependencies.uploads.getMediaRef(content.body.media.id);
    return media && { kind: content.kind, body: { media } };
  }

  private resumeDelivery(): void {
    if (this.retryTimer) clearTimeout(this.retryTimer);
    this.retryTimer = null;
    this.processEntries();
  }

  private publishEntries(): void {
    const entries = this.storedEntries.store
      .getState()
      .filter(({ id }) => this.unsavedResults.get(id) !== 'delivered')
      .map((entry) => (this.unsavedResults.has(entry.id) ? { ...entry, isRefused: true } : entry));
    const failedIds = entries.filter((entry) => this.hasFailed(entry)).map(({ id }) => id);
    const published = this.state.getState();
    if (shallow(entries, published.entries) && shallow(failedIds, published.failedIds)) return;
    this.state.setState({ entries, failedIds });
  }

  /** Advances the first entry of each chat that has not failed. */
  private processEntries(): void {
    if (!this.isRunning) return;
    this.publishEntries();
    if (this.retryTimer || !this.context.deviceStatus.getState().isOnline) return;

    const visitedChatIds = new Set<string>();
    for (const entry of this.state.getState().entries) {
      if (this.hasFailed(entry) || visitedChatIds.has(entry.chatId)) continue;
      visitedChatIds.add(entry.chatId);
      if (!this.inFlightChatIds.has(entry.chatId)) this.advanceEntry(entry);
    }
  }

  private advanceEntry(entry: OutboxEntry): void {
    const { uploads } = this.dependencies;
    const content = this.getDeliverableContent(entry);
    const media = getLocalMedia(entry);
    if (content) void this.runChatTask(entry.chatId, () => this.deliverEntry(entry, content));
    else if (media && this.getUploadStatus(entry) === null) {
      void this.runChatTask(entry.chatId, () => uploads.enqueueUpload(media));
    }
  }

  private async runChatTask(chatId: string, task: () => Promise<void>): Promise<void> {
    this.inFlightChatIds.add(chatId);
    try {
      await task();
    } catch (error) {
      if (!this.isRunning) return;
      this.context.errorReporter.reportError(error);
      this.retryTimer ??= setTimeout(() => this.resumeDelivery(), RETRY_DELAY_MS);
    }
    this.inFlightChatIds.delete(chatId);
    this.processEntries();
  }

  private async deliverEntry(entry: OutboxEntry, content: MessageContent): Promise<void> {
    const { backend, userId, errorReporter } = this.context;
    const message = { id: entry.id, chatId: entry.chatId, senderId: userId, content };
    const sentMessage = await deliverMessage(backend, message, entry.queuedAt);
    if (!this.isRunning) return;
    if (sentMessage) this.dependencies.messages.addAcknowledgedMessage(sentMessage);
    this.unsavedResults.set(entry.id, sentMessage ? 'delivered' : 'refused');
    await this.saveResult(entry, sentMessage !== null).catch(errorReporter.reportError);
  }

  private async saveResult(entry: OutboxEntry, isDelivered: boolean): Promise<void> {
    await this.storedEntries.updateValue((entries) =>
      isDelivered ? entries.filter(({ id }) => id !== entry.id) : setRefused(entries, entry.id, true),
    );
    this.unsavedResults.delete(entry.id);
    const media = getLocalMedia(entry);
    if (isDelivered && media) await this.dependencies.uploads.releaseUpload(media.id);
  }
}

function setRefused(entries: OutboxEntry[], messageId: string, isRefused: boolean): OutboxEntry[] {
  return entries.map((entry) => (entry.id === messageId ? { ...entry, isRefused } : entry));
}
