import type { LocationShare } from '@/domain/sharing/locationShare';
import { HOUR_MS } from '@/domain/time';

/** `setTimeout` overflows on a delay of weeks, and an expiry comes from another user's clock. */
const MAX_DELAY_MS = HOUR_MS;

/** No document changes when a share expires, so no listener reports it. */
export class ShareExpiryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onExpiry: () => void) {}

  /** Calls `onExpiry` no later than the first expiry after `nowMs`, replacing the previous schedule. */
  scheduleExpiry(shares: readonly LocationShare[], nowMs: number): void {
    this.cancelExpiry();
    const delaysMs = shares
      .flatMap(({ expiresAt }) => (expiresAt ? expiresAt.getTime() - nowMs : []))
      .filter((delayMs) => delayMs > 0);
    if (delaysMs.length > 0) this.timer = setTimeout(this.onExpiry, Math.min(MAX_DELAY_MS, ...delaysMs));
  }

  cancelExpiry(): void {
    clearTimeout(this.timer);
  }
}
