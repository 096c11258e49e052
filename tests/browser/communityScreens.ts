import type { Page } from '@playwright/test';

import { type AppLink, formatLink } from '@/domain/links/appLink';

export async function openFeed(page: Page, tabName: string) {
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('tab', { name: tabName }).click();
}

export function openLink(page: Page, link: AppLink) {
  return page.evaluate((url) => window.phone.openLink(url), formatLink(link));
}
