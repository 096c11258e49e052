import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GuideMeButton } from '@/components/sharing/GuideMeButton';
import { JoinTeamBanners } from '@/components/team/JoinTeamBanners';
import { Button } from '@/components/ui/Button';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { spacing } from '@/constants/theme';
import type { Chat } from '@/domain/chats/chat';
import { useMainNavigation } from '@/navigation/useMainNavigation';

interface ChatActionRowProps {
  chat: Chat;
  shareLabel: string;
  onShareLocation: () => void;
  /** The other user of a direct chat. */
  friendId?: string;
}

/** The buttons under a chat's header, and the Join banner of its team trip. */
export function ChatActionRow({
  chat,
  shareLabel,
  onShareLocation,
  friendId,
}: ChatActionRowProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  return (
    <View>
      <CompactTextScope>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.buttons}
        >
          <Button
            variant="surface"
            size="small"
            icon="access-point"
            label={shareLabel}
            accessibilityLabel={t('chat.shareLocation')}
            onPress={onShareLocation}
            style={styles.button}
          />
          <Button
            variant="surface"
            size="small"
            icon="account-group"
            label={t('chat.teamTrip')}
            isDisabled={chat.teamSessionId !== null}
            onPress={() => navigation.navigate('PlaceSearch', { teamChatId: chat.id })}
            style={styles.button}
          />
          {friendId && <GuideMeButton chatId={chat.id} friendId={friendId} style={styles.button} />}
        </ScrollView>
      </CompactTextScope>
      <View style={styles.banner}>
        <JoinTeamBanners chatId={chat.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
