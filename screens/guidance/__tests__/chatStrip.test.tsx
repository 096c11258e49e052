import { fireEvent } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { readStoredMessages, readStoredTexts } from '@/tests/support/chats';
import { renderApps } from '@/tests/support/renderApps';
import { createRoute, createRoutePlan } from '@/tests/support/routes';
import { createGroupPhones } from '@/tests/support/team';

async function attachChat(mode = 'drive') {
  const {
    users,
    chatId,
    phones: [phone],
  } = await createGroupPhones(['Theo']);
  const route = createRoute({ mode });
  await phone.gps.setPosition(route.origin);
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording: false });
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  await app.pressControl(/^Trip options/);
  await app.pressControl(/^Attach a chat/);
  await app.pressControl(/^Coast weekend/);
  return { app, phone, chatId, userId: users[0].id };
}

test('delivers a one-tap reply that was queued offline', async () => {
  const { app, phone, chatId } = await attachChat();
  await phone.setOnline(false);

  await app.pressControl('Wait for me');
  await app.findByText('· Sending');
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

test('offers a cyclist a rest instead of fuel', async () => {
  const { app } = await attachChat('cycle');

  expect(await app.findByRole('button', { name: 'Need a rest' })).toBeOnTheScreen();
  expect(app.queryByText('Need fuel')).toBeNull();
});
