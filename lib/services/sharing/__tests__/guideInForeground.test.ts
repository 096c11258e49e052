import { setLogLevel } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import * as guideRequestsApi from '@/lib/api/guideRequests';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { getViewerStatuses, startDriveTo } from '@/tests/support/sharing';

import { GuideInbox } from '../GuideInbox';
import {
  GUIDE_PLACE_NAME,
  OTHER_PLACE_NAME,
  getRequestReference,
  startGuidedFriends,
  getTrip,
  getGuideState,
  waitForGuidedTrip,
  waitForPrompt,
  waitForRequestDelivery,
} from './guideFixture';

// Firestore logs the refused position write of a user’s second phone.
beforeAll(() => setLogLevel('error'));
afterEach(() => jest.restoreAllMocks());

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

it('announces the sender', async () => {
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

it('restores the previous route on Cancel while offline', async () => {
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

it('stores for Cancel a trip that the user started while the route was being planned', async () => {
  const { theoPhone, sendGuideCard } = await startGuidedFriends();
  const { guidance } = theoPhone.session;
  jest.spyOn(guidance, 'planRoute').mockImplementationOnce(async (plan) => {
    await startDriveTo(theoPhone, OTHER_PLACE_NAME);
    return guidance.planRoute(plan);
  });

  await sendGuideCard();

  await waitForGuidedTrip(theoPhone);
  expect(getGuideState(theoPhone).guidedTrip.previousTrip.trip.plan.destination.name).toBe(OTHER_PLACE_NAME);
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

it('repeats only the report of a start after a restart', async () => {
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
