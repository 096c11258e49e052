import { expect } from '@playwright/test';

import { fetchRegionInfo } from '@/dev/region/regionClient';
import { seedShare } from '@/dev/seed/seedSharing';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { openChat } from '@/tests/browser/chatScreens';
import { test } from '@/tests/browser/fixtures';
import { pickPlace } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

test('Who can see me and the sharing sheet', async ({ openPhone, users, adminContext }) => {
  await adminContext.firestore.doc(`users/${users.lena.id}`).update({ nickname: 'Wilhelmina Featherby' });
  const page = await openPhone(users.theo);
  await page.getByRole('button', { name: 'No friends can see you' }).click();
  await expect(page.getByRole('button', { name: 'Kenji' })).toBeVisible();
  await captureState(page, 'sharing/viewers-empty');

  await seedShare(adminContext, users.theo, users.mara);
  await seedShare(adminContext, users.theo, users.lena, 'oneHour');
  const longNameRow = page.getByRole('button', { name: /^Wilhelmina Featherby, Until/ });
  await expect(longNameRow).toBeVisible();
  await captureContent(page, 'sharing/viewers-content');

  await longNameRow.click();
  await captureContent(page, 'sharing/sheet-not-mutual');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await captureState(page, 'sharing/sheet-offline');
});

test('Who can see me before the server answers', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.getByRole('button', { name: 'No friends can see you' }).click();

  await page.evaluate(() => window.phone.session.sharing.store.setState({ isLoaded: false }));
  await captureState(page, 'sharing/viewers-loading');

  await page.evaluate(() =>
    window.phone.session.sharing.store.setState({ error: new Error('Listener failed') }),
  );
  await captureState(page, 'sharing/viewers-error');
});

test('Sharing in a group', async ({ openPhone, users, adminContext }) => {
  await seedShare(adminContext, users.theo, users.mara);
  const page = await openPhone(users.theo);
  await openChat(page, 'Coast weekend');
  await page.getByRole('button', { name: 'Share location' }).click();
  await captureContent(page, 'sharing/group-sheet');
});

test('Guide me', async ({ openPhone, users, adminContext }) => {
  await seedShare(adminContext, users.kenji, users.theo);
  const kenjiPage = await openPhone(users.kenji);
  await openChat(kenjiPage, 'Theo');
  await kenjiPage.getByRole('button', { name: 'Guide me', exact: true }).click();

  const theoPage = await openPhone(users.theo);
  const theoPosition = offsetCoordinate((await fetchRegionInfo()).start, 90, 250);
  await theoPage.evaluate((position) => window.phone.gps.setPosition(position), theoPosition);
  await openChat(theoPage, 'Kenji');
  await theoPage.getByRole('button', { name: 'Pick a place' }).click();
  await captureContent(theoPage, 'sharing/guide-picker');

  await pickPlace(theoPage, 'Alder Lighthouse', 'Send as guide');
  await expect(theoPage.getByText('Navigation started')).toBeVisible();
  await captureState(theoPage, 'sharing/guide-card');
  await captureContent(kenjiPage, 'sharing/guide-navigation');
});
