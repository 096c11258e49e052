import type { LocationProvider } from '@/lib/platform/location/locationProvider';
import type { ReadableStore } from '@/lib/utils/store';

import type { LocationService } from './LocationService';

interface RuntimeState {
  status: string;
  session: { services: { location: Pick<LocationService, 'handleFixes'> } } | null;
}

function waitUntilLoaded(runtimeStore: ReadableStore<RuntimeState>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = runtimeStore.subscribe(({ status }) => {
      if (status === 'loading') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Passes fixes to the signed-in user's session. The fixes that launch the process in the background are
 * held until every service has started and registered its consumer. Without a user, updates are stopped.
 */
export function forwardFixesToSession(
  provider: LocationProvider,
  runtimeStore: ReadableStore<RuntimeState>,
): void {
  provider.setFixHandler(async (fixes) => {
    if (runtimeStore.getState().status === 'loading') await waitUntilLoaded(runtimeStore);
    const { session } = runtimeStore.getState();
    await (session ? session.services.location.handleFixes(fixes) : provider.stopUpdates());
  });
}
