import type { PushToken } from '@/domain/push/pushToken';
import type { DevicePermissions } from '@/lib/platform/permissions/devicePermissions';
import type { BannerFilter, PushService } from '@/lib/platform/push/pushService';
import type { Unsubscribe } from '@/lib/utils/store';

/** A phone's side of push. `fetchSentPushes` lists what was sent to `token`; `openNotification` taps one. */
export class SimulatedPushService implements PushService {
  token: string = crypto.randomUUID();
  private bannerFilter: BannerFilter | null = null;
  private readonly tokenHandlers = new Set<(pushToken: PushToken) => void>();
  private readonly openHandlers = new Set<(data: unknown) => void>();
  private readonly pendingTaps: unknown[] = [];

  constructor(private readonly permissions: DevicePermissions) {}

  async register(): Promise<PushToken | null> {
    return (await this.permissions.getStatus('notifications')) === 'granted' ? this.getPushToken() : null;
  }

  async unregister(): Promise<void> {
    this.token = crypto.randomUUID();
  }

  onTokenChange(handler: (pushToken: PushToken) => void): Unsubscribe {
    this.tokenHandlers.add(handler);
    return () => void this.tokenHandlers.delete(handler);
  }

  onOpen(handler: (data: unknown) => void): Unsubscribe {
    this.openHandlers.add(handler);
    this.pendingTaps.splice(0).forEach((data) => handler(data));
    return () => void this.openHandlers.delete(handler);
  }

  setBannerFilter(filter: BannerFilter | null): void {
    this.bannerFilter = filter;
  }

  /** Whether the app, in the foreground, would show a notification with `data`. */
  showsBanner(data: unknown): boolean {
    return this.bannerFilter?.(data) ?? false;
  }

  /** Taps a notification. Without an `onOpen` handler the tap is queued, like one that launches the app. */
  openNotification(data: unknown): void {
    if (this.openHandlers.size === 0) this.pendingTaps.push(data);
    this.openHandlers.forEach((handler) => handler(data));
  }

  /** Replaces the token, as APNs and FCM may at any time. */
  rotateToken(): void {
    this.token = crypto.randomUUID();
    this.tokenHandlers.forEach((handler) => handler(this.getPushToken()));
  }

  private getPushToken(): PushToken {
    return { platform: 'android', token: this.token };
  }
}
