import type { Message } from '@/domain/chats/message';
import { getMessagePreview } from '@/domain/chats/messagePreview';
import { isStoreUrl } from '@/domain/media/mediaUrl';
import { truncateText } from '@/domain/text';
import { MINUTE_MS } from '@/domain/time';
import type { ProfileCache } from '@/lib/services/account/ProfileCache';
import type { SettingsStore } from '@/lib/services/account/SettingsStore';
import type { AudioQueue } from '@/lib/services/audio/AudioQueue';
import type { MessageFeeds } from '@/lib/services/chats/MessageFeeds';
import type { GuidanceSession } from '@/lib/services/guidance/GuidanceSession';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { Unsubscribe } from '@/lib/utils/store';
import { i18n } from '@/locales';

/** After a period without signal, an old "Wait for me" would mislead. */
const MAX_MESSAGE_AGE_MS = 10 * MINUTE_MS;
/** A turn prompt restarts the message that it interrupts, so a long one might never finish. */
const MAX_SPOKEN_CHARACTER_COUNT = 240;

interface ReaderDependencies {
  settings: Pick<SettingsStore, 'store'>;
  profiles: Pick<ProfileCache, 'getProfile'>;
  audioQueue: Pick<AudioQueue, 'speakText' | 'playClip' | 'cancelSounds'>;
  guidance: Pick<GuidanceSession, 'store'>;
  messages: Pick<MessageFeeds, 'subscribeToIncomingMessages'>;
}

function formatMessageSpeech(message: Message, name: string): string {
  if (message.kind === 'voice' || message.kind === 'image') {
    return i18n.t(`team:reading.${message.kind}`, { name });
  }
  const preview = getMessagePreview(message, () => name);
  const text = truncateText(preview, MAX_SPOKEN_CHARACTER_COUNT);
  if (message.kind === 'text' || message.kind === 'request') {
    return i18n.t(text === preview ? 'team:reading.text' : 'team:reading.longText', { name, text });
  }
  return i18n.t('team:reading.card', { name, text });
}

/** Reads the messages of the trip's chat aloud and plays its voice notes, also with the screen locked. */
export class ChatReader implements SessionService {
  private readonly queue = new SerialQueue();
  private chatId: string | null = null;
  private unsubscribeFromMessages: Unsubscribe | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: Pick<SessionContext, 'mediaStore' | 'errorReporter'>,
    private readonly dependencies: ReaderDependencies,
  ) {}

  start(): void {
    const { settings, guidance } = this.dependencies;
    const updateChat = (): void => {
      const chatId = guidance.store.getState().trip?.chatId ?? null;
      this.switchChat(settings.store.getState().isReadAloudEnabled ? chatId : null);
    };
    this.subscriptions = [settings.store.subscribe(updateChat), guidance.store.subscribe(updateChat)];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.switchChat(null);
  }

  private switchChat(chatId: string | null): void {
    if (chatId === this.chatId) return;
    this.unsubscribeFromMessages?.();
    this.unsubscribeFromMessages = null;
    if (this.chatId !== null) this.dependencies.audioQueue.cancelSounds('message');
    this.chatId = chatId;
    if (chatId === null) return;

    this.unsubscribeFromMessages = this.dependencies.messages.subscribeToIncomingMessages(
      chatId,
      (message) => {
        // The queue preserves the order while a sender's profile loads.
        this.queue.runTask(() => this.readMessage(message)).catch(this.context.errorReporter.reportError);
      },
    );
  }

  private async readMessage(message: Message): Promise<void> {
    const { profiles, audioQueue } = this.dependencies;
    if (message.kind === 'system' || Date.now() - message.sentAt.getTime() > MAX_MESSAGE_AGE_MS) return;
    const name = (await profiles.getProfile(message.senderId))?.nickname ?? i18n.t('unknownUser');
    if (message.chatId !== this.chatId) return;

    void audioQueue.speakText(formatMessageSpeech(message, name), 'message');
    if (message.kind === 'voice' && isStoreUrl(message.body.media.url, this.context.mediaStore.baseUrl)) {
      void audioQueue.playClip(message.body.media.url);
    }
  }
}
