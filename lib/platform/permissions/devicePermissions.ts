import type { PermissionStatus } from '@/domain/location/permission';

/** Location has two levels, and belongs to the LocationProvider. The photo pickers need no permission. */
export type PermissionName = 'notifications' | 'microphone' | 'camera';

export interface DevicePermissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
