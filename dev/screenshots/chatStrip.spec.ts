import { expect } from '@playwright/test';

import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { setLongGroupName, setLongNickname } from './longText';
import { getGroupChatId, openTripAsLeader } from './teamSetup';

test('Replying while navigating', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.jonas);
  await setLongGroupName(adminContext, getGroupChatId(users));
  const page = await openPhone(users.theo);
  await openTripAsLeader(page, adminContext, users);

  await pressButton(page, 'Reply');
  await page.getByLabel('Message', { exact: true }).fill('On my way');
  await captureContent(page, 'team/reply');
  await pressButton(page, 'Send');

  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Wait for me');
  await expect(getButton(page, 'Reply')).toContainText('Sending');
  await captureState(page, 'team/navigation-offline');
});

test('Recording a voice note while navigating', async ({ openPhone, users, adminContext }) => {
  const page = await openPhone(users.theo);
  await openTripAsLeader(page, adminContext, users);

  await pressButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/);
  await captureContent(page, 'team/voice-note');
});
