import { useCallback } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useCompactTabBarOnScroll } from '@/contexts/TabBarContext';

const FRAME_INTERVAL_MS = 16;

interface ScreenScroll {
  /** For the screen's header. */
  scrollOffset: SharedValue<number>;
  /** For the screen's scroll view or list. */
  scrollProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    scrollEventThrottle: number;
  };
}

/** Connects a screen's scrolling content to its header and, on a tab, to the tab bar. */
export function useScreenScroll(): ScreenScroll {
  const scrollOffset = useSharedValue(0);
  const updateTabBar = useCompactTabBarOnScroll();

  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      scrollOffset.set(event.nativeEvent.contentOffset.y);
      updateTabBar(event);
    },
    [scrollOffset, updateTabBar],
  );

  return { scrollOffset, scrollProps: { onScroll, scrollEventThrottle: FRAME_INTERVAL_MS } };
}
