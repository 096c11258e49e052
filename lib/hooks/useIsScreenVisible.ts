import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/RuntimeContext';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useStore(useAppServices().deviceStatus, (status) => status.isForeground);
  return useIsFocused() && isForeground;
}
