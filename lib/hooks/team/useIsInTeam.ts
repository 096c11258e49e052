import { useTeam } from './useTeam';

export function useIsInTeam(): boolean {
  return useTeam((state) => state.session !== null);
}
