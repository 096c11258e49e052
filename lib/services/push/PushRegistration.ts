import type { PermissionStatus } from '@/domain/location/permission';
import { pushDataSchema, type PushTarget } from '@/domain/push/pushPayload';
import type { PushToken } from '@/domain/push/pushToken';
import { registerPushToken, unregisterPushToken } from '@/lib/api/pushTokens';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { Unsubscribe } from '@/lib/utils/store';

/** Assigns this phone's token to the signed-in user, and accepts only that user's notifications. */
export class PushRegistration implements SessionService {
  /** Orders the removal at sign-out after a registration in flight. */
  private readonly requestQueue = new SerialQueue();
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;
  private hasRequestedPermission = false;
  private deviceToken: PushToken | null = null;
  private acknowledgedToken: string | null = null;
  private openChatId: string | null = null;

  constructor(private readonly context: SessionContext) {}

  start(): void {
    const { pushService, deviceStatus } = this.context;
    this.isRunning = true;
    pushService.setBannerFilter((data) => this.shouldShowBanner(data));
    this.subscriptions = [
      pushService.onTokenChange((pushToken) => this.uploadToken(pushToken)),
      // Retries a failed upload, and detects a permission that was granted in the system's settings.
      deviceStatus.subscribe(({ isOnline, isForeground }) => {
        if (isOnline && isForeground) this.refreshToken();
      }),
    ];
    this.refreshToken();
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.context.pushService.setBannerFilter(null);
  }

  /** Removes the token from the server. `revokePushWhileSignedOut` then revokes it on the device. */
  prepareSignOut(): Promise<void> {
    this.stop();
    return this.requestQueue.runTask(async () => {
      if (this.deviceToken) await unregisterPushToken(this.context.backend, this.deviceToken);
    });
  }

  /** Shows the system's prompt if it is still available, and registers the phone if the user agrees. */
  async requestPermission(): Promise<PermissionStatus> {
    const status = await this.context.permissions.requestPermission('notifications');
    this.refreshToken();
    return status;
  }

  /** Prompts at most once per launch, because Android would prompt again after a first refusal. */
  async requestPermissionOnce(): Promise<void> {
    if (this.hasRequestedPermission) return;
    this.hasRequestedPermission = true;
    if ((await this.context.permissions.getStatus('notifications')) === 'undetermined') {
      await this.requestPermission();
    }
  }

  /** Names the chat on screen, whose messages need no banner. */
  setOpenChatId(chatId: string | null): void {
    this.openChatId = chatId;
  }

  /** A tap that launched the app is delivered to the first subscriber. */
  subscribeToOpenedTargets(listener: (target: PushTarget) => void): Unsubscribe {
    return this.context.pushService.onOpen((data) => {
      const target = this.parseOwnTarget(data);
      if (target) listener(target);
    });
  }

  private refreshToken(): void {
    this.context.pushService.register().then((pushToken) => {
      if (pushToken) this.uploadToken(pushToken);
    }, this.context.errorReporter.reportError);
  }

  private uploadToken(pushToken: PushToken): void {
    const { backend, deviceStatus, errorReporter } = this.context;
    this.deviceToken = pushToken;
    this.requestQueue
      .runTask(async () => {
        const canUpload = this.isRunning && deviceStatus.getState().isOnline;
        if (!canUpload || pushToken.token === this.acknowledgedToken) return;
        await registerPushToken(backend, pushToken);
        this.acknowledgedToken = pushToken.token;
      })
      .catch(errorReporter.reportError);
  }

  private parseOwnTarget(data: unknown): PushTarget | null {
    const pushData = pushDataSchema.safeParse(data).data;
    return pushData?.recipientId === this.context.userId ? pushData.target : null;
  }

  private shouldShowBanner(data: unknown): boolean {
    const target = this.parseOwnTarget(data);
    // In the foreground, a guide request starts navigation automatically.
    if (target === null || target.kind === 'guideRequest') return false;
    return !('chatId' in target && target.chatId === this.openChatId);
  }
}
