import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { isMotorizedMode } from '@/domain/routing/routePlan';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

/** Shows the limit as it is signposted, whatever the user's units, in the colours of a road sign. */
export function SpeedLimitSign(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const limit = useGuidance(({ trip, progress }) =>
    trip && isMotorizedMode(trip.plan.mode) && !progress?.hasArrived ? progress?.speedLimit : null,
  );
  if (!limit) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('speedLimit', { speed: limit.speed, unit: limit.unit })}
      style={[styles.sign, { backgroundColor: colors.onMedia, borderColor: colors.alert }]}
    >
      <Text variant="sheetTitle" color="mediaBackground" allowFontScaling={false} isTabular>
        {Math.round(limit.speed)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: radius.full,
    boxShadow: FLOATING_SHADOW,
  },
});
