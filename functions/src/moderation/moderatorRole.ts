import type { Auth } from 'firebase-admin/auth';

import type { ServerContext } from '@/functions/src/serverContext';

export async function hasModeratorRole(auth: Auth, userId: string): Promise<boolean> {
  const { customClaims } = await auth.getUser(userId);
  return customClaims?.moderator === true;
}

/**
 * Sets the custom claim, preserving the user's other claims. An ID token retains a revoked claim for up to an
 * hour, so the rules also refuse any user who is listed in `revokedModerators`.
 */
export async function setModeratorRole(
  { auth, firestore }: Pick<ServerContext, 'auth' | 'firestore'>,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  const revocation = firestore.doc(`revokedModerators/${userId}`);
  await (isModerator ? revocation.delete() : revocation.set({}));
  await auth.setCustomUserClaims(userId, { ...customClaims, moderator: isModerator });
}
