import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { CompactTextScope } from './CompactTextScope';
import { Text } from './Text';

interface FigureRowProps {
  figures: readonly { label: string; value: string }[];
  color?: 'surface' | 'surfaceVariant';
}

/** A card with a few labelled values side by side. */
export function FigureRow({ figures, color }: FigureRowProps): ReactElement {
  return (
    <Card color={color} style={styles.row}>
      <CompactTextScope>
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.figure}>
            <Text variant="sheetTitle" isCentered isTabular>
              {value}
            </Text>
            <Text variant="footnote" color="onSurfaceVariant" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </CompactTextScope>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
