import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusBar } from '@/components/ui/StatusBar';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getNextManeuverIndex } from '@/domain/guidance/maneuvers';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { useOpenGuidance } from '@/lib/hooks/guidance/useOpenGuidance';
import { getNextManeuverText } from '@/lib/i18n/maneuverText';

import { ManeuverIcon } from './ManeuverIcon';

/** During a trip, renders a bar above a screen that returns to navigation. The bar consumes the top inset. */
export function ReturnBarLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTrip = useGuidance((state) => state.trip !== null);
  const screenInsets = useMemo(() => (hasTrip ? { ...insets, top: spacing.xs } : insets), [hasTrip, insets]);

  return (
    <>
      <CompactTextScope>{hasTrip && <ReturnBar topInset={insets.top} />}</CompactTextScope>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

function ReturnBar({ topInset }: { topInset: number }): ReactElement {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const openGuidance = useOpenGuidance();

  return (
    <View style={{ paddingTop: topInset, backgroundColor: colors.primary }}>
      {isFocused && <StatusBar style="light" />}
      <PressTarget label={t('returnBar.label')} feedback="row" onPress={openGuidance} style={styles.bar}>
        <View style={styles.summary}>{isFocused && <TripSummary />}</View>
        <Text variant="label" color="onPrimaryVariant">
          {t('returnBar.action')}
        </Text>
        <Icon name="chevron-right" color="onPrimaryVariant" />
      </PressTarget>
    </View>
  );
}

function TripSummary(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { routeIndex, progress } = useGuidance((state) => state);
  const units = useSetting('units');
  if (!routeIndex || !progress) return null;

  const { hasArrived, isOffRoute } = progress;
  const isFollowingRoute = !hasArrived && !isOffRoute;
  const { value, unit, title } = getNextManeuverText(routeIndex, progress, units);
  return (
    <>
      {isFollowingRoute && (
        <ManeuverIcon
          routeIndex={routeIndex}
          stepIndex={getNextManeuverIndex(routeIndex, progress)}
          size={28}
          color="onPrimary"
        />
      )}
      <Text variant="rowTitle" color="onPrimary" numberOfLines={1} isTabular style={styles.text}>
        {isFollowingRoute
          ? `${value} ${unit} · ${title}`
          : t(hasArrived ? 'arrival.title' : 'banner.offRoute')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  text: { flex: 1 },
});
