import type { Page } from '@playwright/test';

import { getButton, pressButton } from './controls';

export function openChatList(page: Page) {
  return page.getByRole('tab', { name: /^Chats/ }).click();
}

/** Opens a chat from any tab. */
export async function openChat(page: Page, title: string) {
  await openChatList(page);
  await page.getByRole('button', { name: new RegExp(`^${title}, `) }).click();
}

export async function sendTextMessage(page: Page, text: string) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await pressButton(page, 'Send');
  await getButton(page, `You: ${text}`).waitFor();
}
