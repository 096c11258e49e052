import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PANEL_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The distance from the bottom of the screen to a floating bar, panel or sheet. */
export function useFloatingBottomOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset can hold navigation buttons. The top of the iOS inset is empty.
  return useTheme().isMaterial ? bottom + PANEL_MARGIN : Math.max(bottom - spacing.sm, PANEL_MARGIN);
}
