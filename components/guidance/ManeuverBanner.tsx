import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getNextManeuverIndex } from '@/domain/guidance/maneuvers';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import type { TripProgress } from '@/domain/guidance/tripProgress';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { getNextManeuverText } from '@/lib/i18n/maneuverText';

import { BannerFooter } from './BannerFooter';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 60;

export function ManeuverBanner(): ReactElement | null {
  const { colors } = useTheme();
  const { routeIndex, progress, isRerouting } = useGuidance((state) => state);
  if (!routeIndex || !progress || progress.hasArrived) return null;

  return (
    <View style={[styles.banner, { backgroundColor: colors.primary }]}>
      <CompactTextScope>
        {progress.isOffRoute ? (
          <OffRouteContent isRerouting={isRerouting} />
        ) : (
          <ManeuverContent routeIndex={routeIndex} progress={progress} />
        )}
      </CompactTextScope>
    </View>
  );
}

function ManeuverContent({
  routeIndex,
  progress,
}: {
  routeIndex: RouteIndex;
  progress: TripProgress;
}): ReactElement {
  const maneuverIndex = getNextManeuverIndex(routeIndex, progress);
  const { value, unit, title, transitDetail, accessibilityLabel } = getNextManeuverText(
    routeIndex,
    progress,
    useSetting('units'),
  );

  return (
    <>
      <View accessible role="heading" aria-label={accessibilityLabel} style={styles.main}>
        <ManeuverIcon routeIndex={routeIndex} stepIndex={maneuverIndex} size={ICON_SIZE} color="onPrimary" />
        <View style={styles.texts}>
          <Text variant="display" color="onPrimary" isTabular>
            {value}
            <Text variant="sheetTitle" color="onPrimaryVariant">{` ${unit}`}</Text>
          </Text>
          <Text variant="sheetTitle" color="onPrimary" numberOfLines={2}>
            {title}
          </Text>
        </View>
      </View>
      <BannerFooter
        routeIndex={routeIndex}
        maneuverIndex={maneuverIndex}
        distanceM={progress.maneuverDistanceM}
        transitDetail={transitDetail}
      />
    </>
  );
}

function OffRouteContent({ isRerouting }: { isRerouting: boolean }): ReactElement {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  return (
    <View style={styles.main}>
      <View style={styles.statusIcon}>
        {isRerouting ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <Icon name="map-marker-question-outline" size={48} color="onPrimary" />
        )}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="figure" color="onPrimary">
          {t(isRerouting ? 'banner.rerouting' : 'banner.offRoute')}
        </Text>
        <Text variant="rowTitle" color="onPrimaryVariant">
          {t(isRerouting ? 'banner.reroutingHint' : 'banner.offRouteHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.banner, boxShadow: FLOATING_SHADOW },
  main: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  statusIcon: { width: ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
});
