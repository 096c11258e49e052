import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GroupFields } from '@/components/chats/groups/GroupFields';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Sheet } from '@/components/ui/Sheet';
import { useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { groupFormSchema } from '@/domain/chats/chat';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useCreateRadarGroup } from '@/lib/hooks/radar/useCreateRadarGroup';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

interface RadarGroupSheetProps {
  isOpen: boolean;
  inviteeIds: string[];
  onCreated: (chatId: string) => void;
  onClose: () => void;
}

export function RadarGroupSheet({
  isOpen,
  inviteeIds,
  onCreated,
  onClose,
}: RadarGroupSheetProps): ReactElement {
  const { t } = useTranslation('radar');
  const { showToast } = useToast();
  const { nickname } = useUserProfile(useUserId());
  const createMutation = useCreateRadarGroup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: String(t('group.defaultName', { nickname })), mode: null },
  });
  const inviteeCount = inviteeIds.length;

  function handleCreated(chatId: string): void {
    showToast(t('group.sent', { count: inviteeCount }));
    onCreated(chatId);
  }

  function submitGroup(): void {
    void handleSubmit((form) =>
      createMutation.mutate({ ...form, inviteeIds }, { onSuccess: handleCreated }),
    )();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('group.title')}
      subtitle={t('group.subtitle', { count: inviteeCount })}
      onClose={onClose}
    >
      <GroupFields control={control} />
      <FieldMessage error={createMutation.error && getErrorMessage(createMutation.error)} />
      <Button
        label={t('group.submit', { count: inviteeCount })}
        isBusy={createMutation.isPending}
        isDisabled={inviteeCount === 0}
        onPress={submitGroup}
      />
    </Sheet>
  );
}
