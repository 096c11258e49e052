import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ModeSwitch } from '@/components/routing/ModeSwitch';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import { trackContentSchema } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { NameField } from './NameField';

const formSchema = trackContentSchema.pick({ title: true, mode: true });

interface NameTrackSheetProps {
  isOpen: boolean;
  isSaving: boolean;
  error: Error | null;
  onSubmit: (values: z.infer<typeof formSchema>) => void;
  onClose: () => void;
}

/** The last step of a manual track. The form's values persist while the sheet is closed. */
export function NameTrackSheet({
  isOpen,
  isSaving,
  error,
  onSubmit,
  onClose,
}: NameTrackSheetProps): ReactElement {
  const { t } = useTranslation('tracks');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: '', mode: useSetting('defaultMode') },
  });
  const { field: modeField } = useController({ control, name: 'mode' });

  function submitForm(): void {
    void handleSubmit(onSubmit)();
  }

  return (
    <Sheet isOpen={isOpen} title={t('create.nameTitle')} onClose={onClose}>
      <NameField
        autoFocus
        control={control}
        name="title"
        label={t('fields.title')}
        maxLength={MAX_TRACK_TITLE_LENGTH}
        onSubmitEditing={submitForm}
      />
      <ModeSwitch isFloating={false} mode={modeField.value} onChange={modeField.onChange} />
      <FieldMessage error={error && getErrorMessage(error)} />
      <Button label={t('create.save')} isBusy={isSaving} onPress={submitForm} />
    </Sheet>
  );
}
