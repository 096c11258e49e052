import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { ConfirmationOptions } from '@/components/ui/ConfirmationDialog';
import { useConfirmation } from '@/contexts/ConfirmationContext';

/** Asks before the screen closes with unsaved input. After a save, navigate from an effect, once the guard is off. */
export function useConfirmDiscard(hasUnsavedInput: boolean, options: ConfirmationOptions): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void requestConfirmation({ ...options, isDestructive: true }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
