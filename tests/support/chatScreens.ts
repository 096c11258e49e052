import type { AppDriver } from './renderApps';

/** Opens a chat from any tab. */
export async function openChat(app: AppDriver, title: string) {
  await app.pressControl(/^Chats/, 'tab');
  await app.pressControl(new RegExp(`^${title}, `));
}

export async function sendTextMessage(app: AppDriver, text: string) {
  await app.enterText('Message', text);
  await app.pressControl('Send');
}
