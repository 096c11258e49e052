import {
  collection,
  doc,
  type DocumentReference,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  type Transaction,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import type { RequestOf } from '@/domain/callable';
import { MINUTE_MS } from '@/domain/time';
import { deleteTrackContract } from '@/domain/tracks/contracts';
import type { TrackRevision } from '@/domain/tracks/revisions';
import { type TrackDocument, trackDocumentSchema } from '@/domain/tracks/trackDocument';
import { type PointChunk, pointChunkSchema } from '@/domain/tracks/trackPoints';
import { placeDocumentSchema, type WorkPlace } from '@/domain/tracks/work';
import type { Unsubscribe } from '@/lib/utils/store';
import { awaitWithTimeout } from '@/lib/utils/timeout';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { fetchDocument, fetchDocuments } from './documents';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToQuery } from './listeners';

const COMMIT_TIMEOUT_MS = MINUTE_MS;

const chunkDocumentSchema = pointChunkSchema.extend({ id: z.coerce.number() });

/** One user's tracks on the server. */
export class TrackServer {
  constructor(
    private readonly backend: Backend,
    private readonly ownerId: string,
  ) {}

  /** Emits the tracks and tombstones that were written at or after `since`, newest first. */
  subscribeToChanges(since: Date, observer: Observer<TrackDocument[]>): Unsubscribe {
    const changes = query(
      collection(this.backend.firestore, 'tracks'),
      where('ownerId', '==', this.ownerId),
      where('updatedAt', '>=', since),
      orderBy('updatedAt', 'desc'),
    );
    return subscribeToQuery(changes, trackDocumentSchema, observer);
  }

  fetchTrack(trackId: string): Promise<TrackDocument | null> {
    return fetchDocument(this.getReference(trackId), trackDocumentSchema);
  }

  fetchPlaces(trackId: string): Promise<WorkPlace[]> {
    const places = collection(this.getReference(trackId), 'places');
    return fetchDocuments(query(places, orderBy('order')), placeDocumentSchema);
  }

  async fetchPointChunks(trackId: string): Promise<PointChunk[]> {
    const reference = collection(this.getReference(trackId), 'pointChunks');
    const chunks = await fetchDocuments(reference, chunkDocumentSchema);
    return chunks.sort((first, second) => first.id - second.id).map((chunk) => pointChunkSchema.parse(chunk));
  }

  /** Writes a track and its places atomically. The rules refuse it unless it follows the stored revision. */
  async uploadRevision({ document: { id: trackId, ...fields }, places }: TrackRevision): Promise<void> {
    const reference = this.getReference(trackId);
    const storedPlaces = fields.revision > 1 ? await this.fetchPlaces(trackId) : [];
    const removedPlaces = storedPlaces.filter((stored) => !places.some(({ id }) => id === stored.id));
    await this.commitWrites((transaction) => {
      transaction.set(reference, { ...fields, ownerId: this.ownerId, updatedAt: serverTimestamp() });
      removedPlaces.forEach(({ id }) => transaction.delete(doc(reference, 'places', id)));
      places.forEach(({ id, ...place }) => transaction.set(doc(reference, 'places', id), place));
    });
  }

  uploadPointChunk(trackId: string, index: number, chunk: PointChunk): Promise<void> {
    const reference = doc(this.getReference(trackId), 'pointChunks', String(index));
    return this.commitWrites((transaction) => transaction.set(reference, chunk));
  }

  async deleteTrack(request: RequestOf<typeof deleteTrackContract>): Promise<void> {
    await callFunction(this.backend, deleteTrackContract, request);
  }

  private getReference(trackId: string): DocumentReference {
    return doc(this.backend.firestore, 'tracks', trackId);
  }

  /** A batch would be queued while offline, and later reads would show it as if the server had accepted it. */
  private commitWrites(addWrites: (transaction: Transaction) => void): Promise<void> {
    const commit = runTransaction(this.backend.firestore, async (transaction) => addWrites(transaction), {
      maxAttempts: 1,
    });
    return awaitWithTimeout(commit, COMMIT_TIMEOUT_MS).catch(throwAppError);
  }
}
