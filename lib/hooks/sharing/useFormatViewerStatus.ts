import type { Viewer } from '@/domain/sharing/viewers';
import { SECOND_MS } from '@/domain/time';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatViewerStatus } from '@/lib/i18n/sharing';

const TIME_LEFT_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Returns `formatViewerStatus` for the current time, and re-renders the caller as that passes. */
export function useFormatViewerStatus(): (viewer: Viewer) => string {
  const nowMs = useNowMs(TIME_LEFT_REFRESH_INTERVAL_MS);
  return (viewer) => formatViewerStatus(viewer, nowMs);
}
