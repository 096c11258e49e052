import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { FriendLocation } from '@/domain/sharing/friendLocation';
import { SECOND_MS } from '@/domain/time';
import { useNowMs } from '@/lib/hooks/useNowMs';

const AGE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Subscribes to friends' locations while `isEnabled`, without re-rendering the caller. */
export function useFriendLocationUpdates(isEnabled: boolean): void {
  const { friendLocations } = useSessionServices();
  useEffect(() => (isEnabled ? friendLocations.addConsumer() : undefined), [isEnabled, friendLocations]);
}

/** The last known locations of the friends who share with the user, and the time that gives their ages. */
export function useFriendLocations(): { locations: FriendLocation[]; nowMs: number } {
  return {
    locations: useStore(useSessionServices().friendLocations.store, ({ locations }) => locations),
    nowMs: useNowMs(AGE_REFRESH_INTERVAL_MS),
  };
}
