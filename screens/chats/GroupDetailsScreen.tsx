import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatUnavailable } from '@/components/chats/ChatUnavailable';
import { GroupSettings } from '@/components/chats/groups/GroupSettings';
import { LeaveGroupButton } from '@/components/chats/groups/LeaveGroupButton';
import { MemberRow } from '@/components/chats/groups/MemberRow';
import { MemberSheet } from '@/components/chats/groups/MemberSheet';
import { ListCell } from '@/components/ui/ListCell';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import type { UserProfile } from '@/domain/users/userProfile';
import { useChat } from '@/lib/hooks/chats/useChat';
import { useLeaveGroup } from '@/lib/hooks/chats/useGroupMutations';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

/** This screen and the chat below it. */
const GROUP_SCREEN_COUNT = 2;

export function GroupDetailsScreen({ navigation, route }: MainScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation('chats');
  const { bottom } = useSafeAreaInsets();
  const { showError } = useToast();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const [selectedMember, setSelectedMember] = useState<UserProfile | null>(null);
  const leaving = useLeaveGroup(route.params.chatId);
  const currentGroup = useChat(route.params.chatId);
  const lastKnownGroup = useLastPresentValue(currentGroup);
  // The group leaves the user's chats before the request returns and the screen closes.
  const group = leaving.isPending || leaving.isSuccess ? lastKnownGroup : currentGroup;

  function leaveGroup(): void {
    leaving.mutate(undefined, { onSuccess: () => navigation.pop(GROUP_SCREEN_COUNT), onError: showError });
  }

  if (!group) return <ChatUnavailable />;
  return (
    <Screen>
      <ScreenHeader title={t('group.details')} scrollOffset={scrollOffset} />
      <FlashList
        {...scrollProps}
        data={group.memberIds}
        keyExtractor={(memberId) => memberId}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg }}
        ListHeaderComponent={<GroupSettings group={group} />}
        ListFooterComponent={
          <LeaveGroupButton group={group} isBusy={leaving.isPending} onConfirm={leaveGroup} />
        }
        renderItem={({ item: memberId, index }) => (
          <ListCell index={index} itemCount={group.memberIds.length}>
            <MemberRow
              memberId={memberId}
              isOwner={memberId === group.ownerId}
              onSelect={setSelectedMember}
            />
          </ListCell>
        )}
      />
      <MemberSheet group={group} selectedMember={selectedMember} onClose={() => setSelectedMember(null)} />
    </Screen>
  );
}
