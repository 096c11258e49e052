import { useCallback, useEffect, useMemo, useState } from 'react';

import { useUserSession } from '@/contexts/RuntimeContext';
import type { Comment } from '@/domain/community/comment';
import type { AppError } from '@/domain/errors';
import { createComment, subscribeToComments } from '@/lib/api/comments';
import type { Observer } from '@/lib/api/listeners';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useSubscription } from '@/lib/hooks/useSubscription';
import { assertOnline } from '@/lib/utils/assertOnline';

const COMMENT_PAGE_SIZE = 50;

interface CommentsResult {
  /** Newest first, without those of blocked users. Undefined until the server has answered. */
  comments: Comment[] | undefined;
  error: AppError | null;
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
  // A larger `maxCount` is a new subscription, and the list keeps its rows until that has answered.
  const loadedComments = useLastPresentValue(data ?? null);

  useEffect(() => {
    if (data === undefined || data.length === maxCount) return;
    services.reactions.setCommentCount(itemPath, data.filter(({ status }) => status === 'visible').length);
  }, [data, itemPath, maxCount, services]);

  return {
    comments: useMemo(
      () => loadedComments?.filter(({ authorId }) => !blockedUserIds.includes(authorId)),
      [loadedComments, blockedUserIds],
    ),
    error,
    loadEarlierComments() {
      if (data?.length === maxCount) setMaxCount(maxCount + COMMENT_PAGE_SIZE);
    },
    reloadComments: resubscribe,
  };
}

interface CommentSender {
  /** Rejects at once while offline, and later if the server refuses. */
  sendComment: (body: string) => Promise<void>;
  /** Comments that are in the list and that the server has not acknowledged. */
  pendingIds: string[];
}

export function useSendComment(itemPath: string): CommentSender {
  const { backend, userId, createId, deviceStatus } = useUserSession().context;
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  async function sendComment(body: string): Promise<void> {
    assertOnline(deviceStatus);
    const id = createId();
    setPendingIds((ids) => [...ids, id]);
    await createComment(backend, itemPath, { id, authorId: userId, body }).finally(() =>
      setPendingIds((ids) => ids.filter((pendingId) => pendingId !== id)),
    );
  }

  return { sendComment, pendingIds };
}
