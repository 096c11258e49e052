import { AppError } from '@/domain/errors';
import type { DeviceStatusStore } from '@/lib/platform/device/deviceStatus';

/** Throws `common/UNREACHABLE` while offline, before a Firestore write that would otherwise stay pending. */
export function assertOnline(deviceStatus: DeviceStatusStore): void {
  if (!deviceStatus.getState().isOnline) throw new AppError('common/UNREACHABLE');
}
