import { waitUntil } from '@/dev/simulated/waitUntil';
import { getObjectUrl } from '@/domain/media/mediaUrl';
import { createMessage } from '@/lib/api/messages';
import { readStoredTexts } from '@/tests/support/chats';
import { createMediaRef } from '@/tests/support/media';
import { createTextContent } from '@/tests/support/messages';
import { createRoute, createRoutePlan } from '@/tests/support/routes';
import { createGroupPhones } from '@/tests/support/team';

/** Messages in the listener's first result are history, and are not read. */
function waitForLiveFeed(phone, chatId) {
  return waitUntil(() => phone.session.messages.getFeed(chatId).store.getState().isLive);
}

/** Theo navigates with the group attached and the screen locked; `sendAsMara` writes to that group. */
async function startTripWithChat() {
  const {
    users,
    chatId,
    phones: [theo, mara],
  } = await createGroupPhones();
  const route = createRoute();
  await theo.gps.setPosition(route.origin);
  theo.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording: false, chatId });
  await waitForLiveFeed(theo, chatId);
  theo.setForeground(false);

  const sendAsMara = (content) =>
    createMessage(mara.services.backend, { id: crypto.randomUUID(), chatId, senderId: users[1].id, content });
  return { theo, chatId, sendAsMara };
}

function getReadTexts(phone) {
  return phone.audioOutput.spokenTexts.filter((text) => /Mara|Theo/.test(text));
}

function createVoiceContent(url) {
  return { kind: 'voice', body: { media: createMediaRef({ kind: 'audio', url }) } };
}

test('the user’s own text is not read aloud', async () => {
  const { theo, chatId, sendAsMara } = await startTripWithChat();

  await theo.session.outbox.enqueueMessage(chatId, createTextContent('Go ahead'));
  await waitUntil(async () => (await readStoredTexts(chatId)).includes('Go ahead'));
  await sendAsMara(createTextContent('Need fuel'));

  await waitUntil(() => expect(getReadTexts(theo)).toEqual(['Mara says: Need fuel']));
});

test('incoming texts are read aloud in order', async () => {
  const { theo, sendAsMara } = await startTripWithChat();

  await sendAsMara(createTextContent('Need fuel'));
  await sendAsMara(createTextContent('Wait for me'));

  await waitUntil(() =>
    expect(getReadTexts(theo)).toEqual(['Mara says: Need fuel', 'Mara says: Wait for me']),
  );
});

test('a long text is truncated', async () => {
  const { theo, sendAsMara } = await startTripWithChat();

  await sendAsMara(createTextContent('a'.repeat(2000)));

  await waitUntil(() =>
    expect(getReadTexts(theo)).toEqual([`Mara says: ${'a'.repeat(240)}… The rest is in the chat.`]),
  );
});

test('only a voice note from the media store is played', async () => {
  const { theo, sendAsMara } = await startTripWithChat();
  const storeUrl = getObjectUrl('mara/note.m4a', theo.services.mediaStore.baseUrl);

  await sendAsMara(createVoiceContent('https://tracker.example/mara/note.m4a'));
  await sendAsMara(createVoiceContent(storeUrl));

  await waitUntil(() => expect(theo.audioOutput.playedUrls).toEqual([storeUrl]));
});

test('a message that arrives while reading is turned off is never read', async () => {
  const { theo, chatId, sendAsMara } = await startTripWithChat();
  await theo.session.settings.updateSettings({ isReadAloudEnabled: false });
  await sendAsMara(createTextContent('Need fuel'));

  await theo.session.settings.updateSettings({ isReadAloudEnabled: true });
  await waitForLiveFeed(theo, chatId);
  await sendAsMara(createTextContent('Wait for me'));

  await waitUntil(() => expect(getReadTexts(theo)).toEqual(['Mara says: Wait for me']));
});
