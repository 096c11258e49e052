import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Deletes every document that `query` matches, in batches. Subcollections are not deleted. */
export async function deleteMatchingDocuments(query: Query): Promise<void> {
  for (;;) {
    const snapshot = await query.select().limit(BATCH_SIZE).get();
    if (snapshot.empty) return;
    const batch = query.firestore.batch();
    snapshot.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  }
}
