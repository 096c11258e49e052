import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useFriendLocations, useFriendLocationUpdates } from '@/lib/hooks/sharing/useFriendLocations';

import { FriendLayers } from './FriendLayers';

interface GuidePlacePickerProps {
  isOpen: boolean;
  chatId: string;
  friendId: string;
  onClose: () => void;
}

/** Picks a place on a map that shows the friend, and sends it as a guide card. */
export function GuidePlacePicker({ isOpen, chatId, friendId, onClose }: GuidePlacePickerProps): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(friendId);
  const sendMessage = useSendMessage(chatId);
  const location = useFriendLocations().locations.find(({ position }) => position.userId === friendId);
  useFriendLocationUpdates(isOpen);

  return (
    <PlacePicker
      isOpen={isOpen}
      title={t('guide.pickerTitle', { name: friend.nickname })}
      confirmLabel={t('guide.send')}
      initialCenter={location?.position}
      mapChildren={<FriendLayers onlyFriendId={friendId} />}
      onSelect={(place) => void sendMessage({ kind: 'location', body: { place, isGuide: true } })}
      onClose={onClose}
    />
  );
}
