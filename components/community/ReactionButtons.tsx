import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import type { FeedItem } from '@/domain/community/feedItem';
import { useReactions } from '@/lib/hooks/community/useReactions';

interface ReactionButtonsProps {
  item: FeedItem;
  /** Without it the comment button is disabled. */
  onCommentsPress?: () => void;
}

/** The like and comment buttons of a post or work. They fill the free width of a row. */
export function ReactionButtons({ item, onCommentsPress }: ReactionButtonsProps): ReactElement {
  const { t } = useTranslation('community');
  const { isLiked, likeCount, commentCount, toggleLike } = useReactions(item);

  return (
    <View style={styles.buttons}>
      <PressTarget
        role="checkbox"
        label={t('like', { count: likeCount })}
        aria-checked={isLiked}
        disabled={item.status === 'hidden'}
        onPress={() => {
          void selectionAsync();
          toggleLike();
        }}
        style={[styles.button, item.status === 'hidden' && styles.disabled]}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'error' : 'onSurfaceVariant'} />
        <Count value={likeCount} />
      </PressTarget>
      <PressTarget
        label={t('commentCount', { count: commentCount })}
        disabled={!onCommentsPress}
        onPress={onCommentsPress}
        style={[styles.button, !onCommentsPress && styles.disabled]}
      >
        <Icon name="comment-outline" color="onSurfaceVariant" />
        <Count value={commentCount} />
      </PressTarget>
    </View>
  );
}

function Count({ value }: { value: number }): ReactElement | null {
  const { t } = useTranslation('community');
  if (value === 0) return null;
  return (
    <Text variant="secondary" color="onSurfaceVariant" isTabular>
      {value < 1000 ? value : t('thousands', { value: Math.floor(value / 100) / 10 })}
    </Text>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, flexDirection: 'row' },
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.45 },
});
