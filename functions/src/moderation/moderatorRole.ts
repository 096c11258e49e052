import type { Auth } from 'firebase-admin/auth';

export async function hasModeratorRole(auth: Auth, userId: string): Promise<boolean> {
  const { customClaims } = await auth.getUser(userId);
  return customClaims?.moderator === true;
}

/** Sets the custom claim that the rules and callables check, and keeps the user's other claims. */
export async function setModeratorRole(auth: Auth, userId: string, isModerator: boolean): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  await auth.setCustomUserClaims(userId, { ...customClaims, moderator: isModerator });
}
