import { fetchSentPushes } from '@/dev/push/pushClient';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import type { PushTarget } from '@/domain/push/pushPayload';
import { fetchPushTokens, registerPushToken } from '@/functions/src/push/pushTokens';

import { adminContext } from './users';

export function registerIosToken(context, userId: string, token: string) {
  return registerPushToken(context, { userId }, { platform: 'ios', token });
}

export async function listPushTokens({ firestore }, userId: string) {
  return (await fetchPushTokens(firestore, [userId])).map(({ token }) => token).sort();
}

/** Returns the id of the user to whom the server has assigned `token`, or null. */
export async function fetchTokenOwnerId(token: string, context = adminContext) {
  const { docs } = await context.firestore.collection('pushTokens').where('token', '==', token).get();
  return docs[0]?.get('userId') ?? null;
}

/** A phone registers in the background, and receives nothing that is sent before then. */
export function waitForPushRegistration(phone: SimulatedPhone) {
  return waitUntil(async () => (await fetchTokenOwnerId(phone.pushService.token)) !== null);
}

/** Resolves with the latest notification of `kind` that was sent to `phone`. */
export function waitForPush(phone: SimulatedPhone, kind: PushTarget['kind']) {
  return waitUntil(async () => {
    const pushes = await fetchSentPushes(phone.pushService.token);
    return pushes.find(({ data }) => data.target.kind === kind) ?? false;
  });
}
