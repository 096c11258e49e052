import { useToast } from '@/contexts/ToastContext';
import { assertPlaceCapacity } from '@/domain/tracks/trackEdits';

/** Returns a function that checks whether a place can be added, and shows the limit error if not. */
export function useEnsurePlaceCapacity(placeCount: number): () => boolean {
  const { showError } = useToast();
  return () => {
    try {
      assertPlaceCapacity(placeCount + 1);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
