import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '@/domain/location/permission';
import type { DevicePermissions, PermissionName } from '@/lib/platform/permissions/devicePermissions';

/** A request is granted unless the permission is already denied. */
export class SimulatedPermissions implements DevicePermissions {
  readonly store = createStore<Record<PermissionName, PermissionStatus>>(() => ({
    notifications: 'granted',
    microphone: 'granted',
    camera: 'granted',
  }));

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.store.getState()[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.store.getState()[name] !== 'denied') this.store.setState({ [name]: 'granted' });
    return this.getStatus(name);
  }
}
