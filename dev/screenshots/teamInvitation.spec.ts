import { expect } from '@playwright/test';

import { leaveTeam } from '@/functions/src/team/removeTeamMember';
import { openChat } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_PLACE_NAME } from './longPlace';
import { setLongNickname } from './longText';
import { prepareNavigation, seedInvitation } from './teamSetup';

test('An invitation to a team', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.mara);
  await seedInvitation(adminContext, users, LONG_PLACE_NAME);
  const page = await openPhone(users.theo);
  const banner = getButton(page, / started a team trip, /);
  await expect(banner).toBeVisible();
  await captureContent(page, 'team/invitation');

  await banner.click();
  await captureContent(page, 'team/invitation-details');

  await pressButton(page, /^Hide this invitation/);
  await openChat(page, 'Coast weekend');
  await page.getByRole('button', { name: /^Kenji: / }).waitFor();
  await captureContent(page, 'team/invitation-in-chat');
});

test('A member of a team', async ({ openPhone, users, adminContext }) => {
  const session = await seedInvitation(adminContext, users);
  const page = await openPhone(users.theo);
  await prepareNavigation(page);
  await pressButton(page, /^Join the team trip/);
  await pressButton(page, 'Team, 2 members');
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'team/list-offline');

  await pressButton(page, 'Leave team');
  await captureState(page, 'team/leave-confirmation');
  await pressButton(page, 'Stay with the team');

  await page.evaluate(() => window.phone.setOnline(true));
  await leaveTeam(adminContext, { userId: users.mara.id }, { teamSessionId: session.id });
  await expect(getButton(page, 'The team trip has ended')).toBeVisible();
  await captureState(page, 'team/ended');
});
