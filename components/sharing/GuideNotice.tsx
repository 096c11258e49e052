import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { radius, spacing } from '@/constants/theme';
import type { GuideRequest } from '@/domain/sharing/guideRequest';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { useCancelGuidedTrip, useGuidedTrip } from '@/lib/hooks/sharing/useGuidedTrip';

/** Says on Navigation which friend sent the destination, with Cancel. Renders nothing on any other trip. */
export function GuideNotice(): ReactElement | null {
  const guidedTrip = useGuidedTrip();
  const hasArrived = useGuidance(({ progress }) => progress?.hasArrived);
  return guidedTrip && !hasArrived ? <GuidePill request={guidedTrip.request} /> : null;
}

function GuidePill({ request }: { request: GuideRequest }): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const friend = useUserProfile(request.fromFriendId);
  const cancelGuidedTrip = useCancelGuidedTrip();

  return (
    <FloatingSurface borderRadius={radius.sheet} style={styles.pill}>
      <Avatar user={friend} size={32} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="label">{t('guide.notice', { name: friend.nickname })}</Text>
        <Text variant="footnote" color="onSurfaceVariant" numberOfLines={1}>
          {request.destination.name}
        </Text>
      </View>
      <Button
        variant="tonal"
        label={t('common:actions.cancel')}
        accessibilityLabel={t('guide.cancel', { name: friend.nickname })}
        onPress={cancelGuidedTrip}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  texts: { flexShrink: 1 },
});
