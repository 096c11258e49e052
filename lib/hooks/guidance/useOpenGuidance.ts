import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';

import { useGuidance } from './useGuidance';
import { useRemoveScreens } from './useRemoveScreens';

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
