import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getRides } from '@/domain/guidance/transitRide';
import type { Route } from '@/domain/routing/route';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { formatDuration } from '@/lib/i18n/measurements';
import { formatRouteDetail, getRouteStatus } from '@/lib/i18n/routeSummary';

import { LineBadge } from './LineBadge';
import { TransitItinerary } from './TransitItinerary';

interface RouteOptionProps extends Pick<ViewProps, 'onLayout'> {
  route: Route;
  /** The position in the list, from 1. */
  number: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function RouteOption({
  route,
  number,
  isSelected,
  onSelect,
  onLayout,
}: RouteOptionProps): ReactElement {
  const { t } = useTranslation('routing');
  const { colors } = useTheme();
  const duration = formatDuration(route.durationS);
  const detail = formatRouteDetail(route, useSetting('units'));
  const status = getRouteStatus(route);

  return (
    <Card
      color={isSelected ? 'primaryContainer' : 'surfaceVariant'}
      onLayout={onLayout}
      style={[styles.card, { borderColor: isSelected ? colors.primaryForeground : colors.transparent }]}
    >
      <PressTarget
        label={[t('preview.routeNumber', { number }), duration, detail, status?.label]
          .filter(Boolean)
          .join(', ')}
        role="radio"
        aria-checked={isSelected}
        feedback="row"
        onPress={() => {
          void selectionAsync();
          onSelect();
        }}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <Text variant="sheetTitle" isTabular style={styles.duration}>
              {duration}
            </Text>
            {getRides(route).map((ride, index) => (
              <LineBadge key={index} ride={ride} />
            ))}
          </View>
          {status && <StatusChip {...status} />}
        </View>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          {detail}
        </Text>
      </PressTarget>
      {isSelected && route.legs.length > 0 && <TransitItinerary legs={route.legs} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  summary: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  duration: { marginRight: spacing.xs },
});
