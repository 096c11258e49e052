import { expect, type Locator, type Page } from '@playwright/test';

/** In an open place search, types `placeName` and chooses the first result of that name. */
export async function selectSearchResult(page: Page | Locator, placeName: string) {
  await page.getByRole('textbox', { name: 'Search for a place' }).fill(placeName);
  await page
    .getByRole('button', { name: new RegExp(`^${placeName},`) })
    .first()
    .click();
}

/** In an open PlacePicker, searches for `placeName` and confirms it. */
export async function pickPlace(page: Page, placeName: string, confirmLabel: string) {
  const picker = page.getByRole('dialog');
  await picker.getByRole('button', { name: 'Search for a place' }).click();
  await selectSearchResult(picker, placeName);
  await picker.getByRole('button', { name: confirmLabel, exact: true }).click();
}

export function getRouteOptions(page: Page) {
  return page.getByRole('radio', { name: /^Route \d/ });
}

/** From the Map tab, searches for `placeName` and waits for its routes. `modeLabel` is such as "Walk". */
export async function openRoutePreview(page: Page, placeName: string, modeLabel?: string) {
  await page.getByRole('button', { name: 'Where to?' }).click();
  await selectSearchResult(page, placeName);
  if (modeLabel) await page.getByRole('radio', { name: modeLabel, exact: true }).click();
  await expect(getRouteOptions(page).first()).toBeVisible();
}
