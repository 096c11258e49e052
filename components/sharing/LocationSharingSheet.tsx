import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { getDirectChatId } from '@/domain/chats/chat';
import type { ShareDuration } from '@/domain/sharing/locationShare';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useFormatViewerStatus } from '@/lib/hooks/sharing/useFormatViewerStatus';
import { useShareActions } from '@/lib/hooks/sharing/useShareActions';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useViewer } from '@/lib/hooks/sharing/useViewers';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';

import { ShareDirectionHeader } from './ShareDirectionHeader';
import { ShareDurationControl } from './ShareDurationControl';

interface LocationSharingSheetProps {
  /** Null closes the sheet. */
  friendId: string | null;
  onClose: () => void;
}

export function LocationSharingSheet({ friendId, onClose }: LocationSharingSheetProps): ReactElement {
  const shownFriendId = useLastPresentValue(friendId);

  return (
    <Sheet isOpen={friendId !== null} onClose={onClose}>
      {shownFriendId !== null && <SharingControls key={shownFriendId} friendId={shownFriendId} />}
    </Sheet>
  );
}

function SharingControls({ friendId }: { friendId: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(friendId);
  const isOnline = useIsOnline();
  const viewer = useViewer(friendId);
  const { isSharing, isSharedWithMe } = useShareStatus(friendId);
  const { startSharing, stopSharing } = useShareActions();
  const formatStatus = useFormatViewerStatus();
  const [nextDuration, setNextDuration] = useState<ShareDuration>(viewer?.share.duration ?? 'oneHour');

  function changeDuration(duration: ShareDuration): void {
    setNextDuration(duration);
    if (isSharing) startSharing([friendId], duration);
  }

  return (
    <>
      <ShareDirectionHeader friend={friend} />
      <Card color="surfaceVariant">
        <SwitchRow
          icon="access-point"
          title={t('shareMyLocation')}
          subtitle={viewer ? formatStatus(viewer) : t('status.off')}
          isOn={isSharing}
          onChange={(isOn) => (isOn ? startSharing([friendId], nextDuration) : stopSharing([friendId]))}
        />
      </Card>
      <ShareDurationControl
        value={viewer && isSharing ? viewer.share.duration : nextDuration}
        onChange={changeDuration}
      />
      <Text variant="secondary" color={isOnline ? 'onSurfaceVariant' : 'warning'} style={styles.explanation}>
        {isOnline ? t('sheet.explanation', { name: friend.nickname }) : t('offline')}
      </Text>
      {isSharing && !isSharedWithMe && <ShareBackButton friend={friend} />}
    </>
  );
}

function ShareBackButton({ friend }: { friend: UserProfile }): ReactElement {
  const { t } = useTranslation('sharing');
  const sendMessage = useSendMessage(getDirectChatId(useUserId(), friend.id));
  const [hasAsked, setHasAsked] = useState(false);

  return (
    <Button
      variant="tonal"
      icon={hasAsked ? 'check' : undefined}
      label={hasAsked ? t('sheet.asked') : t('sheet.askToShareBack')}
      isDisabled={hasAsked}
      onPress={() => void sendMessage({ kind: 'request', body: { topic: 'shareBack' } }).then(setHasAsked)}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.sm },
});
