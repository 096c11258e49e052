import { act, fireEvent } from '@testing-library/react-native';

import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { waitForStoredKinds } from '@/tests/support/chats';
import { openChat, sendTextMessage, startChatApp } from '@/tests/support/chatScreens';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';

let chatId, phone, app;

beforeEach(async () => {
  ({ chatId, phone, app } = await startChatApp({ fileStore: new FaultyFileStore() }));
  await openChat(app, 'Mara');
});

test('the draft is restored when the message cannot be stored', async () => {
  phone.services.fileStore.isDiskFull = true;

  await sendTextMessage(app, 'On my way');

  expect(await app.findByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(await app.findByDisplayValue('On my way')).toBeOnTheScreen();
});

test('two presses of Send before the next render send one message', async () => {
  await app.enterText('Message', 'On my way');
  const button = await app.findByRole('button', { name: 'Send' });
  const enqueueMessage = jest.spyOn(phone.session.outbox, 'enqueueMessage');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForStoredKinds(chatId, ['text']);
  expect(enqueueMessage).toHaveBeenCalledTimes(1);
});

test('an oversize text shows its excess character count', async () => {
  await app.enterText('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 2));

  expect(await app.findByRole('alert')).toHaveTextContent('This message is 2 characters too long.');
});

test('the attach menu sends a photo', async () => {
  await app.pressControl('Attach');

  await app.pressControl('Choose photos');

  await waitForStoredKinds(chatId, ['image']);
});

describe('a voice note', () => {
  async function recordByLongPress({ releaseX }) {
    fireEvent(await app.findByRole('button', { name: 'Record a voice note' }), 'longPress', {
      nativeEvent: { pageX: 350 },
    });
    await app.findByText('0:05');
    fireEvent(app.getByRole('button', { name: 'Send voice note' }), 'pressOut', {
      nativeEvent: { pageX: releaseX },
    });
  }

  beforeEach(() => {
    phone.microphone.durationS = 5;
  });

  test('is sent by a second tap', async () => {
    await app.pressControl('Record a voice note');

    await app.pressControl('Send voice note');

    await waitForStoredKinds(chatId, ['voice']);
  });

  test('is sent by the end of a long press', async () => {
    await recordByLongPress({ releaseX: 350 });

    await waitForStoredKinds(chatId, ['voice']);
  });

  test('is cancelled by sliding left', async () => {
    await recordByLongPress({ releaseX: 200 });

    await sendTextMessage(app, 'Never mind');
    await waitForStoredKinds(chatId, ['text']);
  });
});
