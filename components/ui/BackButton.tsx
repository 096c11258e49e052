import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const { isMaterial } = useTheme();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isMaterial ? 'arrow-left' : 'chevron-left'}
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
