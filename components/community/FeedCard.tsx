import { memo, type ReactElement } from 'react';

import type { FeedItem } from '@/domain/community/feedItem';
import { useOpenItem } from '@/lib/hooks/community/useOpenItem';

import { ItemCard } from './ItemCard';
import { PostSummary } from './PostSummary';
import { WorkSummary } from './WorkSummary';

export const FeedCard = memo(function FeedCard({ item }: { item: FeedItem }): ReactElement {
  const { openItem, openComments } = useOpenItem(item);
  return (
    <ItemCard item={item} onCommentsPress={openComments}>
      {item.type === 'post' ? (
        <PostSummary post={item} onPress={openItem} />
      ) : (
        <WorkSummary work={item} onPress={openItem} />
      )}
    </ItemCard>
  );
});
