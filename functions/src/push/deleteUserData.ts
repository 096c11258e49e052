import type { ServerContext } from '@/functions/src/serverContext';

import { deletePushTokens, fetchPushTokens } from './pushTokens';

export async function deleteUserPushData({ firestore }: ServerContext, userId: string): Promise<void> {
  await deletePushTokens(firestore, await fetchPushTokens(firestore, [userId]));
}
