import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { NAVIGATION_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useChangeTeamDestination } from '@/lib/hooks/team/useLeaderActions';
import { useRegroupCounts } from '@/lib/hooks/team/useTeam';

import { TripLayers } from './TripLayers';

interface StopRowProps {
  icon: IconName;
  iconColor: ColorName;
  name: string;
  children: ReactNode;
}

function StopRow({ icon, iconColor, name, children }: StopRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={24} color={iconColor} />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {children}
    </View>
  );
}

interface DestinationRowProps {
  name: string;
  isEditable: boolean;
}

export function DestinationRow({ name, isEditable }: DestinationRowProps): ReactElement {
  const { t } = useTranslation('team');
  const change = useChangeTeamDestination();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <StopRow icon="map-marker" iconColor="error" name={name}>
      {isEditable && (
        <Button
          variant="text"
          size="small"
          label={t('destination.change')}
          accessibilityLabel={t('destination.changeLabel')}
          isBusy={change.isPending}
          onPress={() => setIsPickerOpen(true)}
          style={styles.changeButton}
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
    </StopRow>
  );
}

export function RegroupStopRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('team');
  return (
    <StopRow icon="flag" iconColor="warning" name={t('alerts.regroupSet', { place: name })}>
      <StatusChip tone="warning" label={t('regroup.count', useRegroupCounts())} />
    </StopRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: NAVIGATION_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
  },
  changeButton: { minHeight: NAVIGATION_TOUCH_TARGET },
  name: {
    flex: 1,
    paddingLeft: spacing.sm + spacing.md,
    paddingRight: spacing.sm,
    marginVertical: spacing.xs,
  },
});
