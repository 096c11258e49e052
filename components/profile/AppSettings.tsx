import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppSettings(): ReactElement {
  const { t } = useTranslation(['profile', 'friends']);
  const navigation = useMainNavigation();
  const updateSettings = useUpdateSettings();
  const appearance = useSetting('appearance');

  return (
    <ListSection caption={t('sections.app')}>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        options={APPEARANCES.map((option) => ({ ...option, label: t(`appearance.${option.value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <ListRow
        icon="shield-check-outline"
        title={t('permissions.title')}
        hasChevron
        onPress={() => navigation.navigate('Permissions')}
      />
      <ListRow
        icon="account-cancel-outline"
        title={t('friends:blocked.title')}
        hasChevron
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="information-outline"
        title={t('credits.title')}
        hasChevron
        onPress={() => navigation.navigate('DataCredits')}
      />
    </ListSection>
  );
}
