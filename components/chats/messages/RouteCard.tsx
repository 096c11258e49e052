import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Button } from '@/components/ui/Button';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { mapColors } from '@/constants/mapColors';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { CARD_THUMBNAIL_SIZE, MessageCard } from './MessageCard';
import type { MessageProps } from './messageProps';

export function RouteCard({ message, onLongPress }: MessageProps<'route'>): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useMainNavigation();
  const { plan } = message.body;
  const { name } = plan.destination;
  const shape = useMemo(
    () =>
      plan.viaPoints.length > 0
        ? { line: [...plan.viaPoints, plan.destination] }
        : { coordinate: plan.destination },
    [plan],
  );

  function openRoutePreview(): void {
    navigation.navigate('RoutePreview', plan);
  }

  return (
    <MessageCard
      thumbnail={<MapThumbnail {...shape} {...CARD_THUMBNAIL_SIZE} color={mapColors.route} />}
      title={name}
      subtitle={t('message.sharedRoute', { mode: t(`common:modes.${plan.mode}`) })}
      onPress={openRoutePreview}
      onLongPress={onLongPress}
    >
      <Button
        variant="tonal"
        size="medium"
        icon={TRAVEL_MODE_ICONS[plan.mode]}
        label={t('message.openRoute')}
        accessibilityLabel={t('message.openRouteTo', { name })}
        onPress={openRoutePreview}
      />
    </MessageCard>
  );
}
