import type { Page } from '@playwright/test';

import { PHONE_VIEWPORT } from '@/tests/browser/fixtures';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const MAX_FRAME_COMPARISON_COUNT = 6;

/** Saves the first frame that equals the one before it, or the last frame of a continuous animation. */
async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && !document.querySelector('[data-map-loading="true"]'),
  );
  const options = { path: `screenshots/${fileName}.png` };
  let previousFrame = await page.screenshot(options);
  for (let index = 0; index < MAX_FRAME_COMPARISON_COUNT; index += 1) {
    const frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The page receives the change with its next frame.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Saves the current screen in the light and dark themes. `name` is `<area>/<screen>-<state>`. */
export async function captureState(page: Page, name: string) {
  await saveScreenshot(page, `${name}.light`);
  await setColorScheme(page, 'dark');
  await saveScreenshot(page, `${name}.dark`);
  await setColorScheme(page, 'light');
}

/** As `captureState`, and also in the Android theme at 360×640. */
export async function captureContent(page: Page, name: string) {
  await captureState(page, name);
  await page.evaluate(() => window.displayStore.setState({ designLanguage: 'material' }));
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.android-small`);
  await page.evaluate(() => window.displayStore.setState({ designLanguage: 'glass' }));
  await page.setViewportSize(PHONE_VIEWPORT);
}
