import { expect } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { openLink } from '@/tests/browser/communityScreens';
import { getButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureState } from './capture';

const ABSENT_ITEM_LINKS = [
  { kind: 'post', postId: 'absent' },
  { kind: 'work', trackId: 'absent' },
] as const;

for (const link of ABSENT_ITEM_LINKS) {
  test(`A ${link.kind} while loading`, async ({ context, openPhone }) => {
    const page = await openPhone(SEED_USERS.noor);
    await page.getByRole('tab', { name: /^Me\b/ }).click();
    await context.route(/firestore/i, () => {});
    await openLink(page, link);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, `community/${link.kind}-loading`);
  });

  test(`A ${link.kind} that cannot be loaded`, async ({ openPhone }) => {
    const page = await openPhone(SEED_USERS.noor);
    await page.getByRole('tab', { name: /^Me\b/ }).click();
    await page.evaluate(() => window.phone.setOnline(false));
    await openLink(page, link);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureState(page, `community/${link.kind}-error`);

    await page.evaluate(() => window.phone.setOnline(true));
    await expect(page.getByText(/isn’t available$/)).toBeVisible();
    await captureState(page, `community/${link.kind}-unavailable`);
  });
}
