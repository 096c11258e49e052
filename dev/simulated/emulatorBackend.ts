import { deleteApp, type FirebaseOptions, initializeApp, onLog } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  terminate,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { getBackendHost, getPort, PROJECT_ID } from '@/dev/backend/addresses';
import { signInWithToken } from '@/lib/api/auth';
import type { Backend } from '@/lib/api/backend';

export const EMULATOR_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'dev' };

const reachableBackends = new Set<Backend>();

// The Firestore emulator occasionally interleaves two messages on one gRPC stream. The SDK reads the
// corrupt length as an exhausted quota and waits a minute before it reconnects; this reconnects at once.
onLog(
  ({ message }) => {
    if (!message.includes('Received message larger than max')) return;
    for (const { firestore } of reachableBackends) {
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    }
  },
  { level: 'error' },
);

export function connectToEmulators(backend: Backend): Backend {
  reachableBackends.add(backend);
  connectAuthEmulator(backend.auth, `http://${getBackendHost()}:${getPort('auth')}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.firestore, getBackendHost(), getPort('firestore'));
  connectFunctionsEmulator(backend.functions, getBackendHost(), getPort('functions'));
  return backend;
}

/** `appName` separates the credentials of phones that share a process or a browser. */
export function createEmulatorBackend(
  appName: string,
  persistence: Persistence = inMemoryPersistence,
): Backend {
  const app = initializeApp(EMULATOR_OPTIONS, appName);
  return connectToEmulators({
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  });
}

/** Disconnects Firestore and makes function calls fail as they do without a network, or restores both. */
export async function setBackendReachable(backend: Backend, isReachable: boolean): Promise<void> {
  // Enabling an enabled network adds every listener a second time, which breaks the client.
  if (isReachable === reachableBackends.has(backend)) return;
  connectFunctionsEmulator(
    backend.functions,
    getBackendHost(),
    getPort(isReachable ? 'functions' : 'devServer'),
  );
  if (isReachable) reachableBackends.add(backend);
  else reachableBackends.delete(backend);
  await (isReachable ? enableNetwork(backend.firestore) : disableNetwork(backend.firestore));
}

/** Signs in without a code: the Auth emulator accepts unsigned JSON as a custom token. */
export function signInAsUser(backend: Backend, userId: string): Promise<void> {
  return signInWithToken(backend, JSON.stringify({ uid: userId }));
}

export async function closeBackend(backend: Backend): Promise<void> {
  reachableBackends.delete(backend);
  await terminate(backend.firestore);
  await deleteApp(backend.auth.app);
}
