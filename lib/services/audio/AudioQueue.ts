import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Sound } from '@/lib/platform/audio/audioOutput';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';

/** An older prompt describes a manoeuvre that the user has passed. */
const PROMPT_MAX_AGE_MS = 10 * SECOND_MS;
const CLIP_TIMEOUT_MS = 6 * MINUTE_MS;
const SPEECH_BASE_TIMEOUT_MS = 10 * SECOND_MS;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 200;

/** A `prompt` is a turn instruction: it interrupts a message and replaces a pending prompt. */
type AudioPriority = 'prompt' | 'message';

interface QueueItem {
  sound: Sound;
  priority: AudioPriority;
  enqueuedAtMs: number;
  /** Resolves the caller's promise. */
  resolve: () => void;
}

/** A phone call can interrupt a sound so that it never reports its end, which must not block the queue. */
function getPlaybackTimeoutMs(sound: Sound): number {
  if (sound.kind === 'clip') return CLIP_TIMEOUT_MS;
  return SPEECH_BASE_TIMEOUT_MS + sound.text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
}

/** Plays turn prompts, alerts and incoming messages one at a time. An interrupted message starts again. */
export class AudioQueue implements SessionService {
  private pendingItems: QueueItem[] = [];
  private playback: { item: QueueItem; controller: AbortController } | null = null;
  private readonly pauseTokens = new Set<symbol>();

  constructor(private readonly context: Pick<SessionContext, 'audioOutput' | 'errorReporter'>) {}

  stop(): void {
    this.cancelSounds('prompt');
    this.cancelSounds('message');
  }

  /** Resolves once the speech has started, failed or been discarded. Never rejects. */
  speakText(text: string, priority: AudioPriority): Promise<void> {
    return this.enqueueSound({ kind: 'speech', text }, priority);
  }

  /** As `speakText`, with the priority `message`. */
  playClip(url: string): Promise<void> {
    return this.enqueueSound({ kind: 'clip', url }, 'message');
  }

  /** Suspends playback, for a recording, until the returned function is called. */
  pausePlayback(): () => void {
    const token = Symbol('pause');
    this.pauseTokens.add(token);
    this.interruptPlayback();
    return () => {
      this.pauseTokens.delete(token);
      this.playNextItem();
    };
  }

  /** Stops and discards the sounds with `priority`. */
  cancelSounds(priority: AudioPriority): void {
    this.discardItems((item) => item.priority === priority);
    if (this.playback?.item.priority === priority) this.playback.controller.abort();
  }

  private enqueueSound(sound: Sound, priority: AudioPriority): Promise<void> {
    return new Promise((resolve) => {
      const item = { sound, priority, enqueuedAtMs: Date.now(), resolve };
      if (priority === 'prompt') {
        this.discardItems((pendingItem) => pendingItem.priority === 'prompt');
        if (this.playback?.item.priority === 'message') this.interruptPlayback();
        this.pendingItems.unshift(item);
      } else {
        this.pendingItems.push(item);
      }
      this.playNextItem();
    });
  }

  private discardItems(isDiscarded: (item: QueueItem) => boolean): void {
    const discardedItems = this.pendingItems.filter(isDiscarded);
    this.pendingItems = this.pendingItems.filter((item) => !discardedItems.includes(item));
    discardedItems.forEach((item) => item.resolve());
  }

  private interruptPlayback(): void {
    if (!this.playback || this.playback.controller.signal.aborted) return;
    if (this.playback.item.priority === 'message') this.pendingItems.unshift(this.playback.item);
    this.playback.controller.abort();
  }

  private playNextItem(): void {
    if (this.playback || this.pauseTokens.size > 0) return;
    this.discardItems(
      (item) => item.priority === 'prompt' && Date.now() - item.enqueuedAtMs > PROMPT_MAX_AGE_MS,
    );
    const item = this.pendingItems.shift();
    if (item) void this.playItem(item);
  }

  private async playItem(item: QueueItem): Promise<void> {
    const { audioOutput, errorReporter } = this.context;
    const controller = new AbortController();
    this.playback = { item, controller };
    const timer = setTimeout(() => controller.abort(), getPlaybackTimeoutMs(item.sound));

    await audioOutput
      .playSound(item.sound, { onStart: item.resolve, signal: controller.signal })
      .catch(errorReporter.reportError);

    clearTimeout(timer);
    item.resolve();
    this.playback = null;
    this.playNextItem();
  }
}
