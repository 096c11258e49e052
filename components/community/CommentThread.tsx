import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { spacing } from '@/constants/theme';
import type { Comment } from '@/domain/community/comment';
import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { useComments } from '@/lib/hooks/community/useComments';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { CommentField } from './CommentField';
import { CommentRow } from './CommentRow';
import { RefusedCommentList } from './RefusedCommentList';
import { RetryNotice } from './RetryNotice';

const NEWEST_COMMENT_POSITION = { index: 0, viewPosition: 0.5, animated: true };

interface CommentThreadProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  item: FeedItem;
  /** Scrolls with the comments, above them. */
  header?: ReactElement;
  /** Scrolls past `header` once there are comments. */
  startsAtComments?: boolean;
  inputRef?: Ref<TextInput>;
}

/** The comments of a post or work, newest first, above the field that adds one. */
export function CommentThread({
  item,
  header,
  startsAtComments = false,
  inputRef = null,
  ...scrollProps
}: CommentThreadProps): ReactElement {
  const { t } = useTranslation('community');
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const itemPath = getItemPath(item);
  const { comments, pendingIds, hasLoaded, error, sendComment, loadEarlierComments, reloadComments } =
    useComments(itemPath);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const newestPendingId = pendingIds.at(-1);
  const hasComments = comments.length > 0;
  const canComment = item.status === 'visible';

  useEffect(() => {
    if (newestPendingId !== undefined) void listRef.current?.scrollToIndex(NEWEST_COMMENT_POSITION);
  }, [newestPendingId]);

  useEffect(() => {
    if (startsAtComments && hasComments) void listRef.current?.scrollToIndex(NEWEST_COMMENT_POSITION);
  }, [startsAtComments, hasComments]);

  function renderStatus(): ReactElement | null {
    if (error) return <RetryNotice message={t('comments.failed')} onRetry={reloadComments} />;
    if (!hasLoaded) {
      return isOnline ? <ListSkeleton rowCount={2} /> : <OfflineNotice message={t('comments.offline')} />;
    }
    if (hasComments) return null;
    const message = t(canComment ? 'comments.invitation' : 'comments.closed');
    return header ? (
      <Notice icon="comment-outline" iconColor="onSurfaceVariant" message={message} />
    ) : (
      <EmptyState icon="comment-outline" title={t('comments.empty')} message={message} />
    );
  }

  return (
    <>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item: comment, index }) => (
          <ListCell index={index} itemCount={comments.length}>
            <CommentRow itemPath={itemPath} comment={comment} isPending={pendingIds.includes(comment.id)} />
          </ListCell>
        )}
        ListHeaderComponent={
          <>
            {header}
            <RefusedCommentList itemPath={itemPath} />
          </>
        }
        ListFooterComponent={renderStatus()}
        ListFooterComponentStyle={hasComments && styles.status}
        onEndReached={loadEarlierComments}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !canComment && { paddingBottom: bottom + spacing.lg }]}
      />
      {canComment && <CommentField inputRef={inputRef} onSend={sendComment} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  status: { paddingTop: spacing.md },
});
