import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { NAVIGATION_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import type { TeamSession } from '@/domain/team/teamSession';
import { SECOND_MS } from '@/domain/time';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useChatTitle } from '@/lib/hooks/chats/useChatTitle';
import { useLeaveTeam } from '@/lib/hooks/team/useLeaveTeam';
import { useTeam, useTeamRoster } from '@/lib/hooks/team/useTeam';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTeamSummary } from '@/lib/i18n/teamMembers';

import { RegroupButton } from './RegroupButton';
import { DestinationRow, RegroupStopRow } from './StopRows';
import { TeamMemberRow } from './TeamMemberRow';

const MAX_HEIGHT_RATIO = 0.52;
/** Left for the banner and a usable part of the map, which limits the panel on a small phone. */
const MIN_REMAINING_HEIGHT = 360;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

interface TeamPanelProps {
  session: TeamSession;
  onClose: () => void;
}

/** The member list with the team's actions. Unlike a sheet it leaves the map, which shows the team, usable. */
export function TeamPanel({ session, onClose }: TeamPanelProps): ReactElement {
  const { t } = useTranslation('team');
  const isLeader = session.leaderId === useUserId();
  const title = useChatTitle(session.chatId);
  const units = useSetting('units');
  const summary = useTeam(({ roster }) => formatTeamSummary(roster, units));
  const isOnline = useIsOnline();
  const windowHeight = useWindowDimensions().height;
  const maxHeight = Math.min(windowHeight * MAX_HEIGHT_RATIO, windowHeight - MIN_REMAINING_HEIGHT);
  const leaveTeam = useLeaveTeam();
  useAndroidBackHandler(onClose, useIsFocused());

  return (
    <CompactTextScope>
      <View style={{ maxHeight }}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="sheetTitle" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" isTabular>
              {summary}
            </Text>
          </View>
          <IconButton
            icon="chevron-down"
            variant="tonal"
            size={NAVIGATION_TOUCH_TARGET}
            label={t('list.close')}
            onPress={onClose}
          />
        </View>
        <MemberList
          header={
            <>
              {!isOnline && (
                <Notice
                  icon="cloud-off-outline"
                  color="surfaceVariant"
                  message={t('list.offline')}
                  style={styles.notice}
                />
              )}
              <DestinationRow name={session.routeDestination.name} isEditable={isLeader} />
              {session.regroupStop && <RegroupStopRow name={session.regroupStop.name} />}
              <RowDivider />
            </>
          }
        />
        <RowDivider />
        <ButtonRow style={styles.actions}>
          {isLeader && <RegroupButton hasStop={session.regroupStop !== null} />}
          <Button
            variant="danger"
            label={t(isLeader ? 'endForAll' : 'leave')}
            onPress={() => leaveTeam(session)}
          />
        </ButtonRow>
      </View>
    </CompactTextScope>
  );
}

function RowDivider(): ReactElement {
  return <Divider inset={0} />;
}

function MemberList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('team');
  const roster = useTeamRoster();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);

  // FlashList needs a fixed height, and the panel is only as tall as its rows.
  return (
    <FlatList
      role="list"
      data={roster}
      keyExtractor={(member) => member.userId}
      renderItem={({ item }) => <TeamMemberRow member={item} nowMs={nowMs} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={header}
      ListFooterComponent={
        roster.length > 1 ? null : (
          <Notice
            icon="account-clock-outline"
            iconColor="primaryForeground"
            color="surfaceVariant"
            message={t('list.alone')}
            style={styles.notice}
          />
        )
      }
      persistentScrollbar
      windowSize={3}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  titles: { flex: 1 },
  list: { flexGrow: 0 },
  notice: { marginVertical: spacing.xs },
  actions: { marginTop: spacing.sm },
});
