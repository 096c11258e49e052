import { useAppServices } from '@/contexts/RuntimeContext';
import { type Attachment, isLocalMedia } from '@/domain/media/media';
import { isStoreUrl } from '@/domain/media/mediaUrl';

/** Returns the URI from which to load `source`, or null for a URL outside the configured media store. */
export function useMediaUri(source: Attachment | string | null): string | null {
  const { mediaFiles, mediaStore } = useAppServices();
  if (source === null) return null;
  if (typeof source !== 'string' && isLocalMedia(source)) return mediaFiles.getUri(source.path);

  const url = typeof source === 'string' ? source : source.url;
  return isStoreUrl(url, mediaStore.baseUrl) ? url : null;
}
