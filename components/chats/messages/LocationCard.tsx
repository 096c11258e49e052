import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { GuideStatus } from '@/components/sharing/GuideStatus';
import { Button } from '@/components/ui/Button';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useDistanceLabel } from '@/lib/hooks/chats/useDistanceLabel';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { CARD_THUMBNAIL_SIZE, MessageCard } from './MessageCard';
import type { MessageProps } from './messageProps';

export function LocationCard({ message, isOwn, onLongPress }: MessageProps<'location'>): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const { place, isGuide } = message.body;
  const { nickname } = useUserProfile(message.senderId);
  const distance = useDistanceLabel(place);
  const guideDescription = isOwn ? t('message.sentAsGuide') : t('message.guideFrom', { nickname });

  function openRoutePreview(): void {
    navigation.navigate('RoutePreview', { destination: place });
  }

  return (
    <MessageCard
      thumbnail={<MapThumbnail coordinate={place} {...CARD_THUMBNAIL_SIZE} />}
      title={place.name}
      subtitle={[isGuide ? guideDescription : t('message.place'), distance].filter(Boolean).join(' · ')}
      onPress={openRoutePreview}
      onLongPress={onLongPress}
    >
      {isGuide && isOwn && message.status === 'sent' && <GuideStatus message={message} />}
      <Button
        variant="tonal"
        size="medium"
        icon="navigation-variant"
        label={t('message.navigate')}
        accessibilityLabel={t('message.navigateTo', { name: place.name })}
        onPress={openRoutePreview}
      />
    </MessageCard>
  );
}
