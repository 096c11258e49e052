import type { Page } from '@playwright/test';

export async function openFeed(page: Page, tabName: string) {
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('tab', { name: tabName }).click();
}
