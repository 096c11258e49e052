import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { FeedItem } from '@/domain/community/feedItem';

/** The fields of a post, work or comment that determine its menu. */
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
