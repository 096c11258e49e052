import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import type { TeamSession } from '@/domain/team/teamSession';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useChatTitle } from '@/lib/hooks/chats/useChatTitle';
import { useJoinTeam } from '@/lib/hooks/team/useEnterTeam';
import { useJoinableTeams } from '@/lib/hooks/team/useJoinableTeams';
import { useLeaveTeam } from '@/lib/hooks/team/useLeaveTeam';

/** More would cover the map. The next appears when one is hidden, and each also shows in its chat. */
const MAX_BANNER_COUNT = 2;

/** A banner for each trip that the user can join or rejoin: that of `chatId`, or those of every chat. */
export function JoinTeamBanners({ chatId }: { chatId?: string }): ReactElement | null {
  const { sessions, dismissInvitation } = useJoinableTeams(chatId);
  if (sessions.length === 0) return null;
  return (
    <View style={styles.list}>
      <CompactTextScope>
        {sessions.slice(0, MAX_BANNER_COUNT).map((session) => (
          <JoinTeamBanner
            key={session.id}
            session={session}
            onDismiss={chatId === undefined ? () => dismissInvitation(session.id) : undefined}
          />
        ))}
      </CompactTextScope>
    </View>
  );
}

function JoinTeamBanner({
  session,
  onDismiss,
}: {
  session: TeamSession;
  onDismiss?: () => void;
}): ReactElement {
  const { t } = useTranslation('team');
  const userId = useUserId();
  const leader = useUserProfile(session.leaderId);
  const chatTitle = useChatTitle(session.chatId);
  const join = useJoinTeam();
  const leaveTeam = useLeaveTeam();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const place = session.routeDestination.name;
  const isMember = session.memberIds.includes(userId);
  // The session lists the user before their own call to join has returned.
  const action = isMember && !join.isPending ? 'rejoin' : 'join';
  const title = leader.id === userId ? t('banner.ownTitle') : t('banner.title', { name: leader.nickname });
  const actions: SheetAction[] = [
    {
      icon: 'account-group',
      title: t(`banner.${action}`),
      subtitle: t('banner.joinHint'),
      onPress: () => join.mutate(session),
    },
  ];
  if (isMember) {
    const exitTitle = t(leader.id === userId ? 'endForAll' : 'leave');
    actions.push({
      icon: 'exit-to-app',
      title: exitTitle,
      isDestructive: true,
      onPress: () => leaveTeam(session),
    });
  } else if (onDismiss) {
    actions.push({
      icon: 'eye-off-outline',
      title: t('banner.dismiss'),
      subtitle: t('banner.dismissHint'),
      onPress: onDismiss,
    });
  }

  return (
    <Card color="primary" style={styles.banner}>
      <PressTarget
        label={`${title}, ${t('banner.destination', { place })}`}
        feedback="card"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <BrandMark size={40} />
        <View style={styles.texts}>
          <Text variant="rowTitle" color="onPrimary">
            {title}
          </Text>
          <Text variant="secondary" color="onPrimaryVariant" numberOfLines={1}>
            {t('banner.destination', { place })}
          </Text>
        </View>
      </PressTarget>
      <Button
        variant="accent"
        size="medium"
        label={t(`banner.${action}`)}
        accessibilityLabel={t(`banner.${action}Label`, { place })}
        isBusy={join.isPending}
        onPress={() => join.mutate(session)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('banner.sheetTitle', { place })}
        subtitle={`${chatTitle} · ${t('list.travelling', { count: session.memberIds.length })}`}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  banner: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});
