import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { isShortRecording, type Recording } from '@/domain/recording/recording';
import { MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import { trackContentSchema } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useDiscardRecording, useSaveRecording } from '@/lib/hooks/tracks/useRecording';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { formatDistance } from '@/lib/i18n/measurements';
import { getDefaultTrackTitle } from '@/lib/i18n/trackTexts';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { NameField } from './NameField';
import { RecordingSummary } from './RecordingSummary';

const formSchema = trackContentSchema.pick({ title: true });

interface RecordingFormProps {
  recording: Recording;
  onSaved: () => void;
  onDiscarded: () => void;
}

/** Saves `recording` under a title, or discards it. */
export function RecordingForm({ recording, onSaved, onDiscarded }: RecordingFormProps): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useMainNavigation();
  const units = useSetting('units');
  const requestConfirmation = useConfirmation();
  const save = useSaveRecording(recording);
  const discard = useDiscardRecording(recording);
  const error = save.error ?? discard.error;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: getDefaultTrackTitle(recording.mode, recording.startedAt) },
  });

  async function saveRecording(title: string): Promise<void> {
    const isConfirmed =
      !isShortRecording(recording) ||
      (await requestConfirmation({
        title: t('save.shortTitle'),
        message: t('save.shortMessage', { distance: formatDistance(recording.distanceM, units) }),
        confirmLabel: t('save.shortConfirm'),
      }));
    if (isConfirmed) save.mutate(title, { onSuccess: onSaved });
  }

  async function discardRecording(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('save.discardTitle'),
      message: t('save.discardMessage'),
      confirmLabel: t('save.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(undefined, { onSuccess: onDiscarded });
  }

  // Track save reopens while the recording is unsaved, so Android's back button means Discard.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? void discardRecording() : navigation.dispatch(action),
  );

  return (
    <Screen>
      <ScrollContent bounces={false} contentContainerStyle={styles.content}>
        <RecordingSummary recording={recording} />
        <View style={styles.form}>
          <NameField
            control={control}
            name="title"
            label={t('fields.title')}
            maxLength={MAX_TRACK_TITLE_LENGTH}
          />
        </View>
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={error && getErrorMessage(error)} />
        <ButtonRow>
          <Button
            variant="danger"
            label={t('discard')}
            isDisabled={save.isPending}
            onPress={() => void discardRecording()}
          />
          <Button
            label={t('save.action')}
            isBusy={save.isPending}
            onPress={() => void handleSubmit(({ title }) => saveRecording(title))()}
          />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 0, paddingHorizontal: 0, paddingBottom: spacing.lg },
  form: { paddingHorizontal: spacing.lg },
});
