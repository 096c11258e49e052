import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatUnavailable } from '@/components/chats/ChatUnavailable';
import { GroupSettings } from '@/components/chats/groups/GroupSettings';
import { LeaveGroupButton } from '@/components/chats/groups/LeaveGroupButton';
import { MemberMenu } from '@/components/chats/groups/MemberMenu';
import { MemberRow } from '@/components/chats/groups/MemberRow';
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
  const menuMember = useLastPresentValue(selectedMember);
  const leaveMutation = useLeaveGroup(route.params.chatId);
  const currentGroup = useChat(route.params.chatId);
  const lastKnownGroup = useLastPresentValue(currentGroup);
  // The listener removes the group from the chat list before the request returns and the screen closes.
  const group = leaveMutation.isPending || leaveMutation.isSuccess ? lastKnownGroup : currentGroup;

  function leaveGroup(): void {
    leaveMutation.mutate(undefined, {
      onSuccess: () => navigation.pop(GROUP_SCREEN_COUNT),
      onError: showError,
    });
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
          <LeaveGroupButton group={group} isBusy={leaveMutation.isPending} onConfirm={leaveGroup} />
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
      {menuMember && (
        <MemberMenu
          group={group}
          member={menuMember}
          isOpen={selectedMember !== null}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
