import { registerPushTokenContract, unregisterPushTokenContract } from '@/domain/push/contracts';
import type { PushToken } from '@/domain/push/pushToken';

import type { Backend } from './backend';
import { callFunction } from './callFunction';

export async function registerPushToken(backend: Backend, pushToken: PushToken): Promise<void> {
  await callFunction(backend, registerPushTokenContract, pushToken);
}

export async function unregisterPushToken(backend: Backend, pushToken: PushToken): Promise<void> {
  await callFunction(backend, unregisterPushTokenContract, pushToken);
}
