import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { TeamSession } from '@/domain/team/teamSession';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';

import { useTeam } from './useTeam';

interface JoinableTeams {
  sessions: TeamSession[];
  dismissInvitation: (teamSessionId: string) => void;
}

/** Returns the trips that the user can join or rejoin: that of `chatId`, or all that are not dismissed. */
export function useJoinableTeams(chatId?: string): JoinableTeams {
  const { teamDirectory, teamDepartures } = useSessionServices();
  const { sessions, dismissedIds } = useStore(teamDirectory.store);
  const departedIds = useStore(teamDepartures.store, (state) => state.teamSessionIds);
  const currentId = useTeam((state) => state.session?.id);
  const blockedUserIds = useBlockedUserIds();

  return {
    sessions: sessions
      .filter(
        ({ id, leaderId }) =>
          id !== currentId && !departedIds.includes(id) && !blockedUserIds.includes(leaderId),
      )
      .filter((session) =>
        chatId === undefined ? !dismissedIds.includes(session.id) : session.chatId === chatId,
      ),
    dismissInvitation: (teamSessionId) => teamDirectory.dismissInvitation(teamSessionId),
  };
}
