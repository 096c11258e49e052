import { useUserSession } from '@/contexts/RuntimeContext';
import type { LocalMedia } from '@/domain/media/media';
import type { CapturedFile, ImagePickOptions, PickSource } from '@/lib/platform/media/mediaServices';
import { importMedia } from '@/lib/services/media/importMedia';

import { useShowMediaError } from './useShowMediaError';

interface MediaPickActions {
  pickImages: (options: ImagePickOptions) => Promise<LocalMedia[]>;
  pickVideo: (source: PickSource) => Promise<LocalMedia[]>;
}

/** Neither action rejects: each resolves with the files that are within the limits, and shows any error. */
export function usePickMedia(): MediaPickActions {
  const { context } = useUserSession();
  const showMediaError = useShowMediaError();

  function handleError(error: unknown): never[] {
    showMediaError(error);
    return [];
  }

  async function importFiles(selection: Promise<CapturedFile[]>): Promise<LocalMedia[]> {
    const files = await selection.catch(handleError);
    const results = await Promise.all(files.map((file) => importMedia(context, file).catch(handleError)));
    return results.flat();
  }

  return {
    pickImages: (options) => importFiles(context.mediaPicker.pickImages(options)),
    pickVideo: (source) => importFiles(context.mediaPicker.pickVideo(source)),
  };
}
