import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { spacing } from '@/constants/theme';
import { POST_CATEGORIES } from '@/domain/community/feedTab';
import type { PostFields } from '@/domain/community/post';

import { ComposerSection } from './ComposerSection';

export function PostCategoryField({ control }: { control: Control<PostFields> }): ReactElement {
  const { t } = useTranslation('community');
  const { field } = useController({ control, name: 'category' });
  return (
    <ComposerSection label={t('composer.category')}>
      <View role="radiogroup" style={styles.options}>
        {POST_CATEGORIES.map((category) => (
          <FilterChip
            key={category}
            label={t(`tabs.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </ComposerSection>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
