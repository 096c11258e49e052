import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTextScope } from './CompactTextScope';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { fill: 'outlineVariant', content: 'onSurfaceVariant' },
  primary: { fill: 'primaryContainer', content: 'primaryForeground' },
  success: { fill: 'successContainer', content: 'success' },
  warning: { fill: 'warningContainer', content: 'warning' },
  error: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type StatusTone = keyof typeof TONE_COLORS;

interface StatusChipProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <CompactTextScope>
        <Text variant="caption" color={content} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
