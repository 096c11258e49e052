import { setLogLevel } from 'firebase/firestore';

import { setBackendReachable } from '@/dev/simulated/emulatorBackend';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { getFriendshipId } from '@/domain/friends/friendship';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { createShare, getShareId } from '@/domain/sharing/locationShare';
import { createDirectChat, readStoredMessages, readStoredTexts, storeMessages } from '@/tests/support/chats';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { createFriendship } from '@/tests/support/friends';
import { importSampleMedia } from '@/tests/support/media';
import { createMessage, createTextContent } from '@/tests/support/messages';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext } from '@/tests/support/users';

import { deliverMessage } from '../deliverMessage';

let theo, mara, chatId, phone;

function sendText(text: string) {
  return phone.session.outbox.enqueueMessage(chatId, createTextContent(text));
}

async function sendImage() {
  const media = await importSampleMedia(phone, 'image');
  return phone.session.outbox.enqueueMessage(chatId, { kind: 'image', body: { media } });
}

function waitForOutbox({ failedIds = [] } = {}) {
  return waitUntil(() =>
    expect(phone.session.outbox.store.getState()).toMatchObject({
      entries: failedIds.map((id) => ({ id })),
      failedIds,
    }),
  );
}

async function readStoredKinds() {
  return (await readStoredMessages(chatId)).map(({ kind }) => kind);
}

/** Sends a message while the two are not friends, and then restores the friendship. */
async function sendRefusedText(text: string) {
  await adminContext.firestore.doc(`friendships/${getFriendshipId(theo.id, mara.id)}`).delete();
  const messageId = await sendText(text);
  await waitForOutbox({ failedIds: [messageId] });
  await createFriendship(theo, mara);
  return messageId;
}

// The SDK logs a warning for each refused write, and these tests expect several.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
  phone = await startPhone(theo, { fileStore: new FaultyFileStore() });
});

test('after a lost acknowledgement and a restart, each message arrives once and in order', async () => {
  await phone.setOnline(false);
  const id = await sendText('1');
  await sendText('2');
  await sendText('3');
  await storeMessages([createMessage({ id, chatId, senderId: theo.id, ...createTextContent('1') })]);
  phone = await restartPhone(phone);

  await sendText('4');

  await waitForOutbox();
  expect(await readStoredTexts(chatId)).toEqual(['1', '2', '3', '4']);
});

test('a text waits for the upload of the photo before it', async () => {
  phone.uploadFaults.setState({ delayMs: 300 });
  await sendImage();

  await sendText('View from the top');

  await waitForOutbox();
  expect(await readStoredKinds()).toEqual(['image', 'text']);
});

test('a photo whose upload failed is delivered by Retry, after the text that passed it', async () => {
  phone.uploadFaults.setState({ shouldFail: true });
  const imageId = await sendImage();
  await sendText('View from the top');
  await waitForOutbox({ failedIds: [imageId] });
  phone.uploadFaults.setState({ shouldFail: false });

  await phone.session.outbox.retryMessage(imageId);

  await waitForOutbox();
  expect(await readStoredKinds()).toEqual(['text', 'image']);
});

test('a refused message stays failed across a restart and does not block the next one', async () => {
  const refusedId = await sendRefusedText('Refused');
  phone = await restartPhone(phone);

  await sendText('Next');

  await waitForOutbox({ failedIds: [refusedId] });
  expect(await readStoredTexts(chatId)).toEqual(['Next']);
});

test('Retry delivers a message that was refused', async () => {
  const refusedId = await sendRefusedText('Second try');

  await phone.session.outbox.retryMessage(refusedId);

  await waitForOutbox();
  expect(await readStoredTexts(chatId)).toEqual(['Second try']);
});

test('a discarded message does not return after a restart', async () => {
  await phone.session.outbox.discardMessage(await sendRefusedText('Discarded'));

  phone = await restartPhone(phone);

  expect(phone.session.outbox.store.getState().entries).toEqual([]);
});

test('a message that cannot be stored on the phone is not accepted', async () => {
  phone.services.fileStore.isDiskFull = true;

  await expect(sendText('Hello')).rejects.toThrow('common/STORAGE_FAILED');
});

test('the next user of the phone does not send the queue of the first', async () => {
  // The phone reports a connection, so the message also enters the SDK's own queue.
  await setBackendReachable(phone.services.backend, false);
  await sendText('From Theo');
  await phone.signIn(mara.id);
  await phone.setOnline(true);

  await sendText('From Mara');

  await waitForOutbox();
  expect(await readStoredTexts(chatId)).toEqual(['From Mara']);
});

describe('a guide card', () => {
  function shareWithTheo() {
    const share = createShare(mara.id, theo.id, 'oneHour', Date.now());
    return adminContext.firestore.doc(`locationShares/${getShareId(mara.id, theo.id)}`).set(share);
  }

  async function deliverGuideCard(ageMs: number) {
    const id = crypto.randomUUID();
    const content = {
      kind: 'location',
      body: { place: { lat: 43.7, lon: 7.4, name: 'Marina' }, isGuide: true },
    };
    await deliverMessage(
      phone.services.backend,
      { id, chatId, senderId: theo.id, content },
      new Date(Date.now() - ageMs),
    );
    const [card] = await readStoredMessages(chatId);
    const request = await adminContext.firestore.doc(`guideRequests/${id}`).get();
    return { isGuide: card.body.isGuide, hasRequest: request.exists };
  }

  test('creates a request for a friend who shares their location', async () => {
    await shareWithTheo();

    expect(await deliverGuideCard(0)).toEqual({ isGuide: true, hasRequest: true });
  });

  test('goes as a plain card after ten minutes in the outbox', async () => {
    await shareWithTheo();

    expect(await deliverGuideCard(GUIDE_REQUEST_LIFETIME_MS)).toEqual({ isGuide: false, hasRequest: false });
  });

  test('goes as a plain card to a friend who does not share their location', async () => {
    expect(await deliverGuideCard(0)).toEqual({ isGuide: false, hasRequest: false });
  });
});
