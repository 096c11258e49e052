import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupAvatar } from '@/components/chats/GroupAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Chat } from '@/domain/chats/chat';
import { useChatMute } from '@/lib/hooks/chats/useChatMute';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { EditGroupSheet } from './EditGroupSheet';

/** The part of the group details above the members. */
export function GroupSettings({ group }: { group: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const { isMuted, setMuted } = useChatMute(group.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.settings}>
      <View style={styles.identity}>
        <GroupAvatar group={group} size={88} />
        <Text role="heading" variant="detailTitle" isCentered>
          {group.name}
        </Text>
      </View>
      <ListSection>
        <ListRow
          hasChevron
          icon="pencil-outline"
          title={t('group.edit')}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          hasChevron
          icon="account-plus-outline"
          title={t('group.addFriends')}
          onPress={() => navigation.navigate('AddGroupMembers', { chatId: group.id })}
        />
        <SwitchRow icon="bell-off-outline" title={t('chat.mute')} isOn={isMuted} onChange={setMuted} />
      </ListSection>
      <SectionCaption>{t('chat.memberCount', { count: group.memberIds.length })}</SectionCaption>
      <EditGroupSheet group={group} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.lg, paddingTop: spacing.sm },
  identity: { alignItems: 'center', gap: spacing.md },
});
