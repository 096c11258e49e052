import { waitUntil } from '@/dev/simulated/waitUntil';
import * as guideRequestsApi from '@/lib/api/guideRequests';
import { findRegionPlace } from '@/tests/support/routePlanning';
import { startSharingPhones } from '@/tests/support/sharing';
import { adminContext } from '@/tests/support/users';

export const GUIDE_PLACE_NAME = 'Alder Lighthouse';
export const OTHER_PLACE_NAME = 'Summit Viewpoint';

export function getRequestReference(requestId: string) {
  return adminContext.firestore.doc(`guideRequests/${requestId}`);
}

/** Theo shares with Mara, who can therefore guide him. */
export async function startGuidedFriends() {
  const friends = await startSharingPhones();

  /** Resolves with the request's id once the server has it. */
  async function sendGuideCard(placeName = GUIDE_PLACE_NAME) {
    const body = { place: await findRegionPlace(placeName), isGuide: true };
    const requestId = await friends.maraPhone.session.outbox.enqueueMessage(friends.chatId, {
      kind: 'location',
      body,
    });
    await waitUntil(async () => (await getRequestReference(requestId).get()).exists);
    return requestId;
  }
  return { ...friends, sendGuideCard };
}

export function getTrip(phone) {
  return phone.session.guidance.store.getState().trip;
}

export function getGuideState(phone) {
  return phone.session.guideRequests.store.getState();
}

export function waitForGuidedTrip(phone) {
  return waitUntil(() => getGuideState(phone).guidedTrip !== null);
}

export function waitForPrompt(phone) {
  return waitUntil(() => getGuideState(phone).prompt ?? false);
}

/** Listeners of one query receive each snapshot together, so the phone's own has then seen the request. */
export async function waitForRequestDelivery(phone, requestId: string) {
  const { backend } = phone.services;
  const onData = jest.fn();
  const unsubscribe = guideRequestsApi.subscribeToSentGuideRequests(backend, backend.auth.currentUser.uid, {
    onData,
  });
  await waitUntil(() => onData.mock.calls.flat(2).some(({ id }) => id === requestId));
  unsubscribe();
}
