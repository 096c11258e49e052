import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { changeRelationship, type RelationshipAction } from '@/lib/api/friends';

interface RelationshipActionResult {
  /** Resolves with whether the action succeeded. A failure is shown in a toast. */
  runAction: (userId: string) => Promise<boolean>;
  /** The user for whom the action is in progress. A recycled list row compares it with its own. */
  pendingUserId: string | null;
}

export function useRelationshipAction(action: RelationshipAction): RelationshipActionResult {
  const { backend } = useAppServices();
  const { showError } = useToast();
  const mutation = useMutation({
    mutationFn: (userId: string) => changeRelationship(backend, action, userId),
  });

  async function runAction(userId: string): Promise<boolean> {
    try {
      await mutation.mutateAsync(userId);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { runAction, pendingUserId: mutation.isPending ? mutation.variables : null };
}
