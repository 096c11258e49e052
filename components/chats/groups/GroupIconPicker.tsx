import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGroupIcon } from '@/components/chats/GroupAvatar';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TRAVEL_MODES, type TravelMode } from '@/domain/travelMode';

const MODE_OPTIONS = [null, ...TRAVEL_MODES];

interface GroupIconPickerProps {
  mode: TravelMode | null;
  onChange: (mode: TravelMode | null) => void;
}

export function GroupIconPicker({ mode, onChange }: GroupIconPickerProps): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View role="radiogroup" style={styles.options}>
      {MODE_OPTIONS.map((option) => (
        <PressTarget
          key={getGroupIcon(option)}
          role="radio"
          aria-checked={option === mode}
          label={t('group.icon', { name: option ? t(`common:modes.${option}`) : t('group.defaultIcon') })}
          onPress={() => {
            void selectionAsync();
            onChange(option);
          }}
          style={[styles.option, option === mode ? selectedStyle : unselectedStyle]}
        >
          <Icon
            name={getGroupIcon(option)}
            size={24}
            color={option === mode ? 'onPrimary' : 'onSurfaceVariant'}
          />
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.field,
  },
});
