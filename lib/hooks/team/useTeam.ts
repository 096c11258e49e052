import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { TeamAlert } from '@/domain/team/alerts';
import { countRegroupedMembers } from '@/domain/team/regroup';
import type { TeamMember } from '@/domain/team/roster';
import type { TeamSession } from '@/domain/team/teamSession';
import type { TeamState } from '@/lib/services/team/TeamService';

/** Re-renders the caller only when the selected value changes. */
export function useTeam<Value>(selector: (state: TeamState) => Value): Value {
  return useStore(useSessionServices().team.store, selector);
}

export function useTeamSession(): TeamSession | null {
  return useTeam((state) => state.session);
}

/** Re-renders the caller up to twice a second, so call it only from a small component. */
export function useTeamRoster(): TeamMember[] {
  return useTeam((state) => state.roster);
}

export function useRegroupCounts(): ReturnType<typeof countRegroupedMembers> {
  return useTeam(useShallow(({ roster }) => countRegroupedMembers(roster)));
}

export function useTeamAlert(): TeamAlert | null {
  return useStore(useSessionServices().teamAnnouncer.store, (state) => state.alert);
}
