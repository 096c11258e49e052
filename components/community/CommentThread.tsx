import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewProps, StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '@/components/ui/ListCell';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { spacing } from '@/constants/theme';
import type { Comment } from '@/domain/community/comment';
import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { useComments, useSendComment } from '@/lib/hooks/community/useComments';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { CommentField } from './CommentField';
import { CommentRow } from './CommentRow';
import { RetryNotice } from './RetryNotice';

interface CommentThreadProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  item: FeedItem;
  /** Scrolls with the comments, above them. */
  header?: ReactElement;
  inputRef?: Ref<TextInput>;
}

/** The comments of a post or work, newest first, above the field that adds one. */
export function CommentThread({
  item,
  header,
  inputRef = null,
  ...scrollProps
}: CommentThreadProps): ReactElement {
  const { t } = useTranslation('community');
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const itemPath = getItemPath(item);
  const { comments, error, loadEarlierComments, reloadComments } = useComments(itemPath);
  const { sendComment, pendingIds } = useSendComment(itemPath);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const sentCommentId = pendingIds.find((id) => id === comments?.[0]?.id);
  const canComment = item.status === 'visible';

  useEffect(() => {
    if (sentCommentId === undefined) return;
    Keyboard.dismiss();
    void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [sentCommentId]);

  function renderPlaceholder(): ReactElement {
    if (comments)
      return <Notice icon="comment-outline" iconColor="onSurfaceVariant" message={t('comments.empty')} />;
    if (error) return <RetryNotice message={t('comments.failed')} onRetry={reloadComments} />;
    return isOnline ? <ListSkeleton rowCount={2} /> : <OfflineNotice message={t('comments.offline')} />;
  }

  return (
    <>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item: comment, index }) => (
          <ListCell index={index} itemCount={comments?.length ?? 0}>
            <CommentRow itemPath={itemPath} comment={comment} isPending={pendingIds.includes(comment.id)} />
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={loadEarlierComments}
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
});
