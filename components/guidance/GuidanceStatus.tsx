import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useIsGpsWeak } from '@/lib/hooks/guidance/useGuidance';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** Shows a pill for weak GPS and one for being offline. */
export function GuidanceStatus(): ReactElement {
  const { t } = useTranslation('guidance');
  const isGpsWeak = useIsGpsWeak();
  const isOnline = useIsOnline();
  return (
    <>
      {isGpsWeak && <StatusPill icon="crosshairs-question" label={t('status.weakGps')} />}
      {!isOnline && <StatusPill icon="cloud-off-outline" label={t('status.offline')} />}
    </>
  );
}

function StatusPill({ icon, label }: { icon: IconName; label: string }): ReactElement {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <FloatingSurface borderRadius={radius.card} style={styles.pill}>
      <Icon name={icon} size={18} color="warning" />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
