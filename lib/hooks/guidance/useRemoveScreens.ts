import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { MainStackParamList } from '@/navigation/types';

type ScreenName = keyof MainStackParamList;

/** Returns a function that removes screens from anywhere in the root stack, and leaves the others as they are. */
export function useRemoveScreens(): (names: ScreenName[]) => void {
  const container = use(NavigationContainerRefContext);
  return useCallback(
    (names) => {
      const state = container?.isReady() ? container.getRootState() : undefined;
      if (!state) return;
      const routes = state.routes.filter((route) => !names.some((name) => name === route.name));
      if (routes.length < state.routes.length) {
        container?.resetRoot({ ...state, routes, index: routes.length - 1 });
      }
    },
    [container],
  );
}
