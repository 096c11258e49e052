import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';

/** Returns to the previous screen, unless `onPress` is given. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isMaterial } = useTheme();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isMaterial ? 'arrow-left' : 'chevron-left'}
      label={t('actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
