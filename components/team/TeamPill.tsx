import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { NAVIGATION_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import type { TeamAlert } from '@/domain/team/alerts';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useRegroupCounts, useTeam, useTeamAlert } from '@/lib/hooks/team/useTeam';
import { formatAlertLabel } from '@/lib/i18n/teamAlerts';

const DISC_SIZE = 36;
const PILL_RADIUS = NAVIGATION_TOUCH_TARGET / 2;

/** The latest team alert, or else the progress of a regroup. Both together would cover a small map. */
export function TeamPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const alert = useTeamAlert();
  const stopName = useTeam((state) => state.session?.regroupStop?.name);
  if (alert && alert.kind !== 'regroupSet') return <AlertPill alert={alert} onPress={onPress} />;
  return stopName === undefined ? null : <RegroupPill stopName={stopName} onPress={onPress} />;
}

function RegroupPill({ stopName, onPress }: { stopName: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const title = t('alerts.regroupSet', { place: stopName });
  const count = t('regroup.count', useRegroupCounts());

  return (
    <FloatingSurface borderRadius={PILL_RADIUS} style={styles.surface}>
      <PressTarget label={`${title}, ${count}`} onPress={onPress} style={styles.pill}>
        <Card color="accent" style={styles.disc}>
          <Icon name="flag" size={18} color="onAccent" />
        </Card>
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {count}
          </Text>
        </View>
      </PressTarget>
    </FloatingSurface>
  );
}

function AlertPill({ alert, onPress }: { alert: TeamAlert; onPress: () => void }): ReactElement {
  const profiles = useUserProfiles('userIds' in alert ? alert.userIds : []);
  const label = formatAlertLabel(
    alert,
    profiles.map(({ nickname }) => nickname),
    useSetting('units'),
  );
  const soleProfile = profiles.length === 1 ? profiles[0] : undefined;

  return (
    <FloatingSurface borderRadius={PILL_RADIUS} style={styles.surface}>
      <PressTarget label={label} disabled={alert.kind === 'ended'} onPress={onPress} style={styles.pill}>
        {soleProfile ? (
          <Avatar user={soleProfile} size={DISC_SIZE} />
        ) : (
          <Card color="primaryContainer" style={styles.disc}>
            <Icon name="account-group" size={18} color="primaryForeground" />
          </Card>
        )}
        <Text variant="label" numberOfLines={2} style={styles.texts}>
          {label}
        </Text>
      </PressTarget>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { maxWidth: '100%' },
  pill: {
    minHeight: NAVIGATION_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: (NAVIGATION_TOUCH_TARGET - DISC_SIZE) / 2,
    paddingRight: spacing.lg,
    borderRadius: PILL_RADIUS,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flexShrink: 1 },
});
