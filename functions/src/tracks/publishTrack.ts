import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { coordinateSchema } from '@/domain/geo/coordinate';
import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import { isMediaRef } from '@/domain/media/media';
import { listAttachments } from '@/domain/tracks/attachments';
import type { publishTrackContract } from '@/domain/tracks/contracts';
import { assertPublishable, getPublicView, type PublicView } from '@/domain/tracks/publicView';
import { hasRecordedLine } from '@/domain/tracks/track';
import type { LiveTrackDocument } from '@/domain/tracks/trackDocument';
import { assertPlaceCapacity } from '@/domain/tracks/trackEdits';
import { placeDocumentSchema, type Work } from '@/domain/tracks/work';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

import { readOwnLiveTrack } from './trackDocuments';

/** The fields of a work that an update does not change. */
type WorkState = Pick<Work, 'status' | 'likeCount' | 'commentCount' | 'publishedAt'>;

function createWorkContent(track: LiveTrackDocument, view: PublicView): Omit<Work, 'id' | keyof WorkState> {
  const visibleMedia = listAttachments({ media: track.media, places: view.places }).filter(isMediaRef);
  return {
    ownerId: track.ownerId,
    title: track.title,
    mode: track.mode,
    distanceM: Math.round(view.distanceM),
    durationS: track.durationS,
    polyline: encodePolyline(view.line),
    hasRecordedLine: hasRecordedLine(track),
    coverUrl: visibleMedia.find(({ kind }) => kind === 'image')?.url ?? null,
    intro: track.intro,
    media: track.media,
    placeCount: view.places.length,
  };
}

/** The rules cannot decode a polyline, and a vertex out of range would break every reader's map. */
function assertValidLine(polyline: string): void {
  if (!coordinateSchema.array().safeParse(decodePolyline(polyline)).success) {
    throw new AppError('common/INVALID_REQUEST');
  }
}

/** Creates or updates the public copy of a track. */
export async function publishTrack(
  { firestore, getNowMs }: ServerContext,
  caller: Caller,
  { trackId, revision }: RequestOf<typeof publishTrackContract>,
): Promise<null> {
  const trackReference = firestore.doc(`tracks/${trackId}`);
  const workReference = firestore.doc(`works/${trackId}`);

  await firestore.runTransaction(async (transaction) => {
    const track = await readOwnLiveTrack(firestore, transaction, { trackId, ownerId: caller.userId });
    if (track.revision !== revision) throw new AppError('tracks/REVISION_CONFLICT');
    const [trackPlaces, work, workPlaces] = await Promise.all([
      transaction.get(trackReference.collection('places').orderBy('order')),
      transaction.get(workReference),
      transaction.get(workReference.collection('places').select()),
    ]);
    assertValidLine(track.polyline);
    assertPlaceCapacity(trackPlaces.size);
    const trackWithPlaces = { ...track, places: parseDocuments(trackPlaces, placeDocumentSchema) };
    assertPublishable(trackWithPlaces);

    const view = getPublicView(trackWithPlaces);
    const content = createWorkContent(track, view);
    const publishedAt = new Date(getNowMs());
    const initialState: WorkState = { status: 'visible', likeCount: 0, commentCount: 0, publishedAt };
    if (work.exists) transaction.update(workReference, content);
    else transaction.create(workReference, { ...content, ...initialState });

    workPlaces.docs
      .filter((document) => !view.places.some(({ id }) => id === document.id))
      .forEach((document) => transaction.delete(document.ref));
    view.places.forEach(({ id, ...place }, order) =>
      transaction.set(workReference.collection('places').doc(id), { ...place, order }),
    );
    transaction.update(trackReference, {
      status: 'published',
      publishedRevision: revision,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
  return null;
}
