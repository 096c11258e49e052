import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { groupFormSchema } from '@/domain/chats/chat';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/chats/limits';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useCreateRadarGroup } from '@/lib/hooks/radar/useCreateRadarGroup';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const nameFormSchema = groupFormSchema.pick({ name: true });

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
  const creation = useCreateRadarGroup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: String(t('group.defaultName', { nickname })) },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const count = inviteeIds.length;

  function handleCreated(chatId: string): void {
    showToast(t('group.sent', { count }));
    onCreated(chatId);
  }

  function submitGroup(): void {
    void handleSubmit(({ name }) => creation.mutate({ name, inviteeIds }, { onSuccess: handleCreated }))();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('group.title')}
      subtitle={count === 0 ? t('group.nobodySelected') : t('group.subtitle', { count })}
      onClose={onClose}
    >
      <TextField
        label={t('group.name')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.invalid ? t('group.nameInvalid', { max: MAX_GROUP_NAME_LENGTH }) : null}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <FieldMessage error={creation.error && getErrorMessage(creation.error)} />
      <Button
        label={t('group.submit', { count })}
        isBusy={creation.isPending}
        isDisabled={count === 0}
        onPress={submitGroup}
      />
    </Sheet>
  );
}
