import { AppError } from '@/domain/errors';
import { restartPhone } from '@/tests/support/phones';
import { planDrive, readStoredDocument } from '@/tests/support/team';

import {
  GUIDE_PLACE_NAME,
  OTHER_PLACE_NAME,
  startGuidedFriends,
  getTrip,
  waitForGuidedTrip,
  waitForPrompt,
} from './guideFixture';

afterEach(() => jest.restoreAllMocks());

async function startTripAsLeader() {
  const { theoPhone, chatId, sendGuideCard } = await startGuidedFriends();
  await theoPhone.session.team.startTeam(chatId, await planDrive(theoPhone, OTHER_PLACE_NAME));
  return { theoPhone, sendGuideCard, teamSessionId: theoPhone.session.team.store.getState().session.id };
}

async function receiveRequestAsLeader() {
  const { theoPhone, sendGuideCard } = await startTripAsLeader();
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

it('does not end a team that its leader has not rejoined after a restart', async () => {
  const { theoPhone, sendGuideCard, teamSessionId } = await startTripAsLeader();
  const restartedPhone = await restartPhone(theoPhone);

  await sendGuideCard();

  await waitForGuidedTrip(restartedPhone);
  await restartedPhone.session.teamDepartures.sendDepartures();
  expect(await readStoredDocument(`teamSessions/${teamSessionId}`)).toMatchObject({ state: 'active' });
});
