import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useUserSession } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { PostCategory } from '@/domain/community/feedTab';
import {
  createEditDraft,
  createEmptyDraft,
  isDraftEmpty,
  type Post,
  type PostDraft,
  type PostFields,
} from '@/domain/community/post';
import type { Attachment, LocalMedia } from '@/domain/media/media';

import { feedKeys } from './feedKeys';

interface PostDraftEditor {
  draft: PostDraft;
  /** A draft is stored, and is not an empty new post. */
  hasChanges: boolean;
  saveFields: (fields: PostFields) => void;
  addAttachments: (media: LocalMedia[]) => void;
  removeAttachment: (attachment: Attachment) => void;
  discardDraft: () => void;
  publication: UseMutationResult<void, Error, PostFields>;
}

/** Resumes the stored draft of `post`, or of a new post if it is null. An empty draft gets `category`. */
export function usePostDraft(post: Post | null, category: PostCategory): PostDraftEditor {
  const { context, services } = useUserSession();
  const { postDrafts } = services;
  const queryClient = useQueryClient();
  const { showError } = useToast();

  const [initialDraft] = useState(() => {
    if (post) return postDrafts.findDraft(post.id) ?? createEditDraft(post);
    const draft = postDrafts.findNewDraft();
    return draft && !isDraftEmpty(draft)
      ? draft
      : createEmptyDraft(draft?.id ?? context.createId(), category);
  });
  const storedDraft = useStore(postDrafts.store, ({ drafts }) =>
    drafts.find(({ id }) => id === initialDraft.id),
  );

  return {
    draft: storedDraft ?? initialDraft,
    hasChanges: storedDraft !== undefined && !(storedDraft.isNew && isDraftEmpty(storedDraft)),
    saveFields: useCallback(
      (fields) => void postDrafts.saveFields(initialDraft, fields).catch(showError),
      [postDrafts, initialDraft, showError],
    ),
    addAttachments: (media) => void postDrafts.addAttachments(initialDraft, media).catch(showError),
    removeAttachment: (attachment) =>
      void postDrafts.removeAttachment(initialDraft, attachment).catch(showError),
    discardDraft: () => void postDrafts.discardDraft(initialDraft).catch(showError),
    publication: useMutation({
      mutationFn: (fields) => postDrafts.publishDraft(initialDraft, fields),
      onSuccess: () => void queryClient.invalidateQueries({ queryKey: feedKeys.all('post') }),
    }),
  };
}
