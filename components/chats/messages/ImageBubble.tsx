import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { Card } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

import { CARD_WIDTH } from './MessageCard';
import type { MessageProps } from './messageProps';

export function ImageBubble({ message, onOpenImage }: MessageProps<'image'>): ReactElement {
  const { t } = useTranslation('chats');
  const { nickname } = useUserProfile(message.senderId);
  const { media } = message.body;
  return (
    <Card>
      <PressTarget label={t('message.photoFrom', { sender: nickname })} feedback="card" onPress={onOpenImage}>
        <MediaImage source={media} style={styles.image} />
      </PressTarget>
      {message.status === 'sending' && <UploadOverlay mediaId={media.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: CARD_WIDTH, aspectRatio: 3 / 2 },
});
