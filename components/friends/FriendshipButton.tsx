import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useUserId } from '@/contexts/RuntimeContext';
import { getDirectChatId } from '@/domain/chats/chat';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useRelationshipAction } from '@/lib/hooks/friends/useRelationshipAction';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useMainNavigation } from '@/navigation/useMainNavigation';

const BUTTONS_BY_STATUS = {
  none: { action: 'sendRequest', variant: 'filled' },
  requestReceived: { action: 'acceptRequest', variant: 'filled' },
  requestSent: { action: 'deleteRequest', variant: 'tonal' },
  blocked: { action: 'unblock', variant: 'tonal' },
} as const;

interface FriendshipButtonProps {
  userId: string;
  size?: 'small' | 'medium';
}

/** Add friend, Accept, Cancel request, Unblock or Message, by relationship status. Null for the signed-in user. */
export function FriendshipButton({ userId, size = 'small' }: FriendshipButtonProps): ReactElement | null {
  const status = useRelationshipStatus(userId);
  if (userId === useUserId()) return null;
  if (status === 'friend') return <MessageButton userId={userId} size={size} />;
  return <ActionButton key={status} userId={userId} size={size} status={status} />;
}

function MessageButton({ userId, size }: FriendshipButtonProps): ReactElement {
  const { t } = useTranslation('friends');
  const navigation = useMainNavigation();
  const { nickname } = useUserProfile(userId);
  const chatId = getDirectChatId(useUserId(), userId);
  return (
    <Button
      variant="tonal"
      size={size}
      label={t('actions.message.label')}
      accessibilityLabel={t('actions.message.description', { nickname })}
      onPress={() => navigation.navigate('Chat', { chatId })}
    />
  );
}

function ActionButton({
  userId,
  size,
  status,
}: FriendshipButtonProps & { status: keyof typeof BUTTONS_BY_STATUS }): ReactElement {
  const { t } = useTranslation('friends');
  const { nickname } = useUserProfile(userId);
  const { action, variant } = BUTTONS_BY_STATUS[status];
  const { runAction, pendingUserId } = useRelationshipAction(action);
  return (
    <Button
      variant={variant}
      size={size}
      label={t(`actions.${action}.label`)}
      accessibilityLabel={t(`actions.${action}.description`, { nickname })}
      isBusy={pendingUserId === userId}
      onPress={() => void runAction(userId)}
    />
  );
}
