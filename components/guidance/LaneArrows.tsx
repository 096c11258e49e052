import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RouteStep } from '@/domain/routing/routeStep';

import { getDirectionIcon } from './maneuverIcons';

export function LaneArrows({ lanes, drivingSide }: Pick<RouteStep, 'lanes' | 'drivingSide'>): ReactElement {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const activeLaneNumbers = lanes.flatMap((lane, index) => (lane.isActive ? index + 1 : []));
  const label = t('banner.lanes', {
    count: activeLaneNumbers.length,
    lanes: activeLaneNumbers.join(', '),
    total: lanes.length,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.lanes}>
      {lanes.map(({ activeDirection, directions, isActive }, index) => (
        <View
          key={index}
          style={[
            styles.lane,
            { borderColor: isActive ? colors.onPrimary : colors.transparent },
            !isActive && styles.inactive,
          ]}
        >
          <MaterialIcons
            aria-hidden
            name={getDirectionIcon(activeDirection ?? directions[0] ?? 'straight', drivingSide)}
            size={26}
            color={colors.onPrimary}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  lane: { borderBottomWidth: 2 },
  inactive: { opacity: 0.4 },
});
