import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Comment } from '@/domain/community/comment';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

import { Byline, COMPACT_AVATAR_SIZE } from './Byline';
import { useContentActions } from './ContentActionsContext';

interface CommentRowProps {
  itemPath: string;
  comment: Comment;
  isPending: boolean;
}

export const CommentRow = memo(function CommentRow({
  itemPath,
  comment: { id, authorId, body, status, createdAt },
  isPending,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation('community');
  const { showMenu } = useContentActions();
  const { nickname } = useUserProfile(authorId);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Byline userId={authorId} date={createdAt} isCompact />
        {status === 'visible' && !isPending && (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('comments.options', { nickname })}
            onPress={() => showMenu({ path: `${itemPath}/comments/${id}`, authorId, status })}
          />
        )}
      </View>
      <View style={styles.content}>
        <Text selectable style={styles.body}>
          {body}
        </Text>
        {isPending && <StatusChip icon="clock-outline" label={t('comments.sending')} />}
        {status === 'hidden' && (
          <StatusChip tone="warning" icon="eye-off-outline" label={t('hidden.comment')} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  content: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginTop: -6,
    marginLeft: COMPACT_AVATAR_SIZE + spacing.sm,
    marginRight: spacing.md,
  },
  body: { alignSelf: 'stretch' },
});
