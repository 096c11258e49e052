import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Sheet } from '@/components/ui/Sheet';
import { type Chat, groupFormSchema } from '@/domain/chats/chat';
import { useUpdateGroup } from '@/lib/hooks/chats/useGroupMutations';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { GroupFields } from './GroupFields';

interface EditGroupSheetProps {
  group: Chat;
  isOpen: boolean;
  onClose: () => void;
}

export function EditGroupSheet({ group, isOpen, onClose }: EditGroupSheetProps): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <Sheet isOpen={isOpen} title={t('group.editTitle')} onClose={onClose}>
      <EditGroupForm group={group} onSaved={onClose} />
    </Sheet>
  );
}

function EditGroupForm({ group, onSaved }: { group: Chat; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateGroup(group.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: group.name ?? '', mode: group.mode },
  });

  function submitChanges(): void {
    void handleSubmit((form) => updateMutation.mutate(form, { onSuccess: onSaved }))();
  }

  return (
    <>
      <GroupFields control={control} />
      <FieldMessage error={updateMutation.error && getErrorMessage(updateMutation.error)} />
      <Button label={t('actions.save')} isBusy={updateMutation.isPending} onPress={submitChanges} />
    </>
  );
}
