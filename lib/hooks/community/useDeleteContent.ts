import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useUserSession } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { parseTargetPath } from '@/domain/community/report';
import { deleteComment } from '@/lib/api/comments';
import { deletePost } from '@/lib/api/posts';
import { assertOnline } from '@/lib/utils/assertOnline';

import { feedKeys } from './feedKeys';
import { useRemoveFeedItem } from './useRemoveFeedItem';

/** Returns a function that asks for confirmation, and then deletes the user's post or comment at `path`. */
export function useDeleteContent(onPostDeleted?: () => void): (path: string) => void {
  const { t } = useTranslation(['community', 'common']);
  const { context, services } = useUserSession();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const removeFeedItem = useRemoveFeedItem();

  async function deleteOwnPost(postId: string): Promise<void> {
    await deletePost(context.backend, postId);
    await removeFeedItem({ type: 'post', id: postId });
    onPostDeleted?.();
    void queryClient.invalidateQueries({ queryKey: feedKeys.all('post') });
    const draft = services.postDrafts.findDraft(postId);
    if (draft) await services.postDrafts.discardDraft(draft);
  }

  async function confirmDeletion(path: string): Promise<void> {
    const { targetType, targetId } = parseTargetPath(path);
    const type = targetType === 'comment' ? 'comment' : 'post';
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t(`deletion.${type}.title`),
      message: t(`deletion.${type}.message`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    assertOnline(context.deviceStatus);
    await (type === 'comment' ? deleteComment(context.backend, path) : deleteOwnPost(targetId));
    showToast(t(`deletion.${type}.done`));
  }

  return (path) => void confirmDeletion(path).catch(showError);
}
