import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { CommentThread } from '@/components/community/CommentThread';
import { ItemCard } from '@/components/community/ItemCard';
import { ItemScreen } from '@/components/community/ItemScreen';
import { MediaGallery } from '@/components/media/MediaGallery';
import { WorkLink } from '@/components/tracks/WorkLink';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { Text } from '@/components/ui/Text';
import type { PostItem } from '@/domain/community/feedItem';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

export function PostScreen({ route }: MainScreenProps<'Post'>): ReactElement {
  const { postId, startsAtComments = false } = route.params;
  return (
    <ItemScreen
      type="post"
      id={postId}
      renderContent={(post) => <PostDetail post={post} startsAtComments={startsAtComments} />}
    />
  );
}

function PostDetail({ post, startsAtComments }: { post: PostItem; startsAtComments: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const { scrollOffset, scrollProps } = useScreenScroll();
  const inputRef = useRef<TextInput>(null);

  const header = (
    <>
      <ItemCard
        item={post}
        onCommentsPress={post.status === 'visible' ? () => inputRef.current?.focus() : undefined}
      >
        <Text role="heading" variant="sheetTitle" selectable>
          {post.title}
        </Text>
        <MediaGallery media={post.media} />
        {post.body !== '' && <Text selectable>{post.body}</Text>}
        {post.trackId !== null && <WorkLink trackId={post.trackId} />}
      </ItemCard>
      <SectionCaption>{t('comments.title')}</SectionCaption>
    </>
  );

  return (
    <>
      <ScreenHeader title={t(`tabs.${post.category}`)} scrollOffset={scrollOffset} />
      <CommentThread
        {...scrollProps}
        item={post}
        header={header}
        startsAtComments={startsAtComments}
        inputRef={inputRef}
      />
    </>
  );
}
