import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

import { FeedCardFrame } from './FeedCardFrame';

export function FeedSkeleton({ cardCount = 2 }: { cardCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <FeedCardFrame key={index}>
          <View style={styles.byline}>
            <SkeletonBlock width={44} height={44} borderRadius={radius.full} />
            <SkeletonBlock width="35%" height={14} />
          </View>
          <SkeletonBlock height={196} borderRadius={radius.field} />
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="90%" height={12} />
        </FeedCardFrame>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
