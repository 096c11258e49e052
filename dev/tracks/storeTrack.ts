import { FieldValue } from 'firebase-admin/firestore';

import { createRevision } from '@/domain/tracks/revisions';
import { createUnsyncedTrack, type TrackDraft } from '@/domain/tracks/trackEdits';
import type { ServerContext } from '@/functions/src/serverContext';

/** Writes the documents that the owner's phone would upload as revision 1 of `draft`. */
export async function storeTrack(
  { firestore }: ServerContext,
  { trackId, ownerId }: { trackId: string; ownerId: string },
  draft: TrackDraft,
): Promise<void> {
  const { document, places } = createRevision(createUnsyncedTrack(trackId, draft), trackId, null);
  const { id, ...fields } = document;
  const reference = firestore.doc(`tracks/${id}`);
  const batch = firestore
    .batch()
    .set(reference, { ...fields, ownerId, updatedAt: FieldValue.serverTimestamp() });
  places.forEach(({ id: placeId, ...place }) =>
    batch.set(reference.collection('places').doc(placeId), place),
  );
  draft.pointChunks.forEach((chunk, index) =>
    batch.set(reference.collection('pointChunks').doc(`${index}`), chunk),
  );
  await batch.commit();
}
