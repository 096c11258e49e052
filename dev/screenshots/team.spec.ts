import { expect } from '@playwright/test';

import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { MINUTE_MS } from '@/domain/time';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_PLACE_NAME } from './longPlace';
import { LONG_NICKNAME, setLongGroupName, setLongNickname } from './longText';
import { getGroupChatId, openTripAsLeader, OWN_PROGRESS_M } from './teamSetup';

/** Opens a trip with a member in each status. Jonas has just raised an alert by stopping. */
async function openTeamOfSix({ openPhone, users, adminContext }, destinationName?: string) {
  const { theo, mara, jonas, ines, kenji, lena } = users;
  const page = await openPhone(theo);
  const { members, line } = await openTripAsLeader(page, adminContext, users, destinationName);
  await members.moveMember(mara.id, OWN_PROGRESS_M + 330);
  await members.moveMember(ines.id, OWN_PROGRESS_M + 140);
  await members.moveMember(jonas.id, OWN_PROGRESS_M - 770);
  await members.moveMember(kenji.id, line.lengthM, { status: 'arrived', statusDurationS: 180 });
  await members.moveMember(lena.id, 0, { at: new Date(Date.now() - 4 * MINUTE_MS) });
  await members.setMemberIds([theo, mara, ines, jonas, kenji, lena].map(({ id }) => id));
  await page.waitForFunction(() => window.phone.session.team.store.getState().roster.length === 6);
  await members.moveMember(jonas.id, OWN_PROGRESS_M - 770, { status: 'stopped', statusDurationS: 130 });
  await expect(getButton(page, / stopped · 770 m back$/)).toBeVisible();
  return { page, line };
}

async function openTeamWithLongText({ openPhone, users, adminContext }) {
  await setLongNickname(adminContext, users.jonas);
  await setLongNickname(adminContext, users.kenji);
  await setLongGroupName(adminContext, getGroupChatId(users));
  return openTeamOfSix({ openPhone, users, adminContext }, LONG_PLACE_NAME);
}

test('Team navigation', async ({ openPhone, users, adminContext }) => {
  const { page } = await openTeamOfSix({ openPhone, users, adminContext });
  await captureState(page, 'team/navigation');

  await pressButton(page, 'Team, 6 members');
  await captureState(page, 'team/list');
});

test('Team navigation with long text', async ({ openPhone, users, adminContext }) => {
  const { page } = await openTeamWithLongText({ openPhone, users, adminContext });
  await captureContent(page, 'team/navigation-long');

  await pressButton(page, 'Team, 6 members');
  await captureContent(page, 'team/list-long');

  await pressButton(page, 'End for all');
  await captureContent(page, 'team/end-confirmation');
});

test('Choosing a regroup stop', async ({ openPhone, users, adminContext }) => {
  const { page } = await openTeamWithLongText({ openPhone, users, adminContext });
  await pressButton(page, 'Team, 6 members');
  await pressButton(page, 'Regroup');
  await expect(getButton(page, `Where ${LONG_NICKNAME} has stopped`)).toBeVisible();
  await captureContent(page, 'team/regroup-options');

  await pressButton(page, 'Choose a place');
  await captureContent(page, 'team/regroup-picker');
});

test('Regrouping', async ({ openPhone, users, adminContext }) => {
  const { page, line } = await openTeamWithLongText({ openPhone, users, adminContext });
  const stop = { ...getPointAlongLine(line, line.lengthM / 2), name: LONG_PLACE_NAME };
  await page.evaluate((place) => {
    window.phone.session.teamAnnouncer.clearAlert();
    return window.phone.session.team.setRegroupStop(place);
  }, stop);
  await expect(page.getByText('0 of 5 there')).toBeVisible();
  await pressButton(page, 'Show team');
  await captureContent(page, 'team/regroup');

  await pressButton(page, 'Team, 6 members');
  await captureContent(page, 'team/list-regroup');
});

test('A team that nobody has joined', async ({ openPhone, users, adminContext }) => {
  const page = await openPhone(users.theo);
  await openTripAsLeader(page, adminContext, users);
  await pressButton(page, 'Team, 1 member');
  await captureState(page, 'team/list-empty');

  await pressButton(page, 'Change destination');
  await captureState(page, 'team/destination-picker');
});
