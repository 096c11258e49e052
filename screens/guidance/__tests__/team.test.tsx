import { fireEvent } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { readStoredMessages, readStoredTexts } from '@/tests/support/chats';
import { getCameraMove } from '@/tests/support/map';
import { renderApps } from '@/tests/support/renderApps';
import { pickPlace } from '@/tests/support/routePlanning';
import {
  createGroupPhones,
  findTeamMember,
  getTeamState,
  planDrive,
  startTeamTrip,
} from '@/tests/support/team';

async function openNavigation(phone) {
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  return app;
}

describe('the leader', () => {
  test('is told who is still travelling before ending the trip', async () => {
    const {
      users,
      phones: [theo, mara],
    } = await startTeamTrip(['Theo', 'Mara', 'Jonas']);
    await mara.movement.skipAhead();
    await waitUntil(() => findTeamMember(theo, users[1]).status === 'arrived');
    const app = await openNavigation(theo);

    await app.pressControl('End navigation');

    expect(await app.findByText(/^Jonas is still travelling/)).toBeOnTheScreen();
  });

  test('ends the trip for all from the list, and keeps navigating', async () => {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.pressControl('End for all');
    await app.findByText('End the trip for everyone?');
    await app.pressControl('End for all');

    await waitUntil(() => getTeamState(mara).session === null);
    expect(await app.findByLabelText('End navigation')).toBeOnTheScreen();
  });

  test('regroups where a teammate has stopped', async () => {
    const {
      phones: [theo],
    } = await startTeamTrip();
    await theo.movement.skipAhead(500);
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.findByLabelText(/^Mara, Stopped, 500 m behind/);
    await app.pressControl('Regroup');
    await app.pressControl('Where Mara has stopped');

    expect(await app.findByText('1 of 2 there')).toBeOnTheScreen();
  });

  test('changes the destination', async () => {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    const app = await openNavigation(theo);

    await app.pressControl('Team, 2 members');
    await app.pressControl('Change destination');
    await pickPlace(app, 'Summit Viewpoint', 'Send the team here');

    await waitUntil(() => expect(getTeamState(mara).session.routeDestination.name).toBe('Summit Viewpoint'));
  });
});

test('Show team stops the camera from following and offers Recentre', async () => {
  const app = await openNavigation((await startTeamTrip()).phones[0]);

  await app.pressControl('Show team');

  expect(await app.findByText('Recentre')).toBeOnTheScreen();
  expect(getCameraMove(app)).toMatchObject({ pitchDeg: 0, headingDeg: 0 });
});

describe('the Join banner', () => {
  async function openInvitation() {
    const {
      chatId,
      phones: [theo, mara],
    } = await createGroupPhones();
    await theo.session.team.startTeam(chatId, await planDrive(theo));
    const [app] = renderApps(mara);
    await app.findByText('Theo started a team trip');
    return { app, mara };
  }

  test('asks for Settings when location is denied, and does not join', async () => {
    const { app, mara } = await openInvitation();
    mara.gps.setPermission('denied');

    await app.pressControl(/^Join the team trip/);

    expect(await app.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
    expect(getTeamState(mara).session).toBeNull();
  });

  test('explains why joining fails offline', async () => {
    const { app, mara } = await openInvitation();
    await mara.setOnline(false);

    await app.pressControl(/^Join the team trip/);

    expect(await app.findByText(/^Can’t reach Flockway/)).toBeOnTheScreen();
  });
});

describe('a chat attached without a team', () => {
  async function attachChat() {
    const {
      users,
      chatId,
      phones: [phone],
    } = await createGroupPhones(['Theo']);
    phone.session.guidance.startTrip(await planDrive(phone));
    const app = await openNavigation(phone);
    await app.pressControl(/^Trip options/);
    await app.pressControl(/^Attach a chat/);
    await app.pressControl(/^Coast weekend/);
    return { app, phone, chatId, userId: users[0].id };
  }

  test('shows a one-tap reply as sending while offline, then delivers it', async () => {
    const { app, phone, chatId } = await attachChat();
    await phone.setOnline(false);

    await app.pressControl('Wait for me');
    await app.findByText('You · Sending');
    await phone.setOnline(true);

    await waitUntil(async () => expect(await readStoredTexts(chatId)).toEqual(['Wait for me']));
  });

  test('sends a one-tap reply once when it is tapped twice', async () => {
    const { app, phone } = await attachChat();
    const button = await app.findByRole('button', { name: 'Need fuel' });
    const enqueueMessage = jest.spyOn(phone.session.outbox, 'enqueueMessage');

    fireEvent.press(button);
    fireEvent.press(button);

    expect(enqueueMessage).toHaveBeenCalledTimes(1);
  });

  test('stops the microphone when another screen covers the navigation', async () => {
    const { app, phone, chatId, userId } = await attachChat();
    await app.pressControl('Record a voice note');
    await app.findByLabelText('Send voice note');

    phone.pushService.openNotification({ recipientId: userId, target: { kind: 'chat', chatId } });

    await waitUntil(() => expect(phone.microphone.isRecording).toBe(false));
  });

  test('sends a voice note with two taps', async () => {
    const { app, phone, chatId } = await attachChat();
    phone.microphone.durationS = 4;

    await app.pressControl('Record a voice note');
    await app.pressControl('Send voice note');

    await waitUntil(async () => expect((await readStoredMessages(chatId)).at(-1).kind).toBe('voice'));
  });
});
