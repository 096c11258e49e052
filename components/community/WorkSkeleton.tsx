import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function WorkSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={160} borderRadius={radius.banner} />
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock height={68} borderRadius={radius.card} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="80%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
