import { setLogLevel } from 'firebase/firestore';

import { setBackendReachable } from '@/dev/simulated/emulatorBackend';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat, readStoredKinds, readStoredTexts, storeMessages } from '@/tests/support/chats';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { createFriendship, deleteFriendship } from '@/tests/support/friends';
import { importSampleMedia } from '@/tests/support/media';
import { createMessage, createTextContent } from '@/tests/support/messages';
import { restartPhone, startPhone } from '@/tests/support/phones';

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

/** Sends a message while the two are not friends, and then restores the friendship. */
async function sendRefusedText(text: string) {
  await deleteFriendship(theo, mara);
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

test('a text is delivered after the photo that was queued before it', async () => {
  phone.uploadFaults.setState({ delayMs: 300 });
  await sendImage();

  await sendText('View from the top');

  await waitForOutbox();
  expect(await readStoredKinds(chatId)).toEqual(['image', 'text']);
});

test('a photo whose upload failed is delivered by a retry, after the later text', async () => {
  phone.uploadFaults.setState({ shouldFail: true });
  const imageId = await sendImage();
  await sendText('View from the top');
  await waitForOutbox({ failedIds: [imageId] });
  phone.uploadFaults.setState({ shouldFail: false });

  await phone.session.outbox.retryMessage(imageId);

  await waitForOutbox();
  expect(await readStoredKinds(chatId)).toEqual(['text', 'image']);
});

test('a refused message does not block the next one after a restart', async () => {
  const refusedId = await sendRefusedText('Refused');
  phone = await restartPhone(phone);

  await sendText('Next');

  await waitForOutbox({ failedIds: [refusedId] });
  expect(await readStoredTexts(chatId)).toEqual(['Next']);
});

test('a retry delivers a message that was refused', async () => {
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
