import { expect, type Page } from '@playwright/test';

import { test } from '@/tests/browser/fixtures';
import { getRouteOptions, openRoutePreview, selectSearchResult } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

const LONG_PLACE = {
  id: 'long',
  name: 'Port Alder International Maritime Museum and Aquarium 海洋博物館',
  subtitle: 'Promenade des Anciens Pêcheurs de Morue 128, Harbourside, Port Alder',
  category: 'sight',
  lat: 38.6,
  lon: -12.5,
};

/** Captures the screen while the callable `functionName`, which `sendRequest` calls, does not answer. */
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

async function selectMode(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('Place search', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  const field = page.getByRole('textbox', { name: 'Search for a place' });
  await page.getByRole('button', { name: 'Where to?' }).click();
  await captureState(page, 'routing/search-first-use');

  await captureLoading(page, 'routing/search-loading', 'searchPlaces', () => field.fill('Harb'));

  await field.fill('Ma');
  await expect(page.getByText('Maritime Museum')).toBeVisible();
  await captureContent(page, 'routing/search');

  await field.fill('Atlantis');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureState(page, 'routing/search-empty');

  await selectSearchResult(page, 'Summit Viewpoint');
  await page.getByRole('button', { name: 'Change destination' }).click();
  await page.evaluate((place) => window.phone.session.recentPlaces.addPlace(place), LONG_PLACE);
  await page.evaluate(() => window.phone.setOnline(false));
  await field.fill('Marina');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'routing/search-error');

  await field.clear();
  await captureContent(page, 'routing/search-recents-offline');
});

test('Route preview', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await captureContent(page, 'routing/preview');

  await selectMode(page, 'Transit');
  const ride = page.getByRole('button', { name: /Towards/ });
  await expect(ride).toBeVisible();
  await captureContent(page, 'routing/preview-transit');
  await ride.click();
  await captureState(page, 'routing/preview-transit-stops');

  await selectMode(page, 'Cycle');
  await getRouteOptions(page).nth(1).click();
  await captureContent(page, 'routing/preview-cycle');

  await selectMode(page, 'Moto');
  await page.getByRole('button', { name: 'Route options' }).click();
  await page.getByRole('switch', { name: 'Avoid motorways' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureContent(page, 'routing/preview-options');
});

test('Route preview without routes', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.evaluate((place) => window.phone.session.recentPlaces.addPlace(place), LONG_PLACE);
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('button', { name: LONG_PLACE.name }).click();
  await expect(page.getByText(/knows no road/)).toBeVisible();
  await captureContent(page, 'routing/preview-error');

  await page.getByRole('button', { name: 'Change destination' }).click();
  await captureLoading(page, 'routing/preview-loading', 'planRoutes', () =>
    selectSearchResult(page, 'Town Hall'),
  );

  await page.evaluate(() => window.phone.setOnline(false));
  await selectMode(page, 'Walk');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'routing/preview-offline');

  await page.evaluate(async () => {
    window.phone.gps.setPermission('denied');
    await window.phone.session.location.refreshPermission();
    await window.phone.setOnline(true);
  });
  await captureContent(page, 'routing/preview-denied');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('Turn on location')).toBeVisible();
  await captureState(page, 'routing/preview-denied-prompt');
});

test('Place picker', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await page.getByRole('tab', { name: 'Tracks' }).click();
  await page.getByRole('button', { name: 'New track' }).click();
  await page.getByRole('button', { name: 'Add place' }).click();
  await captureState(page, 'routing/picker-empty');

  await page.mouse.click(260, 300, { delay: 1500 });
  await expect(page.getByRole('button', { name: 'Add to track' })).toBeEnabled();
  await captureContent(page, 'routing/picker');
});
