import { isDraftEmpty, type PostDraft, type PostFields } from '@/domain/community/post';
import { AppError, hasErrorCode } from '@/domain/errors';
import {
  type Attachment,
  isLocalMedia,
  isMediaRef,
  type LocalMedia,
  type MediaRef,
} from '@/domain/media/media';
import { fetchPostMediaUrls, savePost } from '@/lib/api/posts';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { postDraftsFormat, type StoredDrafts } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { assertOnline } from '@/lib/utils/assertOnline';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

type DraftContext = Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'deviceStatus' | 'errorReporter'>;

/**
 * What the user has written in the composer and not yet published. A draft is stored from its first change,
 * so each method takes `initialDraft`, the draft with which the composer opened.
 */
export class PostDrafts implements SessionService {
  private readonly state: PersistedState<StoredDrafts>;
  private readonly publishingIds = new Set<string>();
  /** Null while the service is stopped. */
  private unsubscribe: Unsubscribe | null = null;
  readonly store: ReadableStore<StoredDrafts>;

  constructor(
    private readonly context: DraftContext,
    private readonly dependencies: { uploads: UploadQueue },
  ) {
    this.state = context.storage.openState(postDraftsFormat, { drafts: [], detachedMedia: [] });
    this.store = this.state.store;
  }

  async start(): Promise<void> {
    await this.state.loadValue();
    this.unsubscribe = this.context.deviceStatus.subscribe(() => this.startCleanup());
    this.startCleanup();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  countUnsentItems(): number {
    return this.store.getState().drafts.filter((draft) => !isDraftEmpty(draft)).length;
  }

  findDraft(postId: string): PostDraft | undefined {
    return this.store.getState().drafts.find(({ id }) => id === postId);
  }

  /** Skips a draft that is being published, because its deletion would take further changes with it. */
  findNewDraft(): PostDraft | undefined {
    return this.store.getState().drafts.find(({ id, isNew }) => isNew && !this.publishingIds.has(id));
  }

  saveFields(initialDraft: PostDraft, fields: PostFields): Promise<void> {
    return this.updateDraft(initialDraft, () => ({ fields }));
  }

  async addAttachments(initialDraft: PostDraft, addedMedia: readonly LocalMedia[]): Promise<void> {
    await this.updateDraft(initialDraft, ({ attachments }) => ({
      attachments: [...attachments, ...addedMedia],
    }));
    for (const media of addedMedia) await this.dependencies.uploads.enqueueUpload(media);
  }

  async removeAttachment(initialDraft: PostDraft, attachment: Attachment): Promise<void> {
    await this.updateDraft(initialDraft, ({ attachments }) => ({
      attachments: attachments.filter(({ id }) => id !== attachment.id),
    }));
    if (isLocalMedia(attachment)) await this.dependencies.uploads.discardAttachment(attachment);
  }

  async discardDraft(initialDraft: PostDraft): Promise<void> {
    const { attachments } = this.getDraft(initialDraft);
    await this.state.updateValue((stored) => removeDraft(stored, this.getDraft(initialDraft), []));
    for (const media of attachments.filter(isLocalMedia)) {
      await this.dependencies.uploads.discardAttachment(media);
    }
    this.startCleanup();
  }

  /** Waits for the uploads and saves the post. A failure keeps the draft, and a repeat creates no second post. */
  async publishDraft(initialDraft: PostDraft, fields: PostFields): Promise<void> {
    const { backend, userId, deviceStatus } = this.context;
    assertOnline(deviceStatus);
    this.publishingIds.add(initialDraft.id);
    try {
      const media = await this.uploadAttachments(initialDraft);
      await savePost(backend, { ...fields, id: initialDraft.id, authorId: userId, media });
      await this.state.updateValue((stored) => removeDraft(stored, this.getDraft(initialDraft), media));
    } finally {
      this.publishingIds.delete(initialDraft.id);
    }
    this.startCleanup();
  }

  private async uploadAttachments(initialDraft: PostDraft): Promise<MediaRef[]> {
    const { uploads } = this.dependencies;
    const results = this.getDraft(initialDraft).attachments.map(async (attachment) =>
      isLocalMedia(attachment) ? uploads.waitForUpload(attachment) : attachment,
    );
    const media = await Promise.all(results).catch((error: unknown) => {
      throw hasErrorCode(error, 'media/UPLOAD_FAILED') ? new AppError('community/UPLOADS_FAILED') : error;
    });
    await this.updateDraft(initialDraft, () => ({ attachments: media }));
    for (const { id } of media) await uploads.releaseUpload(id);
    return media;
  }

  private getDraft(initialDraft: PostDraft): PostDraft {
    return this.findDraft(initialDraft.id) ?? initialDraft;
  }

  private updateDraft(
    initialDraft: PostDraft,
    update: (draft: PostDraft) => Partial<PostDraft>,
  ): Promise<void> {
    return this.state.updateValue((stored) => {
      const draft = this.getDraft(initialDraft);
      const nextDraft = { ...draft, ...update(draft) };
      const { drafts, detachedMedia } = removeDraft(stored, draft, nextDraft.attachments);
      return { drafts: [...drafts, nextDraft], detachedMedia };
    });
  }

  /** A post that still has a draft is skipped, because saving that draft changes its media. */
  private startCleanup(): void {
    if (!this.context.deviceStatus.getState().isOnline) return;
    for (const postId of new Set(this.store.getState().detachedMedia.map((media) => media.postId))) {
      if (this.findDraft(postId)) continue;
      this.discardUnusedMedia(postId).catch((error: unknown) => {
        if (this.unsubscribe && !hasErrorCode(error, 'common/UNREACHABLE')) {
          this.context.errorReporter.reportError(error);
        }
      });
    }
  }

  /** Only the server knows which media a post uses: a save that failed here can have succeeded there. */
  private async discardUnusedMedia(postId: string): Promise<void> {
    const candidates = this.store.getState().detachedMedia.filter((media) => media.postId === postId);
    const usedUrls = await fetchPostMediaUrls(this.context.backend, postId);
    if (!this.unsubscribe) return;
    for (const { url } of candidates) {
      if (!usedUrls.includes(url)) await this.dependencies.uploads.discardUrl(url);
    }
    await this.state.updateValue((stored) => ({
      ...stored,
      detachedMedia: stored.detachedMedia.filter((media) => !candidates.includes(media)),
    }));
  }
}

/** Removes `draft`, and records as detached each of its MediaRefs that is not in `usedAttachments`. */
function removeDraft(
  stored: StoredDrafts,
  draft: PostDraft,
  usedAttachments: readonly Attachment[],
): StoredDrafts {
  const detachedMedia = draft.attachments
    .filter(isMediaRef)
    .filter((media) => !usedAttachments.some(({ id }) => id === media.id))
    .map(({ url }) => ({ postId: draft.id, url }));
  return {
    drafts: stored.drafts.filter(({ id }) => id !== draft.id),
    detachedMedia: [...stored.detachedMedia, ...detachedMedia],
  };
}
