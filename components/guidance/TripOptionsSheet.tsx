import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MIN_NOTABLE_DELAY_S } from '@/domain/routing/traffic';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';
import { useTrip } from '@/lib/hooks/guidance/useGuidance';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { formatDuration } from '@/lib/i18n/measurements';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { UpcomingManeuvers } from './UpcomingManeuvers';

interface TripOptionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  extraActions: readonly SheetAction[];
}

export function TripOptionsSheet({
  isOpen,
  onClose,
  extraActions,
}: TripOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation('guidance');
  const navigation = useMainNavigation();
  const trip = useTrip();
  const isOnline = useIsOnline();
  const isNightMapEnabled = useSetting('isNightMapEnabled');
  const updateSettings = useUpdateSettings();
  if (!trip) return null;

  const delayS = isOnline ? (trip.route.trafficDelayS ?? 0) : 0;
  const actions: SheetAction[] = [
    ...extraActions,
    {
      icon: 'arrow-collapse',
      title: t('options.minimize'),
      subtitle: t('options.minimizeHint'),
      onPress: () => navigation.goBack(),
    },
  ];

  return (
    <ActionSheet
      actions={actions}
      isOpen={isOpen}
      onClose={onClose}
      title={t('options.title')}
      subtitle={t(delayS >= MIN_NOTABLE_DELAY_S ? 'options.subtitleWithDelay' : 'options.subtitle', {
        destination: trip.plan.destination.name,
        duration: formatDuration(delayS),
      })}
      maxHeightRatio={0.7}
    >
      <ListSection color="surfaceVariant">
        <SwitchRow
          icon="weather-night"
          title={t('options.nightMap')}
          isOn={isNightMapEnabled}
          onChange={(isOn) => updateSettings({ isNightMapEnabled: isOn })}
        />
      </ListSection>
      <UpcomingManeuvers />
    </ActionSheet>
  );
}
