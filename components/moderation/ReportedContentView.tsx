import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaGallery } from '@/components/media/MediaGallery';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import type { ReportedContent } from '@/domain/community/report';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

const LONG_BODY_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

/** A post, work or comment as it was when it was reported. */
export function ReportedContentView({ content }: { content: ReportedContent }): ReactElement {
  const { t } = useTranslation('moderation');
  const author = useUserProfile(content.authorId);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && content.body.length > LONG_BODY_LENGTH;

  return (
    <Card color="surfaceVariant" style={styles.content}>
      <View style={styles.author}>
        <Avatar user={author} size={28} />
        <Text variant="label" style={styles.nickname}>
          {author.nickname}
        </Text>
      </View>
      {content.title !== null && <Text variant="rowTitle">{content.title}</Text>}
      {content.body !== '' && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{content.body}</Text>
      )}
      {isCollapsed && (
        <Button variant="text" size="small" label={t('queue.showAll')} onPress={() => setIsExpanded(true)} />
      )}
      <MediaGallery media={content.media} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nickname: { flex: 1 },
});
