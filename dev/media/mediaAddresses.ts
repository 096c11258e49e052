import { getDevServerUrl } from '@/dev/backend/addresses';

/** The dev server serves this bucket at `/media`. */
export const DEV_BUCKET = 'media';

export function getDevMediaBaseUrl(): string {
  return getDevServerUrl(`/${DEV_BUCKET}`);
}
