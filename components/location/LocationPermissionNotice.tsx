import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';

/** Explains missing or approximate location access, with the remedy. Renders nothing with precise access. */
export function LocationPermissionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation(['guidance', 'common']);
  const { access, requestPermission, openSettings } = useLocationPermission();
  if (access === 'precise') return null;

  const message = t(`permission.${access}.notice`);
  if (access === 'undetermined') {
    return (
      <Notice
        icon="map-marker-outline"
        iconColor="primaryForeground"
        message={message}
        action={{ label: t('permission.allow'), onPress: () => requestPermission('foreground') }}
        style={style}
      />
    );
  }
  return (
    <Notice
      icon={access === 'approximate' ? 'map-marker-radius-outline' : 'map-marker-off-outline'}
      message={message}
      action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
      style={style}
    />
  );
}
