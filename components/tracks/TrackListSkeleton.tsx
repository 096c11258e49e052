import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

import { FEATURED_MAP_HEIGHT, ROW_MAP_SIZE } from './TrackCard';

const ROW_COUNT = 3;

export function TrackListSkeleton(): ReactElement {
  const lines = (
    <View style={styles.lines}>
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock width="80%" height={12} />
    </View>
  );
  return (
    <Skeleton style={styles.list}>
      <Card>
        <SkeletonBlock height={FEATURED_MAP_HEIGHT} borderRadius={0} />
        {lines}
      </Card>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={ROW_MAP_SIZE} height={ROW_MAP_SIZE} borderRadius={radius.field} />
          {lines}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  lines: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
