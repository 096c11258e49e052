import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

/** `value` and `trailing` move below the texts when they would leave the texts less than this. */
const MIN_TEXT_WIDTH = 92;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle; by default it wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  /** An avatar or thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the row a checkbox or radio button. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  value,
  trailing,
  selection,
  hasChevron = false,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primaryForeground'} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant={leading ? 'rowTitle' : 'body'} color={isDestructive ? 'error' : 'onSurface'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {selection?.isSelected === true && <Icon name="check-circle" size={26} color="primaryForeground" />}
      {selection?.isSelected === false && <Icon name="circle-outline" size={26} color="outline" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressTarget
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={selection?.role}
      aria-checked={selection?.isSelected}
      feedback="row"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
