import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NameField } from '@/components/tracks/NameField';
import { RecordingSummary } from '@/components/tracks/RecordingSummary';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { isShortRecording } from '@/domain/recording/recording';
import { MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import { trackContentSchema } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useDiscardRecording, useSaveRecording, useUnsavedRecording } from '@/lib/hooks/tracks/useRecording';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { formatDistance, formatMinutesAndSeconds } from '@/lib/i18n/measurements';
import { getDefaultTrackTitle } from '@/lib/i18n/trackTexts';
import type { MainScreenProps } from '@/navigation/types';

const formSchema = trackContentSchema.pick({ title: true });

export function TrackSaveScreen({ navigation }: MainScreenProps<'TrackSave'>): ReactElement {
  const { t } = useTranslation('tracks');
  const units = useSetting('units');
  const requestConfirmation = useConfirmation();
  const recording = useUnsavedRecording();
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
        message: t('save.shortMessage', {
          distance: formatDistance(recording.distanceM, units),
          duration: formatMinutesAndSeconds(recording.durationS ?? 0),
        }),
        confirmLabel: t('save.shortConfirm'),
      }));
    if (isConfirmed) {
      save.mutate(title, { onSuccess: () => navigation.replace('TrackEditor', { trackId: recording.id }) });
    }
  }

  async function discardRecording(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('save.discardTitle'),
      message: t('save.discardMessage'),
      confirmLabel: t('save.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(undefined, { onSuccess: () => navigation.pop() });
  }

  // This screen reopens while the recording is unsaved, so Android's back button means Discard.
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
        <View style={styles.buttons}>
          <Button
            variant="danger"
            label={t('discard')}
            isDisabled={save.isPending}
            onPress={() => void discardRecording()}
            style={styles.discardButton}
          />
          <Button
            label={t('save.action')}
            isBusy={save.isPending}
            onPress={() => void handleSubmit(({ title }) => saveRecording(title))()}
            style={styles.saveButton}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 0, paddingHorizontal: 0, paddingBottom: spacing.lg },
  form: { paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 3 },
});
