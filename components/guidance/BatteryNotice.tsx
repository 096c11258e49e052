import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';

/** Shown until it is acknowledged. It is not a dialog, because a friend can start a driver's navigation. */
export function BatteryNotice({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('guidance');
  const hasSeenBatteryNotice = useSetting('hasSeenBatteryNotice');
  const updateSettings = useUpdateSettings();
  if (hasSeenBatteryNotice) return null;

  return (
    <Notice
      icon="battery-charging-medium"
      message={t('batteryNotice.summary')}
      action={{
        label: t('batteryNotice.confirm'),
        onPress: () => updateSettings({ hasSeenBatteryNotice: true }),
      }}
      style={style}
    />
  );
}
