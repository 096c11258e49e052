import { collection, doc, orderBy, query } from 'firebase/firestore';

import { hasErrorCode } from '@/domain/errors';
import { placeDocumentSchema, type Work, type WorkPlace, workSchema } from '@/domain/tracks/work';

import type { Backend } from './backend';
import { fetchDocument, fetchDocuments } from './documents';

/** Returns null if the work is unpublished or hidden from this user; the rules refuse both alike. */
export async function fetchWork(backend: Backend, trackId: string): Promise<Work | null> {
  try {
    return await fetchDocument(doc(backend.firestore, 'works', trackId), workSchema);
  } catch (error) {
    if (hasErrorCode(error, 'common/FORBIDDEN')) return null;
    throw error;
  }
}

export function fetchWorkPlaces(backend: Backend, trackId: string): Promise<WorkPlace[]> {
  const places = collection(backend.firestore, 'works', trackId, 'places');
  return fetchDocuments(query(places, orderBy('order')), placeDocumentSchema);
}
