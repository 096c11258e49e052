import { useToast } from '@/contexts/ToastContext';
import { assertPlaceCapacity } from '@/domain/tracks/trackEdits';

/** Returns a function that says whether one more place fits, and shows the limit if it does not. */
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
