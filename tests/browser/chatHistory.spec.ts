import { expect } from '@playwright/test';

import { getDirectChatId } from '@/domain/chats/chat';
import { writeMessage } from '@/functions/src/chats/systemMessages';
import { createMessage, createTextContent } from '@/tests/support/messages';

import { openChat, sendTextMessage } from './chatScreens';
import { test } from './fixtures';

const MESSAGE_COUNT = 40;

let chatId, page;

test.beforeEach(async ({ adminContext, openPhone, users: { mara, jonas } }) => {
  chatId = getDirectChatId(mara.id, jonas.id);
  const startMs = Date.now() - MESSAGE_COUNT;
  await adminContext.firestore.runTransaction(async (transaction) => {
    for (let messageNumber = 1; messageNumber <= MESSAGE_COUNT; messageNumber += 1) {
      const fields = { chatId, senderId: jonas.id, sentAt: new Date(startMs + messageNumber) };
      writeMessage(
        adminContext,
        transaction,
        createMessage({ ...fields, ...createTextContent(`Text ${messageNumber}`) }),
      );
    }
  });
  page = await openPhone(mara);
  await openChat(page, 'Jonas');
  await expect(getBubble(MESSAGE_COUNT)).toBeInViewport();
});

function getBubble(messageNumber: number) {
  return page.getByRole('button', { name: `Jonas: Text ${messageNumber}`, exact: true });
}

/** Offline, the older page does not load until Retry is pressed. */
async function scrollToTopOffline() {
  await page.evaluate(() => window.phone.setOnline(false));
  await getBubble(MESSAGE_COUNT).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Earlier messages didn’t load.')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await page.evaluate(() => window.phone.setOnline(true));
  await page.waitForFunction(
    (id) => window.phone.session.messages.getFeed(id).store.getState().isLive,
    chatId,
  );
}

test('loading older messages leaves the visible ones where they are', async () => {
  await scrollToTopOffline();
  await page.getByRole('button', { name: 'Retry' }).hover();
  const { y } = await getBubble(14).boundingBox();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getBubble(10)).toBeAttached();
  await expect.poll(async () => (await getBubble(14).boundingBox()).y).toBeCloseTo(y, -1);
});

test('sending from the middle of the history scrolls to the new message', async () => {
  await scrollToTopOffline();

  await sendTextMessage(page, 'Caught up');

  await expect(page.getByRole('button', { name: 'You: Caught up' })).toBeInViewport();
});
