import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices, useUserId } from '@/contexts/RuntimeContext';
import { deleteAccount } from '@/lib/api/account';

/** AppRuntime signs out and deletes the user's files once the server has deleted the profile. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { backend } = useAppServices();
  const userId = useUserId();
  return useMutation({ mutationFn: () => deleteAccount(backend, userId) });
}
