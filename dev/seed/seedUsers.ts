import { ensureUserDocument } from '@/functions/src/auth/accounts';
import type { ServerContext } from '@/functions/src/serverContext';

import type { SeedUser } from './testLogins';

/** Creates the account and profile that signing in and completing Profile setup would create. */
export async function seedUser(context: ServerContext, { id, nickname, email }: SeedUser): Promise<void> {
  const { users } = await context.auth.getUsers([{ uid: id }]);
  if (users.length === 0) await context.auth.createUser({ uid: id, email });
  await ensureUserDocument(context, id);
  await context.firestore.doc(`users/${id}`).update({ nickname });
}
