import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { MINUTE_MS } from '@/domain/time';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatAge } from '@/lib/i18n/dates';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export const COMPACT_AVATAR_SIZE = 28;

interface BylineProps {
  userId: string;
  date: Date;
  isEdited?: boolean;
  /** One line, with a small avatar. */
  isCompact?: boolean;
}

/** The author and age of an item or comment. It fills the free width of a row, and opens the author's page. */
export function Byline({ userId, date, isEdited = false, isCompact = false }: BylineProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useMainNavigation();
  const author = useUserProfile(userId);
  const age = formatAge(date, useNowMs(MINUTE_MS));
  const ageText = isEdited ? t('edited', { age }) : age;
  const isOnAuthorPage = useRoute().name === 'Author';

  return (
    <PressTarget
      role="link"
      label={t('byline', { nickname: author.nickname, age: ageText })}
      disabled={isOnAuthorPage}
      feedback="card"
      onPress={() => navigation.navigate('Author', { userId })}
      style={[styles.byline, isCompact && styles.compactByline]}
    >
      <Avatar user={author} size={isCompact ? COMPACT_AVATAR_SIZE : MIN_TOUCH_TARGET} />
      <View style={[styles.texts, isCompact && styles.compactTexts]}>
        <Text variant={isCompact ? 'label' : 'rowTitle'} style={styles.nickname}>
          {author.nickname}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {ageText}
        </Text>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  compactByline: { gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  compactTexts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  nickname: { flexShrink: 1 },
});
