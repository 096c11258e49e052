/** `undetermined` means that the system will show its dialog; `denied`, that only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'denied' | 'granted';

export type PermissionScope = 'foreground' | 'background';

export interface LocationPermission extends Record<PermissionScope, PermissionStatus> {
  /** False if the user allowed only an approximate location, which is off by kilometres. */
  isPrecise: boolean;
  /** The phone's own location switch. */
  isServiceEnabled: boolean;
}

export type LocationAccess = 'undetermined' | 'denied' | 'serviceDisabled' | 'approximate' | 'precise';

export function getLocationAccess(permission: LocationPermission): LocationAccess {
  // iOS reports every app as denied while the service is off, so the service is checked first.
  if (!permission.isServiceEnabled) return 'serviceDisabled';
  if (permission.foreground !== 'granted') return permission.foreground;
  return permission.isPrecise ? 'precise' : 'approximate';
}

export function canReceiveFixes(permission: LocationPermission): boolean {
  return permission.isServiceEnabled && permission.foreground === 'granted';
}
