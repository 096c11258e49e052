import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MediaGallery } from '@/components/media/MediaGallery';
import { WorkLink } from '@/components/tracks/WorkLink';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Post } from '@/domain/community/post';

export function PostSummary({ post, onPress }: { post: Post; onPress: () => void }): ReactElement {
  const excerpt = post.body.replace(/\s+/g, ' ');
  return (
    <>
      <MediaGallery media={post.media} />
      <PressTarget
        label={post.title}
        feedback="card"
        hitSlop={spacing.md}
        onPress={onPress}
        style={styles.texts}
      >
        <Text variant="headerTitle">{post.title}</Text>
        {excerpt !== '' && (
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={post.media.length > 0 ? 2 : 5}>
            {excerpt}
          </Text>
        )}
      </PressTarget>
      {post.trackId !== null && <WorkLink trackId={post.trackId} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
