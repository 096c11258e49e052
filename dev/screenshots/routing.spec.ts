import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { getRouteOptions, openRoutePreview, selectSearchResult } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';
import { addLongPlace, LONG_PLACE_NAME, openLongPlacePreview } from './longPlace';

const OUTSIDE_REGION = { lat: 38.6, lon: -12.5 };

/** Captures the screen while the request of `sendRequest` to the callable `functionName` is pending. */
async function captureLoading(
  page: Page,
  name: string,
  functionName: string,
  sendRequest: () => Promise<void>,
) {
  await page.route(`**/${functionName}`, () => {});
  await sendRequest();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, name);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

function selectMode(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function enterQuery(page: Page, query: string) {
  return page.getByRole('textbox', { name: 'Search for a place' }).fill(query);
}

test('Place search', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await pressButton(page, 'Where to?');
  await captureState(page, 'routing/search-first-use');

  await captureLoading(page, 'routing/search-loading', 'searchPlaces', () => enterQuery(page, 'Harb'));

  await enterQuery(page, 'Ma');
  await expect(page.getByText('Maritime Museum')).toBeVisible();
  await captureContent(page, 'routing/search');

  await enterQuery(page, 'Atlantis');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureState(page, 'routing/search-empty');
});

test('Place search offline', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Summit Viewpoint');
  await pressButton(page, /Change destination$/);
  await addLongPlace(page);
  await page.evaluate(() => window.phone.setOnline(false));
  await enterQuery(page, 'Marina');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'routing/search-error');

  await enterQuery(page, '');
  await captureContent(page, 'routing/search-recents-offline');
});

test('Route preview by car', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await captureContent(page, 'routing/preview');
});

test('Route preview by public transport', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse', 'Transit');
  await captureContent(page, 'routing/preview-transit');

  await pressButton(page, /Towards/);
  await captureContent(page, 'routing/preview-transit-stops');
});

test('Route preview by bicycle', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse', 'Cycle');
  await getRouteOptions(page).nth(1).click();
  await captureContent(page, 'routing/preview-cycle');
});

test('Route options', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openLongPlacePreview(page);
  await selectMode(page, 'Moto');
  await pressButton(page, 'Route options');
  await page.getByRole('switch', { name: 'Avoid motorways' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureContent(page, 'routing/preview-options');
});

test('Route preview without routes', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await addLongPlace(page, OUTSIDE_REGION);
  await pressButton(page, 'Where to?');
  await page.getByRole('button', { name: LONG_PLACE_NAME }).click();
  await expect(page.getByText(/no road near/)).toBeVisible();
  await captureContent(page, 'routing/preview-error');

  await pressButton(page, /Change destination$/);
  await captureLoading(page, 'routing/preview-loading', 'planRoutes', () =>
    selectSearchResult(page, 'Town Hall'),
  );

  await page.evaluate(() => window.phone.setOnline(false));
  await selectMode(page, 'Walk');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'routing/preview-offline');
});

test('Route preview with location denied', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.evaluate(async () => {
    window.phone.gps.setPermission('denied');
    await window.phone.session.location.refreshPermission();
  });
  await pressButton(page, 'Where to?');
  await selectSearchResult(page, 'Town Hall');
  await captureContent(page, 'routing/preview-denied');

  await pressButton(page, 'Start');
  await expect(page.getByText('Turn on location')).toBeVisible();
  await captureContent(page, 'routing/preview-denied-prompt');
});

test('Place picker', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await addLongPlace(page);
  await page.getByRole('tab', { name: 'Tracks' }).click();
  await pressButton(page, 'New track');
  await pressButton(page, 'Add place');
  await captureState(page, 'routing/picker-empty');

  await pressButton(page, 'Search for a place');
  await page.getByRole('button', { name: LONG_PLACE_NAME }).click();
  await expect(getButton(page, 'Add to track')).toBeEnabled();
  await captureContent(page, 'routing/picker');
});
