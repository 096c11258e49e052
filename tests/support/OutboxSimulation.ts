import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import type { NewMessage } from '@/lib/api/messages';
import { MessageOutbox } from '@/lib/services/chats/MessageOutbox';
import { UploadQueue } from '@/lib/services/media/UploadQueue';
import { UserStorage } from '@/lib/storage/UserStorage';

import { FaultyFileStore } from './FaultyFileStore';

/** `lostResponse`: the server applies the request, and the phone sees a failure. */
type RequestOutcome = 'succeeded' | 'lostRequest' | 'lostResponse';

/**
 * The real outbox and upload queue on a faulty disk, with a server whose requests complete only when a
 * test calls `completeRequest`. Route lib/api/messages to `createMessage` and `fetchMessage`.
 */
export class OutboxSimulation {
  readonly deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  readonly storedMessages: NewMessage[] = [];
  /** The server refuses the messages for which this returns true. */
  isRefused: (message: NewMessage) => boolean = () => false;
  fileStore = new FaultyFileStore();
  outbox: MessageOutbox;
  private uploads: UploadQueue;
  private pendingRequests: ((outcome: RequestOutcome) => void)[] = [];

  /** Kills the running process, whose requests can still reach the server, and starts a new one. */
  async restartApp() {
    this.stopApp();
    this.fileStore = new FaultyFileStore(this.fileStore.files);
    const services = { fileStore: this.fileStore, errorReporter: { reportError: () => {} } };
    const context = {
      ...services,
      userId: 'theo',
      storage: new UserStorage(services, 'theo'),
      deviceStatus: this.deviceStatus,
      createId: () => crypto.randomUUID(),
      mediaStore: {
        getUrl: ({ id }) => `https://media.test/${id}`,
        upload: ({ id, sizeBytes }) =>
          this.sendRequest(() => ({ url: `https://media.test/${id}`, sizeBytes })),
        remove: () => this.sendRequest(() => {}),
      },
    };
    this.uploads = new UploadQueue(context);
    this.outbox = new MessageOutbox(context, {
      uploads: this.uploads,
      messages: { addAcknowledgedMessage: () => {} },
    });
    await this.uploads.start();
    await this.outbox.start();
  }

  stopApp() {
    this.fileStore.isKilled = true;
    this.outbox?.stop();
    this.uploads?.stop();
  }

  /** As the rules do, it refuses to write an existing message again. */
  createMessage(message: NewMessage) {
    return this.sendRequest(() => {
      if (this.isStored(message.id) || this.isRefused(message)) throw new AppError('common/FORBIDDEN');
      this.storedMessages.push(message);
      return { id: message.id };
    });
  }

  /** As the rules do, it refuses to read a missing message. */
  fetchMessage(messageId: string) {
    return this.sendRequest(() => {
      if (!this.isStored(messageId)) throw new AppError('common/FORBIDDEN');
      return { id: messageId };
    });
  }

  completeRequest(outcome: RequestOutcome, index = 0) {
    const [resolveRequest] = this.pendingRequests.splice(index % this.pendingRequests.length, 1);
    resolveRequest?.(outcome);
  }

  /** Completes every request and fires every timer until neither is left. Needs Jest's fake timers. */
  async runUntilIdle() {
    await jest.runAllTimersAsync();
    while (this.pendingRequests.length > 0) {
      this.completeRequest('succeeded');
      await jest.runAllTimersAsync();
    }
  }

  private isStored(messageId: string) {
    return this.storedMessages.some(({ id }) => id === messageId);
  }

  private async sendRequest<Response>(handleRequest: () => Response) {
    const outcome = await new Promise<RequestOutcome>((resolve) => this.pendingRequests.push(resolve));
    const response = outcome === 'lostRequest' ? undefined : handleRequest();
    if (outcome !== 'succeeded') throw new AppError('common/UNREACHABLE');
    return response;
  }
}
