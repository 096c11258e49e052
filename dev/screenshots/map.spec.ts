import { expect, type Page } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_PLACE_NAME } from './longPlace';
import { LONG_NICKNAME, setLongNickname } from './longText';
import { seedInvitation } from './teamSetup';

function setLocationPermission(page: Page, preset: string) {
  return page.evaluate((presetName) => {
    window.phone.gps.setPermission(presetName);
    return window.phone.session.location.refreshPermission();
  }, preset);
}

test('Map', async ({ openPhone, users, adminContext }) => {
  await seedShare(adminContext, users.theo, users.mara);
  await seedShare(adminContext, users.theo, users.kenji, 'oneHour');
  const page = await openPhone(users.theo);
  await expect(getButton(page, /^Mara is on the way/)).toBeVisible();
  await captureContent(page, 'map/map-content');

  await page.mouse.click(150, 420, { delay: 900 });
  await expect(getButton(page, 'Route here')).toBeVisible();
  await expect(page.getByText('Finding this place…')).toBeHidden();
  await captureContent(page, 'map/map-place');

  await pressButton(page, 'Map style');
  await captureContent(page, 'map/map-style');
});

test('Friends on the map', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.mara);
  await adminContext.firestore.doc(`liveRoutes/${users.mara.id}`).update('destination.name', LONG_PLACE_NAME);
  const page = await openPhone(users.theo);
  await pressButton(page, 'Friends on the map');
  const friendRow = getButton(page.getByRole('dialog'), / is on the way/);
  await expect(friendRow).toBeVisible();
  await captureContent(page, 'map/map-friend-list');

  await friendRow.click();
  await expect(getButton(page, `Navigate to ${LONG_NICKNAME}`)).toBeVisible();
  await captureContent(page, 'map/map-friend');

  await adminContext.firestore.doc(`livePositions/${users.mara.id}`).delete();
  await expect(page.getByText('Waiting for their location')).toBeVisible();
  await captureState(page, 'map/map-friend-loading');
});

test('Map without location access', async ({ openPhone, users }) => {
  const page = await openPhone(users.kenji);
  await expect(getButton(page, 'No friends can see you')).toBeVisible();

  await setLocationPermission(page, 'undetermined');
  await captureState(page, 'map/map-empty');

  await setLocationPermission(page, 'denied');
  await captureState(page, 'map/map-denied');
});

test('Map offline', async ({ openPhone, users, adminContext }) => {
  await seedInvitation(adminContext, users);
  const page = await openPhone(users.theo);
  await expect(getButton(page, /^Join the team trip/)).toBeVisible();
  await expect(getButton(page, /^Mara is on the way/)).toBeVisible();

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'map/map-offline');

  await setLocationPermission(page, 'denied');
  await captureContent(page, 'map/map-all-notices');
});
