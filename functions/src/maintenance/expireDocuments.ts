import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import type { Firestore, Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

export const CLEAN_UP_PAGE_SIZE = 200;

/** Their documents have no purpose after `expiresAt`. */
const EPHEMERAL_COLLECTIONS = [
  'locationShares',
  'radarSessions',
  'groupInvites',
  'signInCodes',
  'rateLimits',
];

/**
 * `expireDocument` has to take the document out of the result of `query`. Each page is a transaction, so
 * that a document that its owner renews at the same moment is not expired.
 */
async function expireQueryResult(
  firestore: Firestore,
  query: Query,
  expireDocument: (transaction: Transaction, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(query.limit(CLEAN_UP_PAGE_SIZE));
      page.forEach((document) => expireDocument(transaction, document));
      return page.size;
    });
  } while (documentCount === CLEAN_UP_PAGE_SIZE);
}

export function expireGuideRequests({ firestore, getNowMs }: ServerContext): Promise<void> {
  const query = firestore
    .collection('guideRequests')
    .where('state', '==', 'sent')
    .where('at', '<=', new Date(getNowMs() - GUIDE_REQUEST_LIFETIME_MS));
  return expireQueryResult(firestore, query, (transaction, { ref }) =>
    transaction.update(ref, { state: 'expired' }),
  );
}

export async function deleteExpiredDocuments({ firestore, getNowMs }: ServerContext): Promise<void> {
  for (const collectionName of EPHEMERAL_COLLECTIONS) {
    const query = firestore.collection(collectionName).where('expiresAt', '<=', new Date(getNowMs()));
    await expireQueryResult(firestore, query, (transaction, { ref }) => transaction.delete(ref));
  }
}
