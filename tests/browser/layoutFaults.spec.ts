import { expect, test } from '@playwright/test';

import { findLayoutFaults } from '@/dev/screenshots/layoutFaults';

const FLOATING_TEXT = '<div style="position: absolute; top: 8px">Quay</div>';

const CASES = [
  {
    title: 'text that its container cuts off is a fault',
    html: '<div style="width: 20px; overflow: hidden">Harbour</div>',
    expectedFaults: ['"Harbour" is clipped'],
  },
  {
    title: 'text over other text is a fault',
    html: `<div>Harbour</div>${FLOATING_TEXT}`,
    expectedFaults: ['"Harbour" overlaps "Quay"'],
  },
  {
    title: 'text with an ellipsis is no fault',
    html: '<div style="width: 20px; overflow: hidden; text-overflow: ellipsis">Harbour</div>',
    expectedFaults: [],
  },
  {
    title: 'text over scrolling content is no fault',
    html: `<div style="width: 20px; overflow: auto">Harbour</div>${FLOATING_TEXT}`,
    expectedFaults: [],
  },
];

for (const { title, html, expectedFaults } of CASES) {
  test(title, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutFaults)).toEqual(expectedFaults);
  });
}
