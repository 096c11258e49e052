import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import { fetchIsModerator } from '@/lib/api/reports';

/** Decides only what the app shows. The rules and `resolveReports` enforce the role. */
export function useIsModerator(): boolean {
  const { backend } = useAppServices();
  return useQuery({ queryKey: ['isModerator'], queryFn: () => fetchIsModerator(backend) }).data ?? false;
}
