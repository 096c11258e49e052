import { isDraftEmpty, type PostDraft, type PostFields } from '@/domain/community/post';
import { AppError, hasErrorCode } from '@/domain/errors';
import { type Attachment, isLocalMedia, type LocalMedia, type MediaRef } from '@/domain/media/media';
import { savePost } from '@/lib/api/posts';
import type { UploadQueue } from '@/lib/services/media/UploadQueue';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { postDraftsFormat } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';
import { assertOnline } from '@/lib/utils/assertOnline';
import type { ReadableStore } from '@/lib/utils/store';

/**
 * What the user has written in the composer and not yet published. A draft is stored from its first change,
 * so each method takes `initialDraft`, the draft with which the composer opened.
 */
export class PostDrafts implements SessionService {
  private readonly state: PersistedState<PostDraft[]>;
  readonly store: ReadableStore<PostDraft[]>;

  constructor(
    private readonly context: Pick<SessionContext, 'backend' | 'userId' | 'storage' | 'deviceStatus'>,
    private readonly dependencies: { uploads: UploadQueue },
  ) {
    this.state = context.storage.openState(postDraftsFormat, []);
    this.store = this.state.store;
  }

  start(): Promise<void> {
    return this.state.loadValue();
  }

  countUnsentItems(): number {
    return this.store.getState().filter((draft) => !isDraftEmpty(draft)).length;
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
    await this.discardLocalMedia([attachment]);
  }

  async discardDraft(initialDraft: PostDraft): Promise<void> {
    const { attachments } = this.getDraft(initialDraft);
    await this.deleteDraft(initialDraft.id);
    await this.discardLocalMedia(attachments);
  }

  /** Waits for the uploads and saves the post. A failure keeps the draft, and a repeat creates no second post. */
  async publishDraft(initialDraft: PostDraft, fields: PostFields): Promise<void> {
    const { backend, userId, deviceStatus } = this.context;
    assertOnline(deviceStatus);

    const media = await this.uploadAttachments(initialDraft);
    const previousPost = await savePost(backend, { ...fields, id: initialDraft.id, authorId: userId, media });
    await this.deleteDraft(initialDraft.id);

    const removedMedia = previousPost?.media.filter(({ id }) => !media.some((kept) => kept.id === id)) ?? [];
    for (const mediaRef of removedMedia) await this.dependencies.uploads.discardAttachment(mediaRef);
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

  /** A MediaRef may be part of the published post, so it is deleted only once a saved post omits it. */
  private async discardLocalMedia(attachments: readonly Attachment[]): Promise<void> {
    for (const media of attachments.filter(isLocalMedia))
      await this.dependencies.uploads.discardAttachment(media);
  }

  private getDraft(initialDraft: PostDraft): PostDraft {
    return this.store.getState().find(({ id }) => id === initialDraft.id) ?? initialDraft;
  }

  private updateDraft(
    initialDraft: PostDraft,
    update: (draft: PostDraft) => Partial<PostDraft>,
  ): Promise<void> {
    return this.state.updateValue((drafts) => {
      const draft = this.getDraft(initialDraft);
      return [...drafts.filter(({ id }) => id !== draft.id), { ...draft, ...update(draft) }];
    });
  }

  private deleteDraft(draftId: string): Promise<void> {
    return this.state.updateValue((drafts) => drafts.filter(({ id }) => id !== draftId));
  }
}
