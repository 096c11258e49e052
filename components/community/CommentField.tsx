import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { FLOATING_SHADOW, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { commentBodySchema, MAX_COMMENT_LENGTH } from '@/domain/community/comment';
import { countCharacters } from '@/domain/text';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';

interface CommentFieldProps {
  inputRef: Ref<NativeTextInput>;
  onSend: (body: string) => Promise<void>;
}

export function CommentField({ inputRef, onSend }: CommentFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const { showError } = useToast();
  const [text, setText] = useState('');
  const body = commentBodySchema.safeParse(text).data;
  const length = countCharacters(text.trim());

  useConfirmDiscard(length > 0, {
    title: t('comments.discard.title'),
    message: t('comments.discard.message'),
    confirmLabel: t('comments.discard.confirm'),
  });

  function sendComment(): void {
    if (body === undefined) return;
    setText('');
    Keyboard.dismiss();
    onSend(body).catch((error: unknown) => {
      setText((laterText) => `${body} ${laterText}`.trim());
      showError(error);
    });
  }

  return (
    <ActionBar>
      <FieldMessage
        error={body === undefined && length > 0 ? t('tooLong', { max: MAX_COMMENT_LENGTH, length }) : null}
      />
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <TextInput
          ref={inputRef}
          multiline
          label={t('comments.field')}
          placeholder={t('comments.field')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          size={40}
          label={t('comments.send')}
          isDisabled={body === undefined}
          onPress={sendComment}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.lg,
    borderRadius: radius.banner,
    boxShadow: FLOATING_SHADOW,
  },
  input: { flex: 1, alignSelf: 'center', maxHeight: 120, paddingVertical: spacing.sm },
});
