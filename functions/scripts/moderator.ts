// Grants or revokes the moderator role, with the operator's Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { setModeratorRole } from '@/functions/src/moderation/moderatorRole';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <project id> <e-mail address|+phone number|uid>';

function findUser(auth: Auth, identifier: string): Promise<UserRecord> {
  if (identifier.includes('@')) return auth.getUserByEmail(identifier);
  if (identifier.startsWith('+')) return auth.getUserByPhoneNumber(identifier);
  return auth.getUser(identifier);
}

async function changeRole([action, projectId, identifier]: string[]): Promise<void> {
  if ((action !== 'grant' && action !== 'revoke') || !projectId || !identifier) throw new Error(USAGE);

  const app = initializeApp({ projectId });
  const auth = getAuth(app);
  const { uid } = await findUser(auth, identifier);
  await setModeratorRole({ auth, firestore: getFirestore(app) }, uid, action === 'grant');
  process.stdout.write(`User ${uid} is ${action === 'grant' ? 'now' : 'no longer'} a moderator.\n`);
}

changeRole(process.argv.slice(2)).catch((error: unknown) => {
  process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
  process.exitCode = 1;
});
