import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatUnavailable } from '@/components/chats/ChatUnavailable';
import { FriendChecklist } from '@/components/chats/groups/FriendChecklist';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChat } from '@/lib/hooks/chats/useChat';
import { useAddGroupMembers } from '@/lib/hooks/chats/useGroupMutations';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

export function AddGroupMembersScreen({
  navigation,
  route,
}: MainScreenProps<'AddGroupMembers'>): ReactElement {
  const { t } = useTranslation('chats');
  const group = useChat(route.params.chatId);
  const addMutation = useAddGroupMembers(route.params.chatId);
  const [friendIds, setFriendIds] = useState<string[]>([]);

  if (!group) return <ChatUnavailable />;
  return (
    <Screen>
      <ScreenHeader title={t('group.addFriends')} subtitle={group.name ?? undefined} />
      <FriendChecklist memberIds={group.memberIds} selectedIds={friendIds} onChange={setFriendIds} />
      <ActionBar>
        <FieldMessage error={addMutation.error && getErrorMessage(addMutation.error)} />
        <Button
          label={t('group.addCount', { count: friendIds.length })}
          isDisabled={friendIds.length === 0}
          isBusy={addMutation.isPending}
          onPress={() => addMutation.mutate(friendIds, { onSuccess: () => navigation.goBack() })}
        />
      </ActionBar>
    </Screen>
  );
}
