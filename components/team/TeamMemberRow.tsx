import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip, type StatusTone } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { DisplayedStatus } from '@/domain/positions/livePosition';
import type { TeamMember } from '@/domain/team/roster';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { formatMemberDetail } from '@/lib/i18n/teamMembers';

const STATUS_CHIPS: Record<DisplayedStatus, { tone: StatusTone; icon: IconName }> = {
  moving: { tone: 'primary', icon: 'navigation-variant' },
  stopped: { tone: 'warning', icon: 'pause' },
  arrived: { tone: 'success', icon: 'flag-checkered' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
};

export function TeamMemberRow({ member, nowMs }: { member: TeamMember; nowMs: number }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const profile = useUserProfile(member.userId);
  const name = member.isSelf ? t('common:you') : profile.nickname;
  const title = member.isLeader ? t('list.leader', { name }) : name;
  const status = t(`status.${member.status}`);
  const detail = formatMemberDetail(member, useSetting('units'), nowMs);

  return (
    <View accessible role="listitem" aria-label={`${title}, ${status}, ${detail}`} style={styles.row}>
      <View style={member.status === 'offline' && styles.dimmed}>
        <Avatar user={profile} size={40} ringColor={member.isLeader ? 'accent' : undefined} />
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.texts}>
            {title}
          </Text>
          <StatusChip label={status} {...STATUS_CHIPS[member.status]} />
        </View>
        <Text variant="secondary" color="onSurfaceVariant" isTabular>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  dimmed: { opacity: 0.5 },
});
