import { expect, type Locator, type Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { PHONE_VIEWPORT } from '@/tests/browser/fixtures';

import { findLayoutFaults } from './layoutFaults';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const MAX_FRAME_COMPARISON_COUNT = 6;

/** Saves the first frame that equals the one before it, or the last frame of a continuous animation. */
async function saveStableFrame(page: Page, path: string) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && !document.querySelector('[data-map-loading="true"]'),
  );
  let previousFrame = await page.screenshot({ path });
  for (let index = 0; index < MAX_FRAME_COMPARISON_COUNT; index += 1) {
    const frame = await page.screenshot({ path });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

/** Saves one picture. A layout fault in it fails the test, after its remaining pictures have been saved. */
async function captureVariant(page: Page, fileName: string, subject?: Locator) {
  await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveStableFrame(page, `screenshots/${fileName}.png`);
  const faults = await page.evaluate(findLayoutFaults);
  expect.soft(faults.length, `Layout faults in ${fileName}: ${faults.join('; ')}`).toBe(0);
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The page receives the change with its next frame.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

function updateDisplay(page: Page, settings: { designLanguage?: string; fontScale?: number }) {
  return page.evaluate((state) => window.displayStore.setState(state), settings);
}

/** Saves the screen in the light and dark themes, scrolled to `subject`. `name` is `<area>/<screen>-<state>`. */
export async function captureState(page: Page, name: string, subject?: Locator) {
  await captureVariant(page, `${name}.light`, subject);
  await setColorScheme(page, 'dark');
  await captureVariant(page, `${name}.dark`, subject);
  await setColorScheme(page, 'light');
}

/** As `captureState`, and also at the largest text size, and in the Android theme at 360×640. */
export async function captureContent(page: Page, name: string, subject?: Locator) {
  await captureState(page, name, subject);

  await updateDisplay(page, { fontScale: MAX_FONT_SCALE });
  await captureVariant(page, `${name}.large-text`, subject);

  await updateDisplay(page, { fontScale: 1, designLanguage: 'material' });
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureVariant(page, `${name}.android-small`, subject);

  await updateDisplay(page, { designLanguage: 'glass' });
  await page.setViewportSize(PHONE_VIEWPORT);
}
