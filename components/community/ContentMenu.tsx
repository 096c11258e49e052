import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useUserId } from '@/contexts/RuntimeContext';
import { parseTargetPath } from '@/domain/community/report';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useDeleteContent } from '@/lib/hooks/community/useDeleteContent';
import { useBlockUser } from '@/lib/hooks/friends/useBlockUser';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import type { MenuTarget } from './ContentActionsContext';

interface ContentMenuProps {
  target: MenuTarget;
  isOpen: boolean;
  onReport: () => void;
  onPostDeleted?: () => void;
  onClose: () => void;
}

export function ContentMenu({
  target,
  isOpen,
  onReport,
  onPostDeleted,
  onClose,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useMainNavigation();
  const isOwn = target.authorId === useUserId();
  const author = useUserProfile(target.authorId);
  const blockUser = useBlockUser();
  const deleteContent = useDeleteContent(onPostDeleted);
  const { targetType, targetId } = parseTargetPath(target.path);

  function createDeleteAction(title: string): SheetAction {
    return {
      title,
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteContent(target.path),
    };
  }

  const editPostAction: SheetAction = {
    title: t('menu.editPost'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('PostComposer', { postId: targetId }),
  };
  const editTrackAction: SheetAction = {
    title: t('menu.editTrack'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('TrackEditor', { trackId: targetId }),
  };
  const authorActions = {
    post: [
      ...(target.status === 'visible' ? [editPostAction] : []),
      createDeleteAction(t('menu.deletePost')),
    ],
    track: [editTrackAction],
    comment: [createDeleteAction(t('menu.deleteComment'))],
  };
  const readerActions: SheetAction[] = [
    { title: t('menu.report'), icon: 'flag-outline', onPress: onReport },
    {
      title: t('menu.block', { nickname: author.nickname }),
      icon: 'cancel',
      isDestructive: true,
      onPress: () => void blockUser(author),
    },
  ];

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      actions={isOwn ? authorActions[targetType] : readerActions}
    />
  );
}
