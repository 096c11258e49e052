import { expect } from '@playwright/test';

import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { fetchPushTokens } from '@/functions/src/push/pushTokens';

import { getButton, pressButton } from './controls';
import { test } from './fixtures';

test('a notification in the dev panel opens its screen', async ({ page, users, adminContext }) => {
  await page.setViewportSize({ width: 1440, height: 920 });
  await page.goto('/');
  const panel = page.getByRole('complementary', { name: 'left panel' });
  await getButton(panel, 'Deny notifications').waitFor();
  const phone = page.frame({ url: /phone=left/ });
  await phone.evaluate((userId) => window.phone.signIn(userId), users.kenji.id);
  await expect.poll(() => fetchPushTokens(adminContext.firestore, [users.kenji.id])).toHaveLength(1);
  await sendFriendRequest(adminContext, { userId: users.noor.id }, { userId: users.kenji.id });

  await pressButton(panel, /^Noor: /);

  await expect(phone.getByLabel('Search by nickname or ID')).toBeVisible();
});
