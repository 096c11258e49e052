import { Agent } from 'node:http';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevProviders } from '@/dev/functions/devProviders';
import type { ServerContext } from '@/functions/src/serverContext';

import { getPort, LOOPBACK_HOST, PROJECT_ID } from './addresses';

/** Returns the context that handlers receive, connected to the emulators, for seeds and tests. */
export function createAdminContext(projectId: string = PROJECT_ID): ServerContext {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort('firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort('auth')}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  // No keep-alive: the Auth emulator can close an idle connection while this process is too busy to notice.
  const app = initializeApp({ projectId, httpAgent: new Agent({ keepAlive: false }) }, crypto.randomUUID());
  return { ...createDevProviders(), auth: getAuth(app), firestore: getFirestore(app), getNowMs: Date.now };
}

export async function closeAdminContext({ auth, firestore }: ServerContext): Promise<void> {
  await firestore.terminate();
  await deleteApp(auth.app);
}
