import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { AppError, hasErrorCode } from '@/domain/errors';
import { getInitialReactions } from '@/lib/services/community/ReactionStore';
import type { Reactions } from '@/lib/storage/formats/community';

export function useReactions(item: FeedItem): Reactions & { toggleLike: () => void } {
  const { reactions } = useSessionServices();
  const { showError } = useToast();
  const state = useStore(reactions.store, (reactionsByPath) => reactionsByPath[getItemPath(item)]);

  function showLikeError(error: unknown): void {
    // The rules refuse a like only if the item was deleted or hidden.
    showError(hasErrorCode(error, 'common/FORBIDDEN') ? new AppError('common/NOT_FOUND') : error);
  }

  return {
    ...(state ?? getInitialReactions(item)),
    toggleLike: () => void reactions.toggleLike(item).catch(showLikeError),
  };
}
