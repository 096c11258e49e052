import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { claimGuideRequestContract, markGuideRequestStartedContract } from '@/domain/sharing/contracts';
import { getGuideRequestState, type GuideRequest, guideRequestSchema } from '@/domain/sharing/guideRequest';
import { userProfileSchema } from '@/domain/users/userProfile';
import { i18n } from '@/locales';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';
import { sendPush } from '@/functions/src/push/sendPush';
import type { ServerContext } from '@/functions/src/serverContext';

function assertUnexpiredRequestTo(userId: string, snapshot: DocumentSnapshot, nowMs: number): void {
  const request = parseDocument(snapshot, guideRequestSchema);
  if (request?.toUserId !== userId) throw new AppError('common/NOT_FOUND');
  if (getGuideRequestState(request, nowMs) === 'expired') throw new AppError('sharing/GUIDE_REQUEST_EXPIRED');
}

/** Reserves a request for the first of the recipient's phones that asks, so that no other starts it. */
export async function claimGuideRequest(
  { firestore, getNowMs }: ServerContext,
  { userId }: Caller,
  { requestId, claimId }: RequestOf<typeof claimGuideRequestContract>,
): Promise<null> {
  const reference = firestore.doc(`guideRequests/${requestId}`);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    assertUnexpiredRequestTo(userId, snapshot, getNowMs());
    const storedClaimId: unknown = snapshot.get('claimId');
    if (storedClaimId === undefined) transaction.update(reference, { claimId });
    else if (storedClaimId !== claimId) throw new AppError('sharing/GUIDE_REQUEST_EXPIRED');
  });
  return null;
}

/** Records that the caller's navigation has started. Repeating the call changes nothing. */
export async function markGuideRequestStarted(
  { firestore, getNowMs }: ServerContext,
  { userId }: Caller,
  { requestId }: RequestOf<typeof markGuideRequestStartedContract>,
): Promise<null> {
  const reference = firestore.doc(`guideRequests/${requestId}`);
  await firestore.runTransaction(async (transaction) => {
    assertUnexpiredRequestTo(userId, await transaction.get(reference), getNowMs());
    transaction.update(reference, { state: 'started' });
  });
  return null;
}

/** Sends the push that opens `request` on a phone whose app is in the background. */
export async function notifyGuideRecipient(context: ServerContext, request: GuideRequest): Promise<void> {
  if (getGuideRequestState(request, context.getNowMs()) !== 'sent') return;
  const sender = parseDocument(
    await context.firestore.doc(`users/${request.fromFriendId}`).get(),
    userProfileSchema,
  );
  if (!sender) return;

  await sendPush(context, [request.toUserId], {
    title: i18n.t('sharing:guide.pushTitle', { name: sender.nickname }),
    body: i18n.t('sharing:guide.pushBody', { place: request.destination.name }),
    target: { kind: 'guideRequest', requestId: request.id },
  });
}
