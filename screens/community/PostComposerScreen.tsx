import type { ReactElement } from 'react';

import { ItemScreen } from '@/components/community/ItemScreen';
import { PostForm } from '@/components/community/PostForm';
import { Screen } from '@/components/ui/Screen';
import type { MainScreenProps } from '@/navigation/types';

export function PostComposerScreen({ route }: MainScreenProps<'PostComposer'>): ReactElement {
  const { postId, category = 'travel' } = route.params ?? {};
  if (postId !== undefined) {
    return (
      <ItemScreen
        type="post"
        id={postId}
        renderContent={(post) => <PostForm post={post} initialCategory={post.category} />}
      />
    );
  }
  return (
    <Screen>
      <PostForm post={null} initialCategory={category} />
    </Screen>
  );
}
