import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useGroupInvites } from '@/lib/hooks/radar/useGroupInvites';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { GroupInviteCard } from './GroupInviteCard';

interface GroupInvitationsProps {
  /** By default, the group's chat opens above the current screen. */
  onJoined?: (chatId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without an invitation. */
export function GroupInvitations({ onJoined, style }: GroupInvitationsProps): ReactElement | null {
  const navigation = useMainNavigation();
  const { data: invites = [] } = useGroupInvites();
  if (invites.length === 0) return null;

  return (
    <View style={[styles.list, style]}>
      {invites.map((invite) => (
        <GroupInviteCard
          key={invite.chatId}
          invite={invite}
          onJoined={onJoined ?? ((chatId) => navigation.navigate('Chat', { chatId }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
