import { collection, doc, query, serverTimestamp, where, type WriteBatch } from 'firebase/firestore';

import { claimGuideRequestContract, markGuideRequestStartedContract } from '@/domain/sharing/contracts';
import { type GuideRequest, guideRequestSchema } from '@/domain/sharing/guideRequest';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';
import { type Observer, subscribeToDocument, subscribeToQuery } from './listeners';

const REQUESTS_PATH = 'guideRequests';

export interface NewGuideRequest extends Omit<GuideRequest, 'state' | 'at'> {
  /** When the user sent the card. The rules refuse a batch that the SDK replays after the lifetime. */
  queuedAt: Date;
}

/** `batch` must also create the location card with the same id in the two users' direct chat. */
export function addGuideRequestToBatch(
  backend: Backend,
  batch: WriteBatch,
  { id, fromFriendId, toUserId, destination: { lat, lon, name }, queuedAt }: NewGuideRequest,
): void {
  batch.set(doc(backend.firestore, REQUESTS_PATH, id), {
    fromFriendId,
    toUserId,
    destination: { lat, lon, name },
    state: 'sent',
    queuedAt,
    at: serverTimestamp(),
  });
}

export function fetchGuideRequest(backend: Backend, requestId: string): Promise<GuideRequest | null> {
  return fetchDocument(doc(backend.firestore, REQUESTS_PATH, requestId), guideRequestSchema);
}

export function subscribeToGuideRequest(
  backend: Backend,
  requestId: string,
  observer: Observer<GuideRequest | null>,
): Unsubscribe {
  return subscribeToDocument(doc(backend.firestore, REQUESTS_PATH, requestId), guideRequestSchema, observer);
}

/** Emits the requests to `userId` whose stored state is `sent`. They can have expired. */
export function subscribeToSentGuideRequests(
  backend: Backend,
  userId: string,
  observer: Observer<GuideRequest[]>,
): Unsubscribe {
  const requests = collection(backend.firestore, REQUESTS_PATH);
  const sentQuery = query(requests, where('toUserId', '==', userId), where('state', '==', 'sent'));
  return subscribeToQuery(sentQuery, guideRequestSchema, observer);
}

/** Rejects with `sharing/GUIDE_REQUEST_EXPIRED` if the request has expired or has another `claimId`. */
export async function claimGuideRequest(backend: Backend, requestId: string, claimId: string): Promise<void> {
  await callFunction(backend, claimGuideRequestContract, { requestId, claimId });
}

export async function markGuideRequestStarted(backend: Backend, requestId: string): Promise<void> {
  await callFunction(backend, markGuideRequestStartedContract, { requestId });
}
