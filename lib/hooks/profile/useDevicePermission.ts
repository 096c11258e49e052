import { useEffect, useState } from 'react';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { PermissionStatus } from '@/domain/location/permission';
import type { PermissionName } from '@/lib/platform/permissions/devicePermissions';

interface DevicePermission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

/** The status is read again when the app returns to the foreground, as it does from the system's settings. */
export function useDevicePermission(name: PermissionName): DevicePermission {
  const { permissions, deviceStatus } = useAppServices();
  const { push } = useSessionServices();
  const { showError } = useToast();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function readStatus(): void {
      permissions.getStatus(name).then(setStatus, showError);
    }
    readStatus();
    return deviceStatus.subscribe(readStatus);
  }, [deviceStatus, name, permissions, showError]);

  function requestPermission(): void {
    const request = name === 'notifications' ? push.requestPermission() : permissions.requestPermission(name);
    request.then(setStatus, showError);
  }

  return { status, requestPermission };
}
