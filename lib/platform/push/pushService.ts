import type { PushToken } from '@/domain/push/pushToken';
import type { Unsubscribe } from '@/lib/utils/store';

/** Decides from a notification's unvalidated data whether it is shown while the app is in the foreground. */
export type BannerFilter = (data: unknown) => boolean;

export interface PushService {
  /** Returns the device's token, or null without the notification permission. It shows no prompt. */
  register(): Promise<PushToken | null>;
  /** Stops delivery to this device and dismisses the notifications that it shows. */
  unregister(): Promise<void>;
  /** `handler` must not call `register`, which emits this event. */
  onTokenChange(handler: (pushToken: PushToken) => void): Unsubscribe;
  /** Emits the data of each tapped notification once, including a tap that launched the app. */
  onOpen(handler: (data: unknown) => void): Unsubscribe;
  /** Without a filter, no notification is shown in the foreground. */
  setBannerFilter(filter: BannerFilter | null): void;
}
