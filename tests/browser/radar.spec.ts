import { expect } from '@playwright/test';

import { openChatList } from './chatScreens';
import { pressButton } from './controls';
import { test } from './fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the Radar sweep rotates', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChatList(page);

  await pressButton(page, 'Radar');

  const sweep = page.locator('div:has(> svg #radarSweep)');
  const firstTransform = await sweep.evaluate((element) => getComputedStyle(element).transform);
  await expect(sweep).not.toHaveCSS('transform', firstTransform);
});
