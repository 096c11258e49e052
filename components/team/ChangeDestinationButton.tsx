import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { IconButton } from '@/components/ui/IconButton';
import { useChangeTeamDestination } from '@/lib/hooks/team/useLeaderActions';

import { TripLayers } from './TripLayers';

export function ChangeDestinationButton(): ReactElement {
  const { t } = useTranslation('team');
  const change = useChangeTeamDestination();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="map-marker-right"
        variant="tonal"
        size={56}
        label={t('destination.change')}
        isDisabled={change.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      <PlacePicker
        isOpen={isPickerOpen}
        title={t('destination.pickerTitle')}
        confirmLabel={t('destination.confirm')}
        mapChildren={<TripLayers />}
        onSelect={change.mutate}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
