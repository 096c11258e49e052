import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { unitSystemSchema } from '@/domain/settings';
import { TRAVEL_MODES } from '@/domain/travelMode';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';
import { useBatteryNotice } from '@/lib/hooks/guidance/useBatteryNotice';

import { ChoiceRow } from './ChoiceRow';

export function NavigationSettings(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const updateSettings = useUpdateSettings();
  const showBatteryNotice = useBatteryNotice();
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const isReadAloudEnabled = useSetting('isReadAloudEnabled');
  const units = useSetting('units');
  const defaultMode = useSetting('defaultMode');

  return (
    <ListSection caption={t('sections.navigation')}>
      <SwitchRow
        icon="volume-high"
        title={t('voice')}
        isOn={isVoiceEnabled}
        onChange={(isOn) => updateSettings({ isVoiceEnabled: isOn })}
      />
      <SwitchRow
        icon="account-voice"
        title={t('readAloud')}
        isOn={isReadAloudEnabled}
        onChange={(isOn) => updateSettings({ isReadAloudEnabled: isOn })}
      />
      <ChoiceRow
        icon="ruler"
        title={t('units.title')}
        options={unitSystemSchema.options.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={units}
        onChange={(value) => updateSettings({ units: value })}
      />
      <ChoiceRow
        icon={TRAVEL_MODE_ICONS[defaultMode]}
        title={t('defaultMode')}
        options={TRAVEL_MODES.map((value) => ({
          value,
          label: t(`common:modes.${value}`),
          icon: TRAVEL_MODE_ICONS[value],
        }))}
        value={defaultMode}
        onChange={(value) => updateSettings({ defaultMode: value })}
      />
      <ListRow icon="battery-60" title={t('battery')} hasChevron onPress={() => void showBatteryNotice()} />
    </ListSection>
  );
}
