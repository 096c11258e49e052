import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { getPort, LOOPBACK_HOST } from '@/dev/backend/addresses';

let environment: RulesTestEnvironment;
const clients = new Map<string, Firestore>();

beforeAll(async () => {
  // The SDK logs every denied write, and these tests expect many.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${crypto.randomUUID()}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: getPort('firestore'),
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());

/** Returns a client under the rules, signed in as `userId` with custom `claims`, or signed out for null. */
export function getFirestoreAs(userId: string | null, claims = {}): Firestore {
  const key = JSON.stringify([userId, claims]);
  if (!clients.has(key)) {
    const context =
      userId === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, claims);
    clients.set(key, context.firestore());
  }
  return clients.get(key);
}

/** Writes documents as the server would, bypassing the rules. */
export function seedDocuments(documentsByPath: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    Object.entries(documentsByPath).forEach(([path, data]) => batch.set(doc(firestore, path), data));
    await batch.commit();
  });
}
