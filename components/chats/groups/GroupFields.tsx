import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import type { GroupForm } from '@/domain/chats/chat';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/chats/limits';

import { GroupIconPicker } from './GroupIconPicker';

export function GroupFields({ control }: { control: Control<GroupForm> }): ReactElement {
  const { t } = useTranslation('chats');
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref: registerInput, value: name, onChange: setName } = field;
  const { field: modeField } = useController({ control, name: 'mode' });
  return (
    <View style={styles.fields}>
      <TextField
        ref={registerInput}
        label={t('group.name')}
        value={name}
        onChangeText={setName}
        error={fieldState.invalid ? t('group.nameInvalid', { max: MAX_GROUP_NAME_LENGTH }) : null}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <GroupIconPicker mode={modeField.value} onChange={modeField.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
