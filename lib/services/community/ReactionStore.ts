import { createStore } from 'zustand/vanilla';

import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { SECOND_MS } from '@/domain/time';
import { fetchLikedPaths, writeLike } from '@/lib/api/likes';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type Reactions, type ReactionsByPath, reactionsFormat } from '@/lib/storage/formats/community';
import type { JsonFile } from '@/lib/storage/JsonFile';
import type { ReadableStore } from '@/lib/utils/store';

/** A trigger updates the counters, so for this long after a change the server's can lack it. */
const COUNTER_LAG_MS = 10 * SECOND_MS;
const MAX_STORED_LIKE_COUNT = 500;

/**
 * The counters of each post and work, and whether the user likes it. They are stored separately from the feed's
 * pages, so that every screen shows a like at once and only one card re-renders.
 */
export class ReactionStore implements SessionService {
  private readonly state = createStore<ReactionsByPath>(() => ({}));
  private readonly file: JsonFile<ReactionsByPath>;
  private readonly latestWrites = new Map<string, Promise<void>>();
  private readonly acknowledgementTimesMs = new Map<string, number>();
  private isRunning = false;
  readonly store: ReadableStore<ReactionsByPath> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'errorReporter'>,
  ) {
    this.file = context.storage.openFile(reactionsFormat);
  }

  async start(): Promise<void> {
    this.state.setState((await this.file.readValue()) ?? {});
    this.isRunning = true;
    for (const [itemPath, reactions] of Object.entries(this.state.getState())) {
      // A refusal rolls the like back, without a message because no user action is in progress.
      if (reactions.isPending) this.sendLike(itemPath, reactions.isLiked).catch(() => undefined);
    }
  }

  stop(): void {
    this.isRunning = false;
  }

  /** Stores the counters of `items`, and fetches the user's likes of them in one request. */
  async loadReactions(items: readonly FeedItem[]): Promise<void> {
    const startedAtMs = Date.now();
    const likedPaths = await fetchLikedPaths(
      this.context.backend,
      this.context.userId,
      items.map(getItemPath),
    );
    const changes: ReactionsByPath = {};
    for (const item of items) {
      const itemPath = getItemPath(item);
      const isLagging = startedAtMs - (this.acknowledgementTimesMs.get(itemPath) ?? 0) < COUNTER_LAG_MS;
      if (isLagging || this.state.getState()[itemPath]?.isPending) continue;
      changes[itemPath] = { ...getInitialReactions(item), isLiked: likedPaths.includes(itemPath) };
    }
    this.saveChanges(changes);
  }

  /** Updates `store` at once. If the server refuses, it rolls the change back and rejects. */
  toggleLike(item: FeedItem): Promise<void> {
    const itemPath = getItemPath(item);
    const reactions = invertLike(this.state.getState()[itemPath] ?? getInitialReactions(item));
    this.saveChanges({ [itemPath]: { ...reactions, isPending: true } });
    return this.sendLike(itemPath, reactions.isLiked);
  }

  setCommentCount(itemPath: string, commentCount: number): void {
    this.updateReactions(itemPath, (reactions) => ({ ...reactions, commentCount }));
  }

  private async sendLike(itemPath: string, isLiked: boolean): Promise<void> {
    const write = writeLike(this.context.backend, this.context.userId, itemPath, isLiked);
    this.latestWrites.set(itemPath, write);
    const [{ status }] = await Promise.allSettled([write]);
    // A later write supersedes this one.
    if (this.latestWrites.get(itemPath) !== write) return;

    this.latestWrites.delete(itemPath);
    this.acknowledgementTimesMs.set(itemPath, Date.now());
    this.updateReactions(itemPath, (reactions) => ({
      ...(status === 'fulfilled' ? reactions : invertLike(reactions)),
      isPending: false,
    }));
    await write;
  }

  private updateReactions(itemPath: string, update: (reactions: Reactions) => Reactions): void {
    const reactions = this.state.getState()[itemPath];
    if (reactions) this.saveChanges({ [itemPath]: update(reactions) });
  }

  private saveChanges(changes: ReactionsByPath): void {
    if (!this.isRunning) return;
    this.state.setState(changes);
    const entries = Object.entries(this.state.getState());
    const likedEntries = entries.filter(([, { isLiked }]) => isLiked).slice(-MAX_STORED_LIKE_COUNT);
    const pendingEntries = entries.filter(([, { isPending }]) => isPending);
    this.file
      .writeValue(Object.fromEntries([...likedEntries, ...pendingEntries]))
      .catch(this.context.errorReporter.reportError);
  }
}

export function getInitialReactions({ likeCount, commentCount }: FeedItem): Reactions {
  return { isLiked: false, isPending: false, likeCount, commentCount };
}

function invertLike(reactions: Reactions): Reactions {
  const isLiked = !reactions.isLiked;
  return { ...reactions, isLiked, likeCount: Math.max(0, reactions.likeCount + (isLiked ? 1 : -1)) };
}
