import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { PermissionStatus } from '@/domain/location/permission';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';

interface PermissionRowProps {
  name: 'location' | 'backgroundLocation' | 'notifications' | 'microphone' | 'camera';
  icon: IconName;
  /** Null until it has been read. */
  status: PermissionStatus | 'approximate' | 'serviceDisabled' | null;
  /** Null if the permission depends on another that is missing. */
  requestPermission: (() => void) | null;
}

/** A permission's purpose and state, with the button that grants it: the system's prompt or its settings. */
export function PermissionRow({ name, icon, status, requestPermission }: PermissionRowProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { openSettings } = useLocationPermission();
  const title = t(`permissions.${name}.title`);
  const isGranted = status === 'granted';
  const label = status === 'undetermined' ? t('permissions.allow') : t('common:actions.openSettings');

  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`permissions.${name}.purpose`)}
        trailing={
          status && (
            <StatusChip
              tone={isGranted ? 'success' : 'warning'}
              label={t(`permissions.statuses.${status}`)}
            />
          )
        }
      />
      {status && !isGranted && requestPermission && (
        <Button
          variant="tonal"
          size="small"
          label={label}
          accessibilityLabel={`${label}, ${title}`}
          onPress={status === 'undetermined' ? requestPermission : openSettings}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The left margin aligns the button with the row's text.
  button: { alignSelf: 'flex-start', marginLeft: 50, marginBottom: spacing.md },
});
