import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'tab' | 'radio' | 'checkbox';
  icon?: IconName;
  /** The fill while not selected: `surfaceVariant` inside a sheet or card. */
  color?: 'surface' | 'surfaceVariant';
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  color = 'surface',
}: FilterChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'primaryForeground';
  return (
    <PressTarget
      label={label}
      role={role}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      hitSlop={spacing.xs}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : color] }]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
