import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { PagedListSection } from '@/components/ui/PagedListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Avatar } from '@/components/users/Avatar';
import type { ShareDuration } from '@/domain/sharing/locationShare';
import { isSharingWith } from '@/domain/sharing/viewers';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';
import { useFormatViewerStatus } from '@/lib/hooks/sharing/useFormatViewerStatus';
import { useShareActions } from '@/lib/hooks/sharing/useShareActions';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useViewer, useViewers } from '@/lib/hooks/sharing/useViewers';

import { ShareDurationControl } from './ShareDurationControl';

interface GroupSharingSheetProps {
  isOpen: boolean;
  memberIds: readonly string[];
  onClose: () => void;
}

/** Shares with those members of a group who are friends. Each share is one to one. */
export function GroupSharingSheet({ memberIds, ...sheetProps }: GroupSharingSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const friendIds = useFriendIds().filter((friendId) => memberIds.includes(friendId));
  const hasFriends = friendIds.length > 0;

  return (
    <Sheet {...sheetProps} title={t('group.title')} subtitle={hasFriends ? t('group.subtitle') : undefined}>
      {hasFriends ? (
        <GroupSharingControls friendIds={friendIds} />
      ) : (
        <Notice
          icon="account-multiple-outline"
          iconColor="primaryForeground"
          color="surfaceVariant"
          message={t('group.noFriends')}
        />
      )}
    </Sheet>
  );
}

function GroupSharingControls({ friendIds }: { friendIds: string[] }): ReactElement {
  const { t } = useTranslation('sharing');
  const { viewers } = useViewers();
  const { startSharing, stopSharing } = useShareActions();
  const [duration, setDuration] = useState<ShareDuration>('oneHour');
  // A change of duration applies to the shares started here, and does not extend earlier ones.
  const [startedIds, setStartedIds] = useState<string[]>([]);
  const unsharedIds = friendIds.filter((friendId) => !isSharingWith(viewers, friendId));

  function startShares(viewerIds: string[]): void {
    setStartedIds([...startedIds, ...viewerIds]);
    startSharing(viewerIds, duration);
  }

  function changeDuration(newDuration: ShareDuration): void {
    const viewerIds = friendIds.filter((id) => startedIds.includes(id) && isSharingWith(viewers, id));
    setDuration(newDuration);
    if (viewerIds.length > 0) startSharing(viewerIds, newDuration);
  }

  return (
    <>
      <OfflineNotice message={t('offline')} />
      <ShareDurationControl value={duration} onChange={changeDuration} />
      <PagedListSection color="surfaceVariant">
        {friendIds.map((friendId) => (
          <FriendSwitchRow
            key={friendId}
            friendId={friendId}
            onChange={(isOn) => (isOn ? startShares([friendId]) : stopSharing([friendId]))}
          />
        ))}
      </PagedListSection>
      {unsharedIds.length > 0 ? (
        <Button
          icon="access-point"
          label={t('group.shareWithAll')}
          onPress={() => startShares(unsharedIds)}
        />
      ) : (
        <Button variant="danger" label={t('viewers.stopAll')} onPress={() => stopSharing(friendIds)} />
      )}
    </>
  );
}

function FriendSwitchRow({
  friendId,
  onChange,
}: {
  friendId: string;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(friendId);
  const viewer = useViewer(friendId);
  const { isSharing, isSharedWithMe } = useShareStatus(friendId);
  const formatStatus = useFormatViewerStatus();

  function getSubtitle(): string {
    if (!viewer) return isSharedWithMe ? t('group.sharesWithYou') : t('status.off');
    return isSharing && isSharedWithMe
      ? t('group.mutualStatus', { status: formatStatus(viewer) })
      : formatStatus(viewer);
  }

  return (
    <SwitchRow
      leading={<Avatar user={friend} size={40} />}
      title={friend.nickname}
      subtitle={getSubtitle()}
      isOn={isSharing}
      onChange={onChange}
    />
  );
}
