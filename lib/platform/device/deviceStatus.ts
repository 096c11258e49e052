import type { ReadableStore } from '@/lib/utils/store';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = ReadableStore<DeviceStatus>;
