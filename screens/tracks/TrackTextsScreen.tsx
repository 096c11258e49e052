import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { NameField } from '@/components/tracks/NameField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { MAX_PLACE_NAME_LENGTH } from '@/domain/geo/coordinate';
import { countCharacters, createTextSchema } from '@/domain/text';
import { MAX_INTRODUCTION_LENGTH, MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import { introductionSchema } from '@/domain/tracks/track';
import { useSaveTrackTexts } from '@/lib/hooks/tracks/useSaveTrackTexts';
import { useTrack } from '@/lib/hooks/tracks/useTrack';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

const FORMS = {
  track: {
    title: 'editor.trackDetails',
    name: 'fields.title',
    text: 'fields.intro',
    maxNameLength: MAX_TRACK_TITLE_LENGTH,
  },
  place: {
    title: 'editor.placeDetails',
    name: 'fields.name',
    text: 'fields.note',
    maxNameLength: MAX_PLACE_NAME_LENGTH,
  },
} as const;

export function TrackTextsScreen({ navigation, route }: MainScreenProps<'TrackTexts'>): ReactElement {
  const { trackId, placeId } = route.params;
  const { t } = useTranslation(['tracks', 'common']);
  const { scrollOffset, scrollProps } = useScreenScroll();
  const track = useTrack(trackId);
  const place = track?.places.find(({ id }) => id === placeId);
  const form = placeId === undefined ? FORMS.track : FORMS.place;
  const save = useSaveTrackTexts(trackId, placeId);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({ name: createTextSchema(1, form.maxNameLength), text: introductionSchema }),
    ),
    defaultValues: { name: place?.name ?? track?.title ?? '', text: place?.text ?? track?.intro ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const lengths = { length: countCharacters(field.value), max: MAX_INTRODUCTION_LENGTH };

  useConfirmDiscard(formState.isDirty && !save.isSuccess, {
    title: t('editor.discardTitle'),
    message: t('editor.discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
  });
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [navigation, save.isSuccess]);

  return (
    <Screen>
      <ScreenHeader title={t(form.title)} scrollOffset={scrollOffset} />
      <ScrollContent {...scrollProps}>
        <NameField control={control} name="name" label={t(form.name)} maxLength={form.maxNameLength} />
        <TextField
          multiline
          label={t(form.text)}
          value={field.value}
          onChangeText={field.onChange}
          hint={t('fields.length', lengths)}
          error={fieldState.invalid ? t('fields.tooLong', lengths) : null}
          style={styles.textInput}
        />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={save.error && getErrorMessage(save.error)} />
        <Button
          label={t('common:actions.save')}
          isBusy={save.isPending}
          onPress={() => void handleSubmit((values) => save.mutate(values))()}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the input, so that the length and the error below it stay visible.
  textInput: { maxHeight: 240 },
});
