import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PermissionRow } from '@/components/profile/PermissionRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';
import { useDevicePermission } from '@/lib/hooks/profile/useDevicePermission';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { scrollOffset, scrollProps } = useScreenScroll();
  const location = useLocationPermission();
  const notifications = useDevicePermission('notifications');
  const microphone = useDevicePermission('microphone');
  const camera = useDevicePermission('camera');

  return (
    <Screen>
      <ScreenHeader title={t('permissions.title')} scrollOffset={scrollOffset} />
      <ScrollContent {...scrollProps}>
        <ListSection>
          <PermissionRow
            name="location"
            icon="map-marker-outline"
            status={location.access === 'precise' ? 'granted' : location.access}
            requestPermission={() => location.requestPermission('foreground')}
          />
          <PermissionRow
            name="backgroundLocation"
            icon="cellphone-marker"
            status={location.permission.background}
            requestPermission={location.isGranted ? () => location.requestPermission('background') : null}
          />
        </ListSection>
        <ListSection>
          <PermissionRow name="notifications" icon="bell-outline" {...notifications} />
          <PermissionRow name="microphone" icon="microphone-outline" {...microphone} />
          <PermissionRow name="camera" icon="camera-outline" {...camera} />
        </ListSection>
        <Text variant="secondary" color="onSurfaceVariant" style={styles.note}>
          {t('permissions.photos')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
