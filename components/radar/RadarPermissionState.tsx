import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';

/** Explains why Radar needs precise location, with the button that grants it. Renders nothing once granted. */
export function RadarPermissionState(): ReactElement | null {
  const { t } = useTranslation(['radar', 'common']);
  const { access, requestPermission, openSettings } = useLocationPermission();
  if (access === 'precise') return null;

  const canRequest = access === 'undetermined';
  return (
    <EmptyState
      icon={canRequest ? 'radar' : 'map-marker-off-outline'}
      title={t('permission.title')}
      message={t(`permission.${access}`)}
    >
      {canRequest ? (
        <Button label={t('permission.allow')} onPress={() => requestPermission('foreground')} />
      ) : (
        <Button label={t('common:actions.openSettings')} onPress={openSettings} />
      )}
    </EmptyState>
  );
}
