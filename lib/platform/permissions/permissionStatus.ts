import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/domain/location/permission';

/** Ignores `status`, which on Android 13 is `denied` for notifications even before the first prompt. */
export function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
