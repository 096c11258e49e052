import { act, fireEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { getFriendshipId } from '@/domain/friends/friendship';
import { formatLink } from '@/domain/links/appLink';
import { removeGroupMember } from '@/functions/src/chats/groups';
import {
  createDirectChat,
  createGroup,
  readStoredChat,
  readStoredMessages,
  storeMessages,
} from '@/tests/support/chats';
import { openChat, sendTextMessage } from '@/tests/support/chatScreens';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { createMessage } from '@/tests/support/messages';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { findRegionPlace, findRouteOptions, openRoutePreview } from '@/tests/support/routePlanning';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext } from '@/tests/support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let theo, mara, chatId, phone, app;

function receiveMessage(content = {}) {
  return storeMessages([createMessage({ chatId, senderId: mara.id, ...content })]);
}

function waitForStoredKinds(kinds: string[]) {
  return waitUntil(async () =>
    expect((await readStoredMessages(chatId)).map(({ kind }) => kind)).toEqual(kinds),
  );
}

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
  phone = await startPhone(theo, { fileStore: new FaultyFileStore() });
  [app] = renderApps(phone);
});

describe('a direct chat', () => {
  test('clears its unread count when it is opened', async () => {
    await receiveMessage();
    await app.pressControl('Chats, 1 new', 'tab');
    await app.pressControl(/^Mara, 1 unread, Hello/);
    await app.findByRole('button', { name: 'Mara: Hello' });

    await app.pressControl('Back');

    expect(await app.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  });

  test('shows no push banner while it is open', async () => {
    await openChat(app, 'Mara');

    await app.findByLabelText('Message');
    expect(phone.pushService.showsBanner({ recipientId: theo.id, target: { kind: 'chat', chatId } })).toBe(
      false,
    );
  });

  test('that has never loaded is not shown as empty offline', async () => {
    await app.pressControl('Chats', 'tab');
    await app.findByText('Mara');
    await phone.setOnline(false);

    await openChat(app, 'Mara');

    expect(await app.findByText('This didn’t load')).toBeOnTheScreen();
    expect(app.queryByText('No messages yet')).toBeNull();
  });

  test('keeps the typed text when the phone cannot store the message', async () => {
    await openChat(app, 'Mara');
    phone.services.fileStore.isDiskFull = true;

    await sendTextMessage(app, 'On my way');

    expect(await app.findByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(await app.findByDisplayValue('On my way')).toBeOnTheScreen();
  });

  test('sends a text once when Send is tapped twice before the next render', async () => {
    await openChat(app, 'Mara');
    await app.enterText('Message', 'On my way');
    const button = await app.findByRole('button', { name: 'Send' });
    const enqueueMessage = jest.spyOn(phone.session.outbox, 'enqueueMessage');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForStoredKinds(['text']);
    expect(enqueueMessage).toHaveBeenCalledTimes(1);
  });

  test('says by how much a text is too long', async () => {
    await openChat(app, 'Mara');

    await app.enterText('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 2));

    expect(await app.findByRole('alert')).toHaveTextContent('This message is 2 characters too long.');
  });

  test('copies a text from its options', async () => {
    await receiveMessage();
    await openChat(app, 'Mara');
    fireEvent(await app.findByRole('button', { name: 'Mara: Hello' }), 'longPress');

    await app.pressControl('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Hello');
  });

  test('sends a photo from the attach menu', async () => {
    await openChat(app, 'Mara');
    await app.pressControl('Attach');

    await app.pressControl('Choose photos');

    await waitForStoredKinds(['image']);
  });

  test('opens Route preview from a location card', async () => {
    await receiveMessage({
      kind: 'location',
      body: { place: await findRegionPlace('Marina'), isGuide: false },
    });
    await openChat(app, 'Mara');

    await app.pressControl('Navigate to Marina');

    expect(await app.findByRole('button', { name: 'Start', disabled: false })).toBeOnTheScreen();
  });

  test('opens the alternative that was sent as a route card, not the fastest route', async () => {
    const getLength = (option) => /[\d.]+ km/.exec(option.props.accessibilityLabel)[0];
    const options = await openRoutePreview(app, 'Alder Lighthouse');
    const [fastestLength, sentLength] = [getLength(options[0]), getLength(options.at(-1))];
    fireEvent.press(options.at(-1));
    await app.pressControl('Send route');
    await app.pressControl('Mara');
    await app.pressControl('Open chat');

    await app.pressControl('Open route to Alder Lighthouse');

    expect(getLength((await findRouteOptions(app))[0])).toBe(sentLength);
    expect(sentLength).not.toBe(fastestLength);
  });

  test('becomes read-only when the friendship ends', async () => {
    await openChat(app, 'Mara');

    await adminContext.firestore.doc(`friendships/${getFriendshipId(theo.id, mara.id)}`).delete();

    expect(await app.findByText(/only while you and Mara are friends/)).toBeOnTheScreen();
    expect(app.queryByLabelText('Message')).toBeNull();
  });
});

describe('a voice note', () => {
  async function holdAndRelease({ releaseX }) {
    fireEvent(await app.findByRole('button', { name: 'Record a voice note' }), 'longPress', {
      nativeEvent: { pageX: 350 },
    });
    await app.findByText('0:05');
    fireEvent(app.getByRole('button', { name: 'Send voice note' }), 'pressOut', {
      nativeEvent: { pageX: releaseX },
    });
  }

  beforeEach(async () => {
    phone.microphone.durationS = 5;
    await openChat(app, 'Mara');
  });

  test('is sent by a second tap', async () => {
    await app.pressControl('Record a voice note');

    await app.pressControl('Send voice note');

    await waitForStoredKinds(['voice']);
  });

  test('is sent by releasing the held button', async () => {
    await holdAndRelease({ releaseX: 350 });

    await waitForStoredKinds(['voice']);
  });

  test('is cancelled by sliding left', async () => {
    await holdAndRelease({ releaseX: 200 });

    await sendTextMessage(app, 'Never mind');
    await waitForStoredKinds(['text']);
  });
});

describe('a group', () => {
  async function openGroupDetails(members) {
    chatId = await createGroup(members);
    await openChat(app, 'Coast weekend');
    await app.pressControl('Group details');
  }

  function waitForMembers(members) {
    return waitUntil(async () =>
      expect((await readStoredChat(chatId)).memberIds).toEqual(members.map(({ id }) => id)),
    );
  }

  test('opens once it is created from a name and a friend', async () => {
    await app.pressControl('Chats', 'tab');
    await app.pressControl('New group');
    await app.enterText('Group name', 'Sunday riders');
    await app.pressControl('Mara', 'checkbox');

    await app.pressControl('Create group');

    expect(await app.findByText('2 members')).toBeOnTheScreen();
    expect(await app.findByText('You created “Sunday riders”')).toBeOnTheScreen();
  });

  test('is renamed from its details', async () => {
    await openGroupDetails([theo, mara]);
    await app.pressControl('Change name or icon');
    await app.enterText('Group name', 'Summit run');

    await app.pressControl('Save');

    expect(await app.findByRole('heading', { name: 'Summit run' })).toBeOnTheScreen();
  });

  test('gains a friend from its details', async () => {
    await openGroupDetails([theo]);
    await app.pressControl('Add friends');
    await app.pressControl('Mara', 'checkbox');

    await app.pressControl('Add 1 friend');

    await waitForMembers([theo, mara]);
  });

  test('loses the member whom its owner removes', async () => {
    await openGroupDetails([theo, mara]);
    await app.pressControl('Mara');
    await app.pressControl('Remove from group');

    await app.pressControl('Remove');

    await waitForMembers([theo]);
  });

  test('closes when the user leaves it', async () => {
    await openGroupDetails([theo, mara]);
    await app.pressControl('Leave group');

    await app.pressControl('Leave');

    expect(await app.findByRole('button', { name: 'New group' })).toBeOnTheScreen();
    await waitForMembers([mara]);
  });

  test('becomes read-only when the user is removed', async () => {
    chatId = await createGroup([mara, theo]);
    await openChat(app, 'Coast weekend');

    await removeGroupMember(adminContext, createCaller(mara.id), { chatId, memberId: theo.id });

    expect(await app.findByText(/^You’re no longer in this group/)).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('that is malformed gets a message', async () => {
    phone.openLink('flockway://location?to=north');

    expect(await app.findByText(/^This link doesn’t work/)).toBeOnTheScreen();
  });

  test('that is opened before sign-in waits for it', async () => {
    await phone.runtime.signOut();
    await app.findByRole('button', { name: 'Send code' });
    phone.openLink(formatLink({ kind: 'location', place: await findRegionPlace('Marina') }));

    await phone.signIn(theo.id);

    expect(await app.findByText('Marina')).toBeOnTheScreen();
  });
});
