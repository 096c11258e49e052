import { setLogLevel } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import * as guideRequestsApi from '@/lib/api/guideRequests';
import { waitForPush, waitForPushRegistration } from '@/tests/support/friends';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { findRegionPlace } from '@/tests/support/routePlanning';
import { getViewerStatuses, shareLocation, startDriveTo, startFriendPhones } from '@/tests/support/sharing';
import { adminContext } from '@/tests/support/users';

import { GuideInbox } from '../GuideInbox';

const GUIDE_PLACE_NAME = 'Alder Lighthouse';
const OTHER_PLACE_NAME = 'Summit Viewpoint';

function getRequestReference(requestId: string) {
  return adminContext.firestore.doc(`guideRequests/${requestId}`);
}

/** Theo shares with Mara, who can therefore guide him. */
async function startGuidedFriends() {
  const friends = await startFriendPhones();
  await shareLocation(friends.theoPhone, friends.mara);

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

function getTrip(phone) {
  return phone.session.guidance.store.getState().trip;
}

function getGuideState(phone) {
  return phone.session.guideRequests.store.getState();
}

function waitForGuidedTrip(phone) {
  return waitUntil(() => getGuideState(phone).guidedTrip !== null);
}

function waitForPrompt(phone) {
  return waitUntil(() => getGuideState(phone).prompt ?? false);
}

/** Listeners of one query receive each snapshot together, so the phone's own has then seen the request. */
async function waitForRequestDelivery(phone, requestId: string) {
  const { backend } = phone.services;
  const onData = jest.fn();
  const unsubscribe = guideRequestsApi.subscribeToSentGuideRequests(backend, backend.auth.currentUser.uid, {
    onData,
  });
  await waitUntil(() => onData.mock.calls.flat(2).some(({ id }) => id === requestId));
  unsubscribe();
}

// Firestore logs the refused position write of a user’s second phone.
beforeAll(() => setLogLevel('error'));
afterEach(() => jest.restoreAllMocks());

describe('in the foreground', () => {
  it('starts navigation in the default mode', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();
    await theoPhone.session.settings.updateSettings({ defaultMode: 'cycle' });

    await sendGuideCard();

    await waitForGuidedTrip(theoPhone);
    expect(getTrip(theoPhone).route).toMatchObject({
      mode: 'cycle',
      destination: { name: GUIDE_PLACE_NAME },
    });
  });

  it('says who sent the place', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();

    await sendGuideCard();

    await waitUntil(() =>
      expect(theoPhone.audioOutput.spokenTexts).toContain('Mara is guiding you to Alder Lighthouse.'),
    );
  });

  it('starts on only one of the user’s two phones', async () => {
    const { theo, theoPhone, sendGuideCard } = await startGuidedFriends();
    const phones = [theoPhone, await startPhone(theo)];
    await waitUntil(() => getViewerStatuses(phones[1]).includes('active'));
    phones.forEach((phone) => phone.setForeground(false));
    const requestId = await sendGuideCard();
    await Promise.all(phones.map((phone) => waitForRequestDelivery(phone, requestId)));
    const answerRequest = jest.spyOn(GuideInbox.prototype, 'answerRequest');

    phones.forEach((phone) => phone.setForeground(true));

    await waitUntil(() => expect(answerRequest).toHaveBeenCalledTimes(2));
    expect(phones.filter(getTrip)).toHaveLength(1);
  });

  it('cancels back to the previous destination within the same trip, offline too', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();
    await startDriveTo(theoPhone, OTHER_PLACE_NAME);
    const tripId = getTrip(theoPhone).id;
    await sendGuideCard();
    await waitForGuidedTrip(theoPhone);
    await theoPhone.setOnline(false);

    theoPhone.session.guideRequests.cancelGuidedTrip();

    expect(getTrip(theoPhone)).toMatchObject({
      id: tripId,
      route: { destination: { name: OTHER_PLACE_NAME } },
    });
  });

  it('can cancel back to a trip that the user started while the route was being planned', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();
    const { guidance } = theoPhone.session;
    jest.spyOn(guidance, 'planRoute').mockImplementationOnce(async (plan) => {
      await startDriveTo(theoPhone, OTHER_PLACE_NAME);
      return guidance.planRoute(plan);
    });

    await sendGuideCard();

    await waitForGuidedTrip(theoPhone);
    expect(getGuideState(theoPhone).guidedTrip.previousTrip.trip.plan.destination.name).toBe(
      OTHER_PLACE_NAME,
    );
  });

  it('starts on Retry after a failure', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();
    jest
      .spyOn(theoPhone.session.guidance, 'planRoute')
      .mockRejectedValueOnce(new AppError('common/UNREACHABLE'));
    await sendGuideCard();
    expect(await waitForPrompt(theoPhone)).toMatchObject({
      reason: 'failure',
      error: { code: 'common/UNREACHABLE' },
    });

    await theoPhone.session.guideRequests.answerPrompt(true);

    expect(getTrip(theoPhone).route.destination.name).toBe(GUIDE_PLACE_NAME);
  });

  it('reports a start after a restart if the call was lost, and does not start again', async () => {
    const { theoPhone, sendGuideCard } = await startGuidedFriends();
    jest
      .spyOn(guideRequestsApi, 'markGuideRequestStarted')
      .mockRejectedValueOnce(new AppError('common/UNREACHABLE'));
    const requestId = await sendGuideCard();
    await waitForGuidedTrip(theoPhone);
    theoPhone.session.guideRequests.cancelGuidedTrip();
    const planRoute = jest.spyOn(Object.getPrototypeOf(theoPhone.session.guidance), 'planRoute');

    await restartPhone(theoPhone);

    await waitUntil(async () => (await getRequestReference(requestId).get()).get('state') === 'started');
    expect(planRoute).not.toHaveBeenCalled();
  });
});

