import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { GuidePlacePicker } from '@/components/sharing/GuidePlacePicker';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useChatPeer } from '@/lib/hooks/chats/useChatPeer';
import { useSendAttachment } from '@/lib/hooks/chats/useSendAttachment';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

export function AttachButton({ chatId, size }: { chatId: string; size: number }): ReactElement {
  const { t } = useTranslation('chats');
  const peer = useChatPeer(chatId);
  const { isSharedWithMe } = useShareStatus(peer?.id ?? '');
  const { sendPhotos, sendPlace, sendCurrentLocation } = useSendAttachment(chatId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openPicker, setOpenPicker] = useState<'place' | 'guide' | null>(null);

  const actions: SheetAction[] = [
    {
      icon: 'image-multiple-outline',
      title: t('composer.choosePhotos'),
      onPress: () => void sendPhotos('library'),
    },
    { icon: 'camera-outline', title: t('composer.takePhoto'), onPress: () => void sendPhotos('camera') },
    { icon: 'map-marker-outline', title: t('composer.place'), onPress: () => setOpenPicker('place') },
    {
      icon: 'crosshairs-gps',
      title: t('composer.currentLocation'),
      onPress: () => void sendCurrentLocation(),
    },
  ];
  if (peer && isSharedWithMe) {
    actions.push({
      icon: 'sign-direction',
      title: t('composer.guide', { nickname: peer.nickname }),
      subtitle: t('composer.guideHint'),
      onPress: () => setOpenPicker('guide'),
    });
  }

  return (
    <>
      <IconButton icon="plus" size={size} label={t('composer.attach')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet isOpen={isMenuOpen} actions={actions} onClose={() => setIsMenuOpen(false)} />
      <PlacePicker
        isOpen={openPicker === 'place'}
        title={t('composer.place')}
        confirmLabel={t('composer.sendPlace')}
        onSelect={(place) => void sendPlace(place)}
        onClose={() => setOpenPicker(null)}
      />
      {peer && (
        <GuidePlacePicker
          isOpen={openPicker === 'guide'}
          chatId={chatId}
          friendId={peer.id}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
