import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AttachmentEditor } from '@/components/media/AttachmentEditor';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import type { PostCategory } from '@/domain/community/feedTab';
import { type Post, type PostFields, postFormSchema } from '@/domain/community/post';
import { usePostDraft } from '@/lib/hooks/community/usePostDraft';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

import { ComposerSection } from './ComposerSection';
import { PostCategoryField } from './PostCategoryField';
import { PostTextField } from './PostTextField';
import { PostTrackField } from './PostTrackField';

interface PostFormProps {
  /** Null for a new post. */
  post: Post | null;
  initialCategory: PostCategory;
}

/** The composer. It stores every change as a draft, so leaving it loses nothing. */
export function PostForm({ post, initialCategory }: PostFormProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation<MainScreenProps<'PostComposer'>['navigation']>();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { draft, hasChanges, saveFields, addAttachments, removeAttachment, discardDraft, publication } =
    usePostDraft(post, initialCategory);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: draft.fields,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && saveFields({ ...values }),
      }),
    [subscribe, saveFields],
  );

  function closeComposer(category: PostCategory): void {
    if (post === null && navigation.isFocused()) {
      navigation.navigate('Tabs', { screen: 'Community', params: { tab: category } }, { pop: true });
    } else {
      // With `target`, only this screen closes, not one that has opened above it during the upload.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
    }
  }

  async function publishPost(fields: PostFields): Promise<void> {
    Keyboard.dismiss();
    try {
      await publication.mutateAsync(fields);
      showToast(post ? t('composer.saved') : t('composer.published'));
      closeComposer(fields.category);
    } catch (error) {
      // While the composer is focused, the error appears above its button.
      if (!navigation.isFocused()) showError(error);
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('composer.discard.title'),
      message: t('composer.discard.message'),
      confirmLabel: t('composer.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    navigation.goBack();
  }

  return (
    <>
      <ScreenHeader
        title={post ? t('composer.editTitle') : t('newPost')}
        subtitle={hasChanges ? t('composer.draftSaved') : undefined}
        scrollOffset={scrollOffset}
        trailing={
          hasChanges && (
            <IconButton
              icon="trash-can-outline"
              label={t('composer.discard.label')}
              isDisabled={publication.isPending}
              onPress={() => void confirmDiscard()}
            />
          )
        }
      />
      <ScrollContent
        {...scrollProps}
        contentContainerStyle={[styles.fields, publication.isPending && styles.locked]}
      >
        <OfflineNotice message={t('composer.offline')} />
        <PostCategoryField control={control} />
        <PostTextField control={control} name="title" />
        <PostTextField control={control} name="body" />
        <ComposerSection label={t('composer.media')}>
          <Card style={styles.media}>
            <AttachmentEditor
              variant="post"
              attachments={draft.attachments}
              onAdd={addAttachments}
              onRemove={removeAttachment}
            />
          </Card>
        </ComposerSection>
        <PostTrackField control={control} />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={publication.error && getErrorMessage(publication.error)} />
        <Button
          label={post ? t('composer.save') : t('composer.publish')}
          isBusy={publication.isPending}
          isDisabled={post !== null && !hasChanges}
          onPress={() => void handleSubmit(publishPost)()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { opacity: 0.6, pointerEvents: 'none' },
  media: { padding: spacing.md },
});
