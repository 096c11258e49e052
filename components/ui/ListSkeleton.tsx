import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { ListSection } from './ListSection';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a list of rows with an avatar and two lines. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} borderRadius={radius.full} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="75%" height={12} />
            </View>
          </View>
        ))}
      </ListSection>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
