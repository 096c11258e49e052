import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, doc, type Firestore, getDocs, query, setLogLevel, writeBatch } from 'firebase/firestore';

import { getPort, LOOPBACK_HOST } from '@/dev/backend/addresses';

/** Each role is also the id of the user who has it. */
export const SIGNED_IN_ROLES = [
  'owner',
  'friend',
  'formerFriend',
  'member',
  'formerMember',
  'stranger',
  'moderator',
];
const ROLES = [...SIGNED_IN_ROLES, 'signedOut'];
const CLAIMS_BY_USER_ID = { moderator: { moderator: true }, formerModerator: { moderator: false } };

let environment: RulesTestEnvironment;
const clientsByUserId = new Map<string, Firestore>();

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

afterAll(async () => {
  // `cleanup` does not wait for the clients' streams to close.
  await Promise.all([...clientsByUserId.values()].map((client) => client.terminate()));
  await environment.cleanup();
});

/** Returns a client under the rules. It is signed in as `userId`, unless that is `signedOut`. */
export function getFirestoreAs(userId: string): Firestore {
  if (!clientsByUserId.has(userId)) {
    const context =
      userId === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, CLAIMS_BY_USER_ID[userId]);
    clientsByUserId.set(userId, context.firestore());
  }
  return clientsByUserId.get(userId);
}

export function getReferenceAs(userId: string, path: string) {
  return doc(getFirestoreAs(userId), path);
}

export function listDocumentsAs(userId: string, path: string, ...filters) {
  return getDocs(query(collection(getFirestoreAs(userId), path), ...filters));
}

/** Writes documents as the server would, bypassing the rules. */
export function seedDocuments(documentsByPath: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    Object.entries(documentsByPath).forEach(([path, data]) => batch.set(doc(firestore, path), data));
    await batch.commit();
    await firestore.terminate();
  });
}

type Operation = (role: string) => Promise<unknown>;

async function expectOutcome(roles: string[], runOperation: Operation, expectedOutcome: string) {
  const results = await Promise.allSettled(roles.map((role) => runOperation(role)));
  const outcomes = results.map(({ status, reason }) => (status === 'fulfilled' ? 'allowed' : reason.code));

  expect(roles.map((role, index) => `${role}: ${outcomes[index]}`)).toEqual(
    roles.map((role) => `${role}: ${expectedOutcome}`),
  );
}

/** Runs the operation in every role. The denied roles run first, because an allowed write changes the data. */
export async function expectAllowedOnlyFor(allowedRoles: string[], runOperation: Operation) {
  const deniedRoles = ROLES.filter((role) => !allowedRoles.includes(role));
  await expectOutcome(deniedRoles, runOperation, 'permission-denied');
  await expectOutcome(allowedRoles, runOperation, 'allowed');
}
