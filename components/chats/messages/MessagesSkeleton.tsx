import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

const BUBBLES = [
  { width: 210, height: 40, isOwn: false },
  { width: 150, height: 40, isOwn: false },
  { width: 230, height: 62, isOwn: true },
  { width: 250, height: 140, isOwn: false },
  { width: 120, height: 40, isOwn: true },
];

export function MessagesSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={isOwn && styles.ownBubble}>
          <SkeletonBlock width={width} height={height} borderRadius={radius.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg, overflow: 'hidden' },
  ownBubble: { alignSelf: 'flex-end' },
});
