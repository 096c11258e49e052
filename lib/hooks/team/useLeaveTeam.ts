import { useSessionServices } from '@/contexts/RuntimeContext';
import type { TeamSession } from '@/domain/team/teamSession';

import { useConfirmTeamExit } from './useConfirmTeamExit';

/** Returns a function that leaves `session`, or ends it for its leader, after a confirmation. */
export function useLeaveTeam(): (session: TeamSession) => void {
  const { team } = useSessionServices();
  const confirmTeamExit = useConfirmTeamExit();

  async function leaveTeam(session: TeamSession): Promise<void> {
    if (await confirmTeamExit(session)) team.leaveTeam(session.id);
  }
  return (session) => void leaveTeam(session);
}
