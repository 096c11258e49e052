import { isDraftEmpty, type PostDraft, type PostFields } from '@/domain/community/post';
import { AppError, hasErrorCode } from '@/domain/errors';
import {
  type Attachment,
  isLocalMedia,
  isMediaRef,
  type LocalMedia,
  type MediaRef,
} from '@/domain/media/media';
import { savePost } from '@/lib/api/posts';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { postDraftsFormat, type StoredDrafts } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { assertOnline } from '@/lib/utils/assertOnline';
import type { ReadableStore } from '@/lib/utils/store';

import { DetachedMediaCleanup } from './DetachedMediaCleanup';

type DraftContext = Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'deviceStatus' | 'errorReporter'>;

/**
 * What the user has written in the composer and not yet published. A draft is stored from its first change,
 * so each method takes `initialDraft`, the draft with which the composer opened.
 */
export class PostDrafts implements SessionService {
  private readonly state: PersistedState<StoredDrafts>;
  private readonly publishingIds = new Set<string>();
  private readonly mediaCleanup: DetachedMediaCleanup;
  readonly store: ReadableStore<StoredDrafts>;

  constructor(
    private readonly context: DraftContext,
    private readonly dependencies: { uploads: UploadQueue },
  ) {
    this.state = context.storage.openState(postDraftsFormat, { drafts: [], detachedMedia: [] });
    this.mediaCleanup = new DetachedMediaCleanup(context, this.state, dependencies.uploads);
    this.store = this.state.store;
  }

  async start(): Promise<void> {
    await this.state.loadValue();
    this.mediaCleanup.start();
  }

  stop(): void {
    this.mediaCleanup.stop();
  }

  countUnsentItems(): number {
    return this.store.getState().drafts.filter((draft) => !isDraftEmpty(draft)).length;
  }

  findDraft(postId: string): PostDraft | undefined {
    return this.store.getState().drafts.find(({ id }) => id === postId);
  }

  /** Skips a draft that is being published, because further changes would be deleted with it. */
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
    this.mediaCleanup.runCleanup();
  }

  /** Uploads the attachments and saves the post. A failure retains the draft, and a retry is idempotent. */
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
    this.mediaCleanup.runCleanup();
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
