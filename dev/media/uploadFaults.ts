import { AppError } from '@/domain/errors';
import type { DeviceStatusStore } from '@/lib/platform/device/deviceStatus';
import type { MediaStore, TransferOptions } from '@/lib/platform/media/mediaServices';
import type { ReadableStore } from '@/lib/utils/store';

const PROGRESS_INTERVAL_MS = 100;

export interface UploadFaults {
  shouldFail: boolean;
  delayMs: number;
}

/** Makes the uploads of `mediaStore` slow or failing on demand, and all its calls fail in airplane mode. */
export function injectUploadFaults(
  mediaStore: MediaStore,
  faults: ReadableStore<UploadFaults>,
  deviceStatus: DeviceStatusStore,
): MediaStore {
  function assertOnline(): void {
    if (!deviceStatus.getState().isOnline) throw new AppError('common/UNREACHABLE');
  }

  async function delayTransfer({ signal, onProgress }: TransferOptions): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < faults.getState().delayMs; elapsedMs += PROGRESS_INTERVAL_MS) {
      onProgress(elapsedMs / faults.getState().delayMs);
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
      if (signal.aborted) throw new Error('The upload was aborted');
    }
  }

  return {
    ...mediaStore,
    async upload(file, kind, options) {
      await delayTransfer(options);
      assertOnline();
      if (faults.getState().shouldFail) throw new AppError('media/UPLOAD_FAILED');
      return mediaStore.upload(file, kind, options);
    },
    async remove(url) {
      assertOnline();
      await mediaStore.remove(url);
    },
  };
}
