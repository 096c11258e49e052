import type { Page } from '@playwright/test';

export async function openTracksTab(page: Page) {
  await page.getByRole('tab', { name: 'Tracks' }).click();
  return page;
}

/** Waits for the phone to download the user's tracks, then applies `changes` to one of them. */
export async function editTrack(page: Page, trackId: string, changes) {
  await page.waitForFunction(() => window.phone.session.trackSync.store.getState().isUpToDate);
  await page.evaluate(
    ([id, fields]) => window.phone.session.tracks.editTrack(id, (content) => ({ ...content, ...fields })),
    [trackId, changes],
  );
}
