import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useRefusedComments } from '@/lib/hooks/community/useRefusedComments';
import { useShareText } from '@/lib/hooks/links/useShareText';

import { FeedCardFrame } from './FeedCardFrame';

/** The user's comments that the server refused: those under `itemPath`, or all if it is omitted. */
export function RefusedCommentList({ itemPath }: { itemPath?: string }): ReactElement[] {
  const { refusedComments, discardComment } = useRefusedComments();
  return refusedComments
    .filter((comment) => itemPath === undefined || comment.itemPath === itemPath)
    .map(({ id, body }) => <RefusedCommentCard key={id} body={body} onDiscard={() => discardComment(id)} />);
}

function RefusedCommentCard({ body, onDiscard }: { body: string; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('community');
  const requestConfirmation = useConfirmation();
  const { copyText } = useShareText(t('comments.refused.copied'));

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('comments.discard.title'),
      message: t('comments.discard.message'),
      confirmLabel: t('comments.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <FeedCardFrame>
      <View style={styles.header}>
        <Icon name="comment-alert-outline" color="error" />
        <View style={styles.texts}>
          <Text role="heading" variant="rowTitle">
            {t('comments.refused.title')}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {t('comments.refused.reason')}
          </Text>
        </View>
      </View>
      <Card color="surfaceVariant" style={styles.body}>
        <Text selectable>{body}</Text>
      </Card>
      <ButtonRow>
        <Button
          variant="tonal"
          size="medium"
          icon="content-copy"
          label={t('comments.refused.copy')}
          onPress={() => copyText(body)}
        />
        <Button
          variant="danger"
          size="medium"
          label={t('comments.discard.confirm')}
          accessibilityLabel={t('comments.refused.discard')}
          onPress={() => void confirmDiscard()}
        />
      </ButtonRow>
    </FeedCardFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  body: { padding: spacing.md },
});
