import { expect } from '@playwright/test';

import { offsetCoordinate } from '@/domain/geo/spherical';
import { RADAR_DURATION_MS } from '@/domain/radar/limits';
import { createRadarGroup } from '@/functions/src/radar/groupInvites';
import { scanRadar } from '@/functions/src/radar/radarSessions';
import { openChatList } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { createRandomCoordinate } from '@/tests/support/radar';

import { captureContent, captureState } from './capture';
import { LONG_TITLE, setLongNickname } from './longText';

let origin;

/** The scan is dated in the future, so the user remains listed without a second one. */
function addNearbyUser(adminContext, user, distanceM: number) {
  const futureContext = { ...adminContext, getNowMs: () => Date.now() + RADAR_DURATION_MS };
  const position = offsetCoordinate(origin, 0, distanceM);
  return scanRadar(futureContext, { userId: user.id }, { sessionId: 'session', position });
}

async function openRadar(page) {
  await page.evaluate((position) => window.phone.gps.setPosition(position), origin);
  await openChatList(page);
  await pressButton(page, 'Radar');
  await expect(page.getByText(/^Visible nearby/)).toBeVisible();
}

function setPermission(page, permission: string) {
  return page.evaluate((value) => {
    window.phone.gps.setPermission(value);
    return window.phone.session.location.refreshPermission();
  }, permission);
}

function openInvitations(page, { id }) {
  return page.evaluate(
    (recipientId) =>
      window.phone.pushService.openNotification({ recipientId, target: { kind: 'groupInvite' } }),
    id,
  );
}

test.beforeEach(() => {
  origin = createRandomCoordinate();
});

test('Radar', async ({ adminContext, users, openPhone }) => {
  await addNearbyUser(adminContext, users.kenji, 200);
  await addNearbyUser(adminContext, users.lena, 500);
  await addNearbyUser(adminContext, users.noor, 900);
  const page = await openPhone(users.theo);
  await openRadar(page);
  await page.getByRole('checkbox', { name: /^Kenji/ }).click();
  await page.getByRole('checkbox', { name: /^Lena/ }).click();
  await captureContent(page, 'radar/radar');

  await pressButton(page, 'Invite 2 to a group');
  await captureContent(page, 'radar/name-group');
});

test('Radar without nearby users', async ({ adminContext, users, openPhone }) => {
  const page = await openPhone(users.theo);
  await openRadar(page);
  await captureState(page, 'radar/radar-empty');

  await adminContext.firestore.doc(`radarSessions/${users.theo.id}`).update({ expiresAt: new Date() });
  await expect(page.getByText('Your 5 minutes are up')).toBeVisible();
  await captureState(page, 'radar/radar-expired');

  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Search again');
  await expect(page.getByText('Radar can’t search right now')).toBeVisible();
  await captureState(page, 'radar/radar-offline');

  await setPermission(page, 'undetermined');
  await captureState(page, 'radar/radar-permission');

  await setPermission(page, 'denied');
  await captureState(page, 'radar/radar-denied');
});

test('An invitation', async ({ adminContext, users: { theo, noor }, openPhone }) => {
  await setLongNickname(adminContext, noor);
  await addNearbyUser(adminContext, theo, 0);
  await addNearbyUser(adminContext, noor, 300);
  const group = { chatId: crypto.randomUUID(), name: LONG_TITLE, mode: null, inviteeIds: [theo.id] };
  await createRadarGroup(adminContext, { userId: noor.id }, group);
  const page = await openPhone(theo);
  await openRadar(page);
  await expect(getButton(page, /^Accept invitation/)).toBeVisible();
  await captureContent(page, 'radar/invitation');

  await openInvitations(page, theo);
  await expect(page.getByRole('heading', { name: 'Invitations' })).toBeVisible();
  await expect(getButton(page, /^Accept invitation/)).toBeVisible();
  await captureContent(page, 'radar/invitations');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'radar/invitations-offline');
});

test('Invitations without an invitation', async ({ users, openPhone }) => {
  const page = await openPhone(users.theo);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await openInvitations(page, users.theo);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'radar/invitations-error');

  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'radar/invitations-loading');

  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('No invitations waiting')).toBeVisible();
  await captureState(page, 'radar/invitations-empty');
});
