import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatClockTime } from '@/lib/i18n/dates';

interface ItineraryRowProps {
  symbol: ReactNode;
  time: Date | null;
  children: ReactNode;
}

export function ItineraryRow({ symbol, time, children }: ItineraryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.content}>{children}</View>
      {time && (
        <Text variant="secondary" color="onSurfaceVariant" isTabular>
          {formatClockTime(time)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  symbol: { minWidth: 24, alignItems: 'center' },
  content: { flex: 1 },
});
