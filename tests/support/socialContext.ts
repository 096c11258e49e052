import { registerPushToken } from '@/functions/src/push/pushTokens';

import { createCaller, createIsolatedContext } from './serverContext';
import { createUser } from './users';

/**
 * Returns an isolated context with one user for each of `nicknames`, and the notifications sent to them.
 * Each user has one push token, and can be passed to a handler as its caller.
 */
export async function createSocialContext(...nicknames: string[]) {
  const notifications = [];
  const context = createIsolatedContext({
    pushGateway: {
      async sendNotifications(batch) {
        notifications.push(...batch);
        return [];
      },
    },
  });

  const users = [];
  for (const nickname of nicknames) {
    const user = await createUser(nickname, context);
    const caller = createCaller(user.id);
    await registerPushToken(context, caller, { platform: 'ios', token: `token-${user.id}` });
    users.push({ ...user, ...caller });
  }
  return { context, users, notifications };
}

/** Returns the fields of every document in the collection at `path`. */
export async function readCollection({ firestore }, path: string) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}
