import { waitUntil } from '@/dev/simulated/waitUntil';
import { restartPhone } from '@/tests/support/phones';
import {
  findTeamMember,
  joinTeamTrip,
  readStoredDocument,
  startTeamTrip,
  waitForMemberIds,
} from '@/tests/support/team';

test('a departure that was queued offline is sent', async () => {
  const {
    users,
    phones: [theo, mara],
  } = await startTeamTrip();
  await mara.setOnline(false);

  mara.session.team.leaveTeam();
  await restartPhone(mara);

  await waitForMemberIds(theo, [users[0]]);
});

test('resuming the trip offline rejoins the team once the connection returns', async () => {
  const {
    users,
    phones: [theo, mara],
  } = await startTeamTrip();
  const restartedPhone = await restartPhone(mara, { isOnline: false });

  restartedPhone.session.guidance.resumeTrip();
  await restartedPhone.setOnline(true);
  await restartedPhone.movement.skipAhead(300);

  await waitUntil(() => expect(findTeamMember(theo, users[1]).gap.distanceM).toBeGreaterThan(200));
});

test('a leader who discarded the trip can still rejoin', async () => {
  const {
    users,
    phones: [theo],
  } = await startTeamTrip();
  const restartedPhone = await restartPhone(theo);
  restartedPhone.session.guidance.endTrip();

  await joinTeamTrip(restartedPhone);

  await waitForMemberIds(restartedPhone, users);
});

test('resuming a trip whose team has ended continues alone', async () => {
  const {
    teamSessionId,
    phones: [theo, mara],
  } = await startTeamTrip();
  const restartedPhone = await restartPhone(mara);
  theo.session.team.leaveTeam();
  await waitUntil(async () => (await readStoredDocument(`teamSessions/${teamSessionId}`)).state === 'ended');

  restartedPhone.session.guidance.resumeTrip();

  await waitUntil(() => expect(restartedPhone.audioOutput.spokenTexts).toContain('The team trip has ended.'));
});
