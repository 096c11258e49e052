import { subscribeToUserId } from '@/lib/api/auth';
import type { AppServices } from '@/lib/platform/appServices';
import type { Unsubscribe } from '@/lib/utils/store';

/**
 * Revokes the device's token at each sign-out and each signed-out launch, and retries until that succeeds.
 * After an offline sign-out the server still has the token, and Android can revoke it only with a connection.
 */
export function revokePushWhileSignedOut({
  backend,
  deviceStatus,
  pushService,
  errorReporter,
}: AppServices): Unsubscribe {
  let isRevocationPending = false;

  async function revokeTokenIfPending(): Promise<void> {
    if (!isRevocationPending) return;
    try {
      await pushService.unregister();
      isRevocationPending = false;
    } catch (error) {
      if (deviceStatus.getState().isOnline) errorReporter.reportError(error);
    }
  }

  const subscriptions = [
    subscribeToUserId(backend, (userId) => {
      isRevocationPending = userId === null;
      void revokeTokenIfPending();
    }),
    deviceStatus.subscribe(() => void revokeTokenIfPending()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
