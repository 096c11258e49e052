import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import type { FeedItem } from '@/domain/community/feedItem';
import { type AppLink, formatLink } from '@/domain/links/appLink';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';

import { type ContentActions, ContentActionsContext, type MenuTarget } from './ContentActionsContext';
import { ContentMenu } from './ContentMenu';

function getItemLink({ type, id }: FeedItem): AppLink {
  return type === 'post' ? { kind: 'post', postId: id } : { kind: 'work', trackId: id };
}

function createShareMessage(item: FeedItem): OutgoingContent {
  return item.type === 'post'
    ? { kind: 'text', body: { text: `${item.title}\n${formatLink(getItemLink(item))}` } }
    : { kind: 'track', body: { trackId: item.id, title: item.title } };
}

interface ContentActionsProviderProps {
  onPostDeleted?: () => void;
  children: ReactNode;
}

/** Holds one menu, report sheet and share sheet for all the posts, works and comments of a screen. */
export function ContentActionsProvider({
  onPostDeleted,
  children,
}: ContentActionsProviderProps): ReactElement {
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  const [reportedPath, setReportedPath] = useState<string | null>(null);
  const [sharedItem, setSharedItem] = useState<FeedItem | null>(null);
  const lastMenuTarget = useLastPresentValue(menuTarget);
  const lastSharedItem = useLastPresentValue(sharedItem);
  const shareMessage = useMemo(() => sharedItem && createShareMessage(sharedItem), [sharedItem]);
  const actions = useMemo<ContentActions>(
    () => ({ showMenu: setMenuTarget, showShareSheet: setSharedItem }),
    [],
  );

  return (
    <ContentActionsContext value={actions}>
      {children}
      {lastMenuTarget && (
        <ContentMenu
          target={lastMenuTarget}
          isOpen={menuTarget !== null}
          onReport={() => setReportedPath(lastMenuTarget.path)}
          onPostDeleted={onPostDeleted}
          onClose={() => setMenuTarget(null)}
        />
      )}
      <ReportSheet targetPath={reportedPath} onClose={() => setReportedPath(null)} />
      {lastSharedItem && (
        <ShareToChatSheet
          content={shareMessage}
          link={getItemLink(lastSharedItem)}
          onClose={() => setSharedItem(null)}
        />
      )}
    </ContentActionsContext>
  );
}
