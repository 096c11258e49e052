import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { MediaViewer } from '@/components/media/MediaViewer';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { Card } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

import { CARD_WIDTH } from './MessageCard';
import type { MessageProps } from './messageProps';

export function ImageBubble({ message }: MessageProps<'image'>): ReactElement {
  const { t } = useTranslation('chats');
  const { nickname } = useUserProfile(message.senderId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { media } = message.body;
  return (
    <Card>
      <PressTarget
        label={t('message.photoFrom', { sender: nickname })}
        feedback="card"
        onPress={() => setIsViewerOpen(true)}
      >
        <MediaImage source={media} style={styles.image} />
      </PressTarget>
      {message.status === 'sending' && <UploadOverlay mediaId={media.id} />}
      <MediaViewer
        images={[media]}
        initialIndex={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: CARD_WIDTH, aspectRatio: 3 / 2 },
});
