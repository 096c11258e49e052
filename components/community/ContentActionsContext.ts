import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { FeedItem } from '@/domain/community/feedItem';

/** A post, work or comment, as far as its menu is concerned. */
export interface MenuTarget {
  path: string;
  authorId: string;
  status: FeedItem['status'];
}

export interface ContentActions {
  showMenu: (target: MenuTarget) => void;
  showShareSheet: (item: FeedItem) => void;
}

export const ContentActionsContext = createContext<ContentActions | null>(null);

export function useContentActions(): ContentActions {
  return useRequiredContext(ContentActionsContext, 'ContentActionsProvider');
}
