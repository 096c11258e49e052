import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getElementAt } from '@/domain/array';
import { getDisplayedLanes, getFollowingManeuverIndex } from '@/domain/guidance/maneuvers';
import type { RouteIndex } from '@/domain/guidance/routeIndex';

import { LaneArrows } from './LaneArrows';
import { ManeuverIcon } from './ManeuverIcon';

interface BannerFooterProps {
  routeIndex: RouteIndex;
  maneuverIndex: number;
  distanceM: number;
  transitDetail: string | null;
}

/** The vehicle to take, or else the following turn and the lanes. Renders nothing without any of them. */
export function BannerFooter({
  routeIndex,
  maneuverIndex,
  distanceM,
  transitDetail,
}: BannerFooterProps): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const { steps } = routeIndex.route;
  const step = getElementAt(steps, maneuverIndex);
  const lanes = getDisplayedLanes(step, distanceM);
  const followingIndex = transitDetail === null ? getFollowingManeuverIndex(routeIndex, maneuverIndex) : null;
  if (transitDetail === null && followingIndex === null && lanes.length === 0) return null;

  return (
    <View style={styles.footer}>
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.mediaScrim }]} />
      {transitDetail !== null && (
        <Text variant="rowTitle" color="onPrimary" style={styles.transitDetail}>
          {transitDetail}
        </Text>
      )}
      {followingIndex !== null && (
        <View
          accessible
          aria-label={t('banner.thenLabel', {
            instruction: getElementAt(steps, followingIndex).maneuver.instruction,
          })}
          style={styles.following}
        >
          <Text variant="rowTitle" color="onPrimary">
            {t('banner.then')}
          </Text>
          <ManeuverIcon routeIndex={routeIndex} stepIndex={followingIndex} size={26} color="onPrimary" />
        </View>
      )}
      {lanes.length > 0 && <LaneArrows lanes={lanes} drivingSide={step.drivingSide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
    overflow: 'hidden',
  },
  scrim: { opacity: 0.4 },
  transitDetail: { flex: 1 },
  following: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
