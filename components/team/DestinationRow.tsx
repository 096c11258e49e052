import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useChangeTeamDestination } from '@/lib/hooks/team/useLeaderActions';

import { TripLayers } from './TripLayers';

interface DestinationRowProps {
  name: string;
  isEditable: boolean;
}

/** Heads the member list, which runs from the destination backwards. */
export function DestinationRow({ name, isEditable }: DestinationRowProps): ReactElement {
  const { t } = useTranslation('team');
  const change = useChangeTeamDestination();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Icon name="map-marker" size={24} color="error" />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {isEditable && (
        <Button
          variant="text"
          size="small"
          label={t('destination.change')}
          accessibilityLabel={t('destination.changeLabel')}
          isBusy={change.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PlacePicker
        isOpen={isPickerOpen}
        title={t('destination.pickerTitle')}
        confirmLabel={t('destination.confirm')}
        mapChildren={<TripLayers />}
        onSelect={change.mutate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  name: { flex: 1, paddingLeft: spacing.sm + spacing.md },
});
