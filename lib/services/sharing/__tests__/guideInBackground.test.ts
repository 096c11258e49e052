import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { waitForPush, waitForPushRegistration } from '@/tests/support/push';

import {
  OTHER_PLACE_NAME,
  getRequestReference,
  startGuidedFriends,
  waitForGuidedTrip,
  waitForRequestDelivery,
} from './guideFixture';

afterEach(() => jest.restoreAllMocks());

async function receiveRequestInBackground() {
  const friends = await startGuidedFriends();
  const planRoute = jest.spyOn(friends.theoPhone.session.guidance, 'planRoute');
  await waitForPushRegistration(friends.theoPhone);
  friends.theoPhone.setForeground(false);
  const requestId = await friends.sendGuideCard();
  await waitForRequestDelivery(friends.theoPhone, requestId);
  return { ...friends, requestId, planRoute };
}

it('receives a push instead of starting navigation', async () => {
  const { theoPhone, requestId, planRoute } = await receiveRequestInBackground();

  expect((await waitForPush(theoPhone, 'guideRequest')).data.target.requestId).toBe(requestId);
  expect(planRoute).not.toHaveBeenCalled();
});

it('starts once when the push opens the app', async () => {
  const { theoPhone, requestId, planRoute } = await receiveRequestInBackground();

  theoPhone.setForeground(true);
  await theoPhone.session.guideRequests.openRequest(requestId);

  await waitForGuidedTrip(theoPhone);
  expect(planRoute).toHaveBeenCalledTimes(1);
});

it('starts only the newest of two requests', async () => {
  const { theoPhone, sendGuideCard, planRoute } = await receiveRequestInBackground();
  await waitForRequestDelivery(theoPhone, await sendGuideCard(OTHER_PLACE_NAME));

  theoPhone.setForeground(true);

  await waitForGuidedTrip(theoPhone);
  expect(planRoute.mock.calls).toMatchObject([[{ destination: { name: OTHER_PLACE_NAME } }]]);
});

it('starts nothing after the user has stopped sharing with the sender', async () => {
  const { theoPhone, planRoute } = await receiveRequestInBackground();
  await theoPhone.session.sharing.stopAllSharing();

  theoPhone.setForeground(true);

  expect(planRoute).not.toHaveBeenCalled();
});

it('refuses the push of an expired request', async () => {
  const { theoPhone, requestId } = await receiveRequestInBackground();
  await getRequestReference(requestId).update({ at: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS) });

  const opening = theoPhone.session.guideRequests.openRequest(requestId);

  await expect(opening).rejects.toMatchObject({ code: 'sharing/GUIDE_REQUEST_EXPIRED' });
});
