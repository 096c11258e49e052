import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserSession } from '@/contexts/RuntimeContext';
import { addPendingComments, type Comment } from '@/domain/community/comment';
import type { AppError } from '@/domain/errors';
import { subscribeToComments } from '@/lib/api/comments';
import type { Observer } from '@/lib/api/listeners';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useSubscription } from '@/lib/hooks/useSubscription';

const COMMENT_PAGE_SIZE = 50;

interface CommentsResult {
  /** Newest first, with the user's pending comments and without those of blocked users. */
  comments: Comment[];
  /** The comments that the server has not acknowledged. */
  pendingIds: string[];
  hasLoaded: boolean;
  error: AppError | null;
  sendComment: (body: string) => Promise<void>;
  loadEarlierComments: () => void;
  reloadComments: () => void;
}

export function useComments(itemPath: string): CommentsResult {
  const { context, services } = useUserSession();
  const { backend, userId } = context;
  const blockedUserIds = useBlockedUserIds();
  const [maxCount, setMaxCount] = useState(COMMENT_PAGE_SIZE);
  const { data, error, resubscribe } = useSubscription(
    useCallback(
      (observer: Observer<Comment[]>) =>
        subscribeToComments(backend, { itemPath, userId, maxCount }, observer),
      [backend, itemPath, userId, maxCount],
    ),
  );
  // A larger `maxCount` is a new subscription, so the previous result is shown until its first snapshot.
  const loadedComments = useLastPresentValue(data ?? null);
  const pendingComments = useStore(
    services.commentOutbox.store,
    useShallow((comments) =>
      comments.filter((comment) => comment.itemPath === itemPath && !comment.isRefused),
    ),
  );

  // A complete list is more recent than the counter, which a trigger updates.
  useEffect(() => {
    if (data === undefined || data.length === maxCount) return;
    services.reactions.setCommentCount(itemPath, data.filter(({ status }) => status === 'visible').length);
  }, [data, itemPath, maxCount, services]);

  return {
    comments: useMemo(
      () =>
        addPendingComments(loadedComments ?? [], pendingComments, userId).filter(
          ({ authorId }) => !blockedUserIds.includes(authorId),
        ),
      [loadedComments, pendingComments, userId, blockedUserIds],
    ),
    pendingIds: pendingComments.map(({ id }) => id),
    hasLoaded: loadedComments !== null,
    error,
    sendComment: (body) => services.commentOutbox.enqueueComment(itemPath, body),
    loadEarlierComments() {
      if (data?.length === maxCount) setMaxCount(maxCount + COMMENT_PAGE_SIZE);
    },
    reloadComments: resubscribe,
  };
}
