import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { spacing } from '@/constants/theme';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';

import { useTheme } from './ThemeContext';

export const TAB_BAR_HEIGHT = 64;
const SCROLL_DIRECTION_THRESHOLD = 12;

/** Whether the floating tab bar is in its compact size. Null outside the tab navigator. */
export const TabBarCompactContext = createContext<SharedValue<boolean> | null>(null);

export function TabBarProvider({ children }: { children: ReactNode }): ReactElement {
  return <TabBarCompactContext value={useSharedValue(false)}>{children}</TabBarCompactContext>;
}

/** The bottom padding that keeps a tab screen's content clear of the tab bar. */
export function useTabBarClearance(): number {
  const bottomOffset = useFloatingBottomOffset();
  return spacing.md + (useTheme().isMaterial ? 0 : bottomOffset + TAB_BAR_HEIGHT);
}

/** Returns an `onScroll` handler that shrinks the floating tab bar while the user scrolls down. */
export function useCompactTabBarOnScroll(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const isCompact = use(TabBarCompactContext);
  const previousOffsetRef = useRef(0);

  return useCallback(
    (event) => {
      const offset = Math.max(0, event.nativeEvent.contentOffset.y);
      if (Math.abs(offset - previousOffsetRef.current) < SCROLL_DIRECTION_THRESHOLD) return;
      isCompact?.set(offset > previousOffsetRef.current);
      previousOffsetRef.current = offset;
    },
    [isCompact],
  );
}
