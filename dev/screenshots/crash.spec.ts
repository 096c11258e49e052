import { getButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent } from './capture';

test('A session that cannot read its files', async ({ openPhone, users }) => {
  const page = await openPhone(null);

  await page.evaluate((userId) => {
    window.phone.services.fileStore.readText = () => Promise.reject(new Error('The disk is unreadable'));
    window.phone.signIn(userId).catch(() => {});
  }, users.theo.id);

  await getButton(page, 'Restart').waitFor();
  await captureContent(page, 'app/crash');
});