describe('in the background', () => {
  async function receiveRequestInBackground() {
    const friends = await startGuidedFriends();
    const planRoute = jest.spyOn(friends.theoPhone.session.guidance, 'planRoute');
    await waitForPushRegistration(friends.theoPhone);
    friends.theoPhone.setForeground(false);
    const requestId = await friends.sendGuideCard();
    await waitForRequestDelivery(friends.theoPhone, requestId);
    return { ...friends, requestId, planRoute };
  }

  it('receives a push and starts nothing', async () => {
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
});

it('starts nothing for a request that expired while the phone was offline', async () => {
  const { theoPhone, sendGuideCard } = await startGuidedFriends();
  const planRoute = jest.spyOn(theoPhone.session.guidance, 'planRoute');
  await theoPhone.setOnline(false);
  const requestId = await sendGuideCard();
  await getRequestReference(requestId).update({ at: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS) });

  await theoPhone.setOnline(true);

  await waitForRequestDelivery(theoPhone, requestId);
  expect(planRoute).not.toHaveBeenCalled();
});

describe('during a team trip', () => {
  async function receiveRequestAsLeader() {
    const { theoPhone, chatId, sendGuideCard } = await startGuidedFriends();
    const { guidance, team } = theoPhone.session;
    const plannedTrip = await guidance.planRoute(
      createDirectPlan(await findRegionPlace(OTHER_PLACE_NAME), 'drive'),
    );
    await team.startTeam(chatId, { ...plannedTrip, isRecording: false });
    await sendGuideCard();
    expect(await waitForPrompt(theoPhone)).toMatchObject({ reason: 'teamLeader', senderName: 'Mara' });
    return theoPhone;
  }

  it('stays with the team if the user declines', async () => {
    const phone = await receiveRequestAsLeader();

    await phone.session.guideRequests.answerPrompt(false);

    expect(phone.session.team.store.getState().session).not.toBeNull();
    expect(getTrip(phone).route.destination.name).toBe(OTHER_PLACE_NAME);
  });

  it('stays with the team if the route cannot be planned', async () => {
    const phone = await receiveRequestAsLeader();
    jest.spyOn(phone.session.guidance, 'planRoute').mockRejectedValue(new AppError('common/UNREACHABLE'));

    await phone.session.guideRequests.answerPrompt(true);

    expect(phone.session.team.store.getState().session).not.toBeNull();
  });

  it('leaves the team for the place if the user accepts', async () => {
    const phone = await receiveRequestAsLeader();

    await phone.session.guideRequests.answerPrompt(true);

    expect(phone.session.team.store.getState().session).toBeNull();
    expect(getTrip(phone).route.destination.name).toBe(GUIDE_PLACE_NAME);
  });
});
