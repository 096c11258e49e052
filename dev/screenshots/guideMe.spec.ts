import { expect } from '@playwright/test';

import { fetchRegionInfo } from '@/dev/region/regionClient';
import { seedShare } from '@/dev/seed/seedSharing';
import { createLivePosition } from '@/dev/team/liveDocuments';
import { getDirectChatId } from '@/domain/chats/chat';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { openChat } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { pickPlace } from '@/tests/browser/routePlanning';
import { findRegionPlace } from '@/tests/support/routePlanning';

import { captureContent, captureState } from './capture';
import { LONG_PLACE_NAME } from './longPlace';
import { LONG_NICKNAME, setLongNickname } from './longText';
import { openTripAsLeader } from './teamSetup';

/** Stores a request from Lena to Theo. */
async function seedGuideRequest(context, { theo, lena }, { lat, lon }) {
  await seedShare(context, theo, lena);
  await context.firestore.collection('guideRequests').add({
    fromFriendId: lena.id,
    toUserId: theo.id,
    destination: { lat, lon, name: LONG_PLACE_NAME },
    state: 'sent',
    at: new Date(),
  });
}

test.beforeEach(({ adminContext, users }) => setLongNickname(adminContext, users.lena));

test('Guiding a friend', async ({ openPhone, users, adminContext }) => {
  await seedShare(adminContext, users.lena, users.theo);
  const chatId = getDirectChatId(users.lena.id, users.theo.id);
  await adminContext.firestore.doc(`chats/${chatId}/messages/request`).set({
    chatId,
    senderId: users.lena.id,
    sentAt: new Date(),
    kind: 'request',
    body: { topic: 'guideMe' },
  });
  const lenaCoordinate = offsetCoordinate((await fetchRegionInfo()).start, 90, 250);
  await adminContext.firestore
    .doc(`livePositions/${users.lena.id}`)
    .set(createLivePosition(users.lena.id, lenaCoordinate));
  const page = await openPhone(users.theo);
  await openChat(page, LONG_NICKNAME);
  await pressButton(page, 'Pick a place');
  await captureContent(page, 'sharing/guide-picker');

  await pickPlace(page, 'Alder Lighthouse', 'Send as guide');
  await expect(page.getByText('Guide sent')).toBeVisible();
  await captureState(page, 'sharing/guide-card');
});

test('A guide during a team trip', async ({ openPhone, users, adminContext }) => {
  const page = await openPhone(users.theo);
  await openTripAsLeader(page, adminContext, users);
  await seedGuideRequest(adminContext, users, await findRegionPlace('Maritime Museum'));
  await expect(getButton(page, 'Go there')).toBeVisible();
  await captureContent(page, 'sharing/guide-confirmation');

  await pressButton(page, 'Go there');
  await expect(page.getByText(`${LONG_NICKNAME} is guiding you`)).toBeVisible();
  await captureContent(page, 'sharing/guide-navigation');
});

test('A guide to a place without a road', async ({ openPhone, users, adminContext }) => {
  await seedGuideRequest(adminContext, users, { lat: 0, lon: 0 });
  const page = await openPhone(users.theo);
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureContent(page, 'sharing/guide-error');
});
