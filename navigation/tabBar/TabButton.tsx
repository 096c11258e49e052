import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { TabItem } from './tabItems';

export function TabButton({ label, icon, badgeCount, isSelected, onPress }: TabItem): ReactElement {
  const { t } = useTranslation();
  const { isMaterial } = useTheme();
  const color = isSelected ? 'primaryForeground' : 'onSurfaceVariant';

  return (
    <PressTarget
      role="tab"
      label={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.button, isMaterial && styles.materialButton]}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        <CountBadge count={badgeCount} color="alert" style={styles.badge} />
      </View>
      <Text
        variant={isMaterial ? 'caption' : 'tabLabel'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.card },
  materialButton: { justifyContent: 'flex-start', gap: 7, paddingTop: 10 },
  badge: { position: 'absolute', top: -5, left: 15 },
});
