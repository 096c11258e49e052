import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useViewers } from '@/lib/hooks/sharing/useViewers';
import { useIsInTeam } from '@/lib/hooks/team/useIsInTeam';
import { useMainNavigation } from '@/navigation/useMainNavigation';

/** Says who can see the user, and opens the list of them. */
export function ViewerSummary(): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useMainNavigation();
  const { viewers, isLoaded } = useViewers();
  const isInTeam = useIsInTeam();
  const isVisible = isInTeam || viewers.length > 0;

  function getSummary(): string {
    if (viewers.some(({ status }) => status === 'stopping')) return t('viewers.stopping');
    if (!isLoaded && !isVisible) return t('viewers.title');
    return t(isInTeam ? 'viewers.countWithTeam' : 'viewers.count', { count: viewers.length });
  }

  return (
    <PressTarget
      label={getSummary()}
      feedback="row"
      onPress={() => navigation.navigate('Viewers')}
      style={styles.row}
    >
      <Icon
        name={isVisible ? 'access-point' : 'eye-off-outline'}
        size={20}
        color={isVisible ? 'success' : 'onSurfaceVariant'}
      />
      <Text variant="secondary" style={styles.summary}>
        {getSummary()}
      </Text>
      <Text variant="label" color="primaryForeground">
        {isVisible ? t('viewers.manage') : t('viewers.share')}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  summary: { flex: 1 },
});
