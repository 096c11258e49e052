import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

interface GuideMeButtonProps {
  chatId: string;
  friendId: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks the friend for a place. It is enabled only while the user shares their location with them. */
export function GuideMeButton({ chatId, friendId, style }: GuideMeButtonProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isSharing } = useShareStatus(friendId);
  const sendMessage = useSendMessage(chatId);

  return (
    <Button
      variant="surface"
      size="small"
      icon="sign-direction"
      label={t('guide.guideMe')}
      isDisabled={!isSharing}
      onPress={() => void sendMessage({ kind: 'request', body: { topic: 'guideMe' } })}
      style={style}
    />
  );
}
