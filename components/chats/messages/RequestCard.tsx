import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuidePlacePicker } from '@/components/sharing/GuidePlacePicker';
import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

import { CARD_WIDTH } from './MessageCard';
import type { MessageProps } from './messageProps';

const TOPIC_ICONS = { shareBack: 'access-point', guideMe: 'sign-direction' } as const;

/** A friend's request to share a location or to pick a place, with a button while it can be answered. */
export function RequestCard({ message, isOwn }: MessageProps<'request'>): ReactElement {
  const { t } = useTranslation('chats');
  const { chatId, senderId } = message;
  const { topic } = message.body;
  const isFriend = useRelationshipStatus(senderId) === 'friend';
  const { isSharing, isSharedWithMe } = useShareStatus(senderId);
  const [openTopic, setOpenTopic] = useState<typeof topic | null>(null);
  const canAnswer = !isOwn && isFriend && (topic === 'shareBack' ? !isSharing : isSharedWithMe);

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Card color="primaryContainer" style={styles.icon}>
          <Icon name={TOPIC_ICONS[topic]} color="primaryForeground" />
        </Card>
        <Text variant="rowTitle" style={styles.text}>
          {t(`preview.${topic}`)}
        </Text>
      </View>
      {canAnswer && (
        <CompactTextScope>
          <Button size="medium" label={t(`message.${topic}Action`)} onPress={() => setOpenTopic(topic)} />
        </CompactTextScope>
      )}
      <LocationSharingSheet
        friendId={openTopic === 'shareBack' ? senderId : null}
        onClose={() => setOpenTopic(null)}
      />
      <GuidePlacePicker
        isOpen={openTopic === 'guideMe'}
        chatId={chatId}
        friendId={senderId}
        onClose={() => setOpenTopic(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, gap: spacing.md, padding: spacing.md },
  question: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: 9, borderRadius: radius.full },
  text: { flex: 1 },
});
