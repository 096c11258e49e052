import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FriendChecklist } from '@/components/chats/groups/FriendChecklist';
import { GroupFields } from '@/components/chats/groups/GroupFields';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppServices, useUserId } from '@/contexts/RuntimeContext';
import { groupFormSchema } from '@/domain/chats/chat';
import { useCreateGroup } from '@/lib/hooks/chats/useGroupMutations';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

export function NewGroupScreen({ navigation }: MainScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('chats');
  const userId = useUserId();
  const [chatId] = useState(useAppServices().createId);
  const [friendIds, setFriendIds] = useState<string[]>([]);
  const createMutation = useCreateGroup(chatId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: '', mode: null },
  });
  const count = friendIds.length;

  useConfirmDiscard((formState.isDirty || count > 0) && !createMutation.isSuccess, {
    title: t('group.discardTitle'),
    message: t('group.discardMessage'),
    confirmLabel: t('group.discardConfirm'),
  });

  // An effect, so that the screen closes only after `useConfirmDiscard` has been disabled.
  useEffect(() => {
    if (createMutation.isSuccess) navigation.replace('Chat', { chatId });
  }, [chatId, createMutation.isSuccess, navigation]);

  function submitGroup(): void {
    void handleSubmit((form) => createMutation.mutate({ ...form, friendIds }))();
  }

  return (
    <Screen>
      <ScreenHeader title={t('group.newTitle')} subtitle={t('group.selectedCount', { count })} />
      <FriendChecklist memberIds={[userId]} selectedIds={friendIds} onChange={setFriendIds}>
        <GroupFields control={control} />
      </FriendChecklist>
      <ActionBar>
        <FieldMessage error={createMutation.error && getErrorMessage(createMutation.error)} />
        <Button
          label={t('group.create')}
          isDisabled={count === 0}
          isBusy={createMutation.isPending}
          onPress={submitGroup}
        />
      </ActionBar>
    </Screen>
  );
}
