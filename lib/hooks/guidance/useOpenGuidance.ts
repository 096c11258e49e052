import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';

import type { MainStackParamList } from '@/navigation/types';

import { useGuidance } from './useGuidance';

type ScreenName = keyof MainStackParamList;

/** Returns a function that removes screens from anywhere in the root stack, and leaves the others as they are. */
function useRemoveScreens(): (names: ScreenName[]) => void {
  const container = use(NavigationContainerRefContext);
  return useCallback(
    (names) => {
      const state = container?.isReady() ? container.getRootState() : undefined;
      if (!state) return;
      const routes = state.routes.filter((route) => !names.some((name) => name === route.name));
      if (routes.length < state.routes.length)
        container?.resetRoot({ ...state, routes, index: routes.length - 1 });
    },
    [container],
  );
}

/** Returns a function that shows the Guidance screen, and closes the screens on which its trip was planned. */
export function useOpenGuidance(): () => void {
  const container = use(NavigationContainerRefContext);
  const removeScreens = useRemoveScreens();
  return useCallback(() => {
    const isInStack = container?.getRootState()?.routes.some((route) => route.name === 'Guidance');
    container?.dispatch(isInStack ? StackActions.popTo('Guidance') : StackActions.push('Guidance'));
    removeScreens(['PlaceSearch', 'RoutePreview']);
  }, [container, removeScreens]);
}

export function useCloseGuidanceAfterTrip(): void {
  const hasTrip = useGuidance((state) => state.trip !== null);
  const removeScreens = useRemoveScreens();
  useEffect(() => {
    if (!hasTrip) removeScreens(['Guidance']);
  }, [hasTrip, removeScreens]);
}
