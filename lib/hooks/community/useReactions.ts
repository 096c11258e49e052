import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { getInitialReactions } from '@/lib/services/community/ReactionStore';
import type { Reactions } from '@/lib/storage/formats/community';

export function useReactions(item: FeedItem): Reactions & { toggleLike: () => void } {
  const { reactions } = useSessionServices();
  const { showError } = useToast();
  const state = useStore(reactions.store, (reactionsByPath) => reactionsByPath[getItemPath(item)]);
  return {
    ...(state ?? getInitialReactions(item)),
    toggleLike: () => void reactions.toggleLike(item).catch(showError),
  };
}
