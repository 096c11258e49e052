import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { UploadState } from '@/domain/media/uploadState';

/** Returns undefined for media that is not in the upload queue. */
export function useUploadState(mediaId: string): UploadState | undefined {
  return useStore(useSessionServices().uploads.store, (statesById) => statesById[mediaId]);
}

export function useRetryUpload(): (mediaId: string) => void {
  const { uploads } = useSessionServices();
  return (mediaId) => uploads.retryUpload(mediaId);
}
