import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionServices, useUserId } from '@/contexts/RuntimeContext';
import { hasArrived } from '@/domain/team/roster';
import type { TeamSession } from '@/domain/team/teamSession';
import { formatNameList } from '@/domain/users/nameList';

const MAX_NAMED_MEMBER_COUNT = 8;

/**
 * Returns a function that asks before an action that leaves `session`, by default the current team. It
 * resolves with true at once if there is no team, or if leaving abandons nobody.
 */
export function useConfirmTeamExit(): (session?: TeamSession | null) => Promise<boolean> {
  const { t } = useTranslation(['team', 'common']);
  const { team, profiles, guidance } = useSessionServices();
  const userId = useUserId();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async (session = team.store.getState().session) => {
      if (session === null) return true;
      const options = { icon: 'account-group', isDestructive: true, cancelLabel: t('exit.stay') } as const;

      if (session.leaderId !== userId) {
        if (guidance.store.getState().progress?.hasArrived) return true;
        return requestConfirmation({
          ...options,
          title: t('exit.leaveTitle'),
          message: t('exit.leaveMessage'),
          confirmLabel: t('leave'),
        });
      }

      const arrivedIds = team.store
        .getState()
        .roster.filter(hasArrived)
        .map((member) => member.userId);
      const nicknames = session.memberIds
        .filter((id) => id !== userId && !arrivedIds.includes(id))
        .map((id) => profiles.store.getState()[id]?.nickname ?? t('common:unknownUser'));
      if (nicknames.length === 0) return true;
      return requestConfirmation({
        ...options,
        title: t('exit.endTitle'),
        message: t('exit.endMessage', {
          count: nicknames.length,
          names: formatNameList(nicknames, nicknames.length, MAX_NAMED_MEMBER_COUNT),
        }),
        confirmLabel: t('endForAll'),
      });
    },
    [guidance, profiles, requestConfirmation, t, team, userId],
  );
}
