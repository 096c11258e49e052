import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { LocationFix } from '@/domain/geo/fix';

/** As `useIsFocused`, but also usable in a sheet or overlay, which is outside every screen. */
function useIsVisible(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The latest fix, updated while the caller is visible. It never requests permission.
 * The caller re-renders on every fix, so call it from a map layer or a row, not from a screen.
 */
export function useUserLocation(): LocationFix | null {
  const { location } = useSessionServices();
  const isVisible = useIsVisible();

  useEffect(
    () => (isVisible ? location.addConsumer({ level: 'display' }) : undefined),
    [isVisible, location],
  );

  return useStore(location.store, (state) => state.lastFix);
}
