import { expect, type Page } from '@playwright/test';

import { pressButton } from '@/tests/browser/controls';
import { getRouteOptions } from '@/tests/browser/routePlanning';
import { findRegionPlace } from '@/tests/support/routePlanning';

export const LONG_PLACE_NAME = 'Port Alder International Maritime Museum and Aquarium 海洋博物館';

/** Adds a recent place with a long name and address, by default at the dev region's Maritime Museum. */
export async function addLongPlace(page: Page, overrides = {}) {
  await page.evaluate((place) => window.phone.session.recentPlaces.addPlace(place), {
    ...(await findRegionPlace('Maritime Museum')),
    id: 'long',
    name: LONG_PLACE_NAME,
    subtitle: 'Promenade des Anciens Pêcheurs de Morue 128, Harbourside, Port Alder',
    category: 'sight',
    ...overrides,
  });
}

/** From the Map tab, opens Route preview for the place of `addLongPlace`, and waits for its routes. */
export async function openLongPlacePreview(page: Page) {
  await addLongPlace(page);
  await pressButton(page, 'Where to?');
  await page.getByRole('button', { name: LONG_PLACE_NAME }).click();
  await expect(getRouteOptions(page).first()).toBeVisible();
}
