import { fireEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { formatLink } from '@/domain/links/appLink';
import { createGroup, storeMessages, waitForStoredKinds } from '@/tests/support/chats';
import { openChat, startChatApp } from '@/tests/support/chatScreens';
import { createMessage, createTextContent } from '@/tests/support/messages';
import { findRegionPlace, findRouteOptions, openRoutePreview } from '@/tests/support/routePlanning';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let theo, mara, chatId, phone, app;

async function openChatWithMessage(content) {
  await storeMessages([createMessage({ chatId, senderId: mara.id, ...content })]);
  await openChat(app, 'Mara');
}

async function createMarinaUrl() {
  return formatLink({ kind: 'location', place: await findRegionPlace('Marina') });
}

beforeEach(async () => {
  ({ theo, mara, chatId, phone, app } = await startChatApp());
});

describe('the menu of a text', () => {
  beforeEach(async () => {
    await openChatWithMessage(createTextContent('Hello'));
    fireEvent(await app.findByRole('button', { name: 'Mara: Hello' }), 'longPress');
  });

  test('copies it', async () => {
    await app.pressControl('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith('Hello');
  });

  test('forwards it to another chat', async () => {
    const groupId = await createGroup([theo]);
    await app.pressControl('Forward');

    await app.pressControl('Coast weekend, 1 member');

    await waitForStoredKinds(groupId, ['system', 'text']);
  });
});

describe('a location card', () => {
  beforeEach(async () => {
    const place = await findRegionPlace('Marina');
    await openChatWithMessage({ kind: 'location', body: { place, isGuide: false } });
  });

  test('opens Route preview', async () => {
    await app.pressControl('Navigate to Marina');

    expect(await app.findByRole('button', { name: 'Start', disabled: false })).toBeOnTheScreen();
  });

  test('is copied as a link', async () => {
    await app.pressControl('Share Marina');

    await app.pressControl('Copy link');

    expect(setStringAsync).toHaveBeenLastCalledWith(await createMarinaUrl());
  });
});

test('a route card opens the alternative that was sent, not the fastest route', async () => {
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

describe('a link', () => {
  test('in a text is opened by an accessibility action', async () => {
    const url = await createMarinaUrl();
    await openChatWithMessage(createTextContent(url));
    const bubble = await app.findByRole('button', { name: `Mara: ${url}` });
    const { name } = bubble.props.accessibilityActions.find(({ label }) => label === `Open ${url}`);

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(await app.findByText('Marina')).toBeOnTheScreen();
  });

  test('that is malformed shows an error', async () => {
    phone.openLink('flockway://location?to=north');

    expect(await app.findByText(/^This link doesn’t work/)).toBeOnTheScreen();
  });

  test('that arrives while signed out is opened after sign-in', async () => {
    await phone.runtime.signOut();
    await app.findByRole('button', { name: 'Send code' });
    phone.openLink(await createMarinaUrl());

    await phone.signIn(theo.id);

    expect(await app.findByText('Marina')).toBeOnTheScreen();
  });
});
