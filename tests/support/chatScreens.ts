import type { AppServices } from '@/lib/platform/appServices';

import { createDirectChat } from './chats';
import { startPhone } from './phones';
import { type AppDriver, renderApps } from './renderApps';

/** Renders the app of Theo, who has a direct chat with Mara. */
export async function startChatApp(overrides: Partial<AppServices> = {}) {
  const { theo, mara, chatId } = await createDirectChat();
  const phone = await startPhone(theo, overrides);
  const [app] = renderApps(phone);
  return { theo, mara, chatId, phone, app };
}

/** Opens a chat from any tab. */
export async function openChat(app: AppDriver, title: string) {
  await app.pressControl(/^Chats/, 'tab');
  await app.pressControl(new RegExp(`^${title}, `));
}

export async function sendTextMessage(app: AppDriver, text: string) {
  await app.enterText('Message', text);
  await app.pressControl('Send');
}
