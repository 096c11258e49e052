import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { LegMode, TransitLeg } from '@/domain/routing/transitLeg';
import { getContrastRatio } from '@/lib/utils/contrast';

export const LEG_MODE_ICONS: Record<LegMode, IconName> = {
  walk: 'walk',
  bus: 'bus',
  tram: 'tram',
  subway: 'subway-variant',
  train: 'train',
  ferry: 'ferry',
  cableway: 'gondola',
  other: 'transit-connection-variant',
};

/** The name of a ride's line in the operator's colour, or its vehicle if it has no name. */
export function LineBadge({ ride }: { ride: TransitLeg }): ReactElement {
  const { colors } = useTheme();
  const fill = ride.color ?? colors.primary;
  const isDarkFill = getContrastRatio(fill, colors.onMedia) >= getContrastRatio(fill, colors.mediaBackground);
  const color = isDarkFill ? 'onMedia' : 'mediaBackground';

  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {ride.lineName === null ? (
        <Icon name={LEG_MODE_ICONS[ride.mode]} size={16} color={color} />
      ) : (
        <Text variant="label" color={color} numberOfLines={1}>
          {ride.lineName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    maxWidth: 84,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
});
