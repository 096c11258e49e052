import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { UnsentComment } from '@/domain/community/comment';

interface RefusedComments {
  refusedComments: UnsentComment[];
  discardComment: (commentId: string) => void;
}

export function useRefusedComments(): RefusedComments {
  const { commentOutbox } = useSessionServices();
  const { showError } = useToast();
  return {
    refusedComments: useStore(
      commentOutbox.store,
      useShallow((comments) => comments.filter(({ isRefused }) => isRefused)),
    ),
    discardComment: (commentId) => void commentOutbox.removeComment(commentId).catch(showError),
  };
}

/** Shows a toast for each refused comment, once per launch. A refusal can arrive on any screen. */
export function useRefusedCommentWarnings(): void {
  const { t } = useTranslation('community');
  const { showToast } = useToast();
  const { refusedComments } = useRefusedComments();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    for (const { id } of refusedComments) {
      if (!announcedIds.current.has(id)) showToast(t('comments.refused.warning'));
      announcedIds.current.add(id);
    }
  }, [refusedComments, showToast, t]);
}
