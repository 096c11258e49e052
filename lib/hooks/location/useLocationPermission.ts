import { useStore } from 'zustand';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import {
  canReceiveFixes,
  getLocationAccess,
  type LocationAccess,
  type LocationPermission,
  type PermissionScope,
} from '@/domain/location/permission';

interface LocationPermissionControls {
  permission: LocationPermission;
  access: LocationAccess;
  /** Whether fixes are available, precise or not. */
  isGranted: boolean;
  requestPermission: (scope: PermissionScope) => void;
  openSettings: () => void;
}

/** The current permission. It is read again whenever the app returns to the foreground. */
export function useLocationPermission(): LocationPermissionControls {
  const { locationProvider } = useAppServices();
  const { location } = useSessionServices();
  const { showError } = useToast();
  const permission = useStore(location.store, (state) => state.permission);

  return {
    permission,
    access: getLocationAccess(permission),
    isGranted: canReceiveFixes(permission),
    requestPermission: (scope) => void location.requestPermission(scope).catch(showError),
    openSettings: () => void locationProvider.openSettings().catch(showError),
  };
}
