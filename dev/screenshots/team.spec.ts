import { expect, type Page } from '@playwright/test';

import { fetchRegionInfo } from '@/dev/region/regionClient';
import { ScriptedMembers } from '@/dev/team/ScriptedMembers';
import { decodePolyline } from '@/domain/geo/polyline';
import { measureLine } from '@/domain/routing/measuredLine';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { MINUTE_MS } from '@/domain/time';
import { leaveTeam } from '@/functions/src/team/removeTeamMember';
import { startTeam } from '@/functions/src/team/startTeam';
import { openChat } from '@/tests/browser/chatScreens';
import { pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

const OWN_PROGRESS_M = 900;

/** Keeps the phone where it is, in the day theme and without the battery notice. */
function prepareNavigation(page: Page) {
  return page.evaluate(() => {
    window.phone.movement.setStopped(true);
    return window.phone.session.settings.updateSettings({
      hasSeenBatteryNotice: true,
      isNightMapEnabled: false,
    });
  });
}

async function startTrip(page: Page, { firestore }) {
  await prepareNavigation(page);
  await openRoutePreview(page, 'Alder Lighthouse');
  await pressButton(page, 'Start with team');
  await pressButton(page, /^Coast weekend/);
  await page.getByRole('button', { name: 'Team, 1 member' }).waitFor();
  await page.evaluate((distanceM) => window.phone.movement.skipAhead(distanceM), OWN_PROGRESS_M);
  const [id, polyline] = await page.evaluate(() => {
    const { team, guidance } = window.phone.session;
    return [team.store.getState().session.id, guidance.store.getState().trip.route.polyline];
  });
  const line = measureLine(decodePolyline(polyline));
  return { members: new ScriptedMembers(firestore, id, line), lengthM: line.lengthM };
}

test('Team navigation', async ({ openPhone, users, adminContext }) => {
  const { theo, mara, jonas, ines, kenji, lena } = users;
  const page = await openPhone(theo);
  const { members, lengthM } = await startTrip(page, adminContext);
  await members.moveMember(mara.id, OWN_PROGRESS_M + 330);
  await members.moveMember(ines.id, OWN_PROGRESS_M + 140);
  await members.moveMember(jonas.id, OWN_PROGRESS_M - 770);
  await members.moveMember(kenji.id, lengthM, { status: 'arrived', statusDurationS: 180 });
  await members.moveMember(lena.id, 0, { at: new Date(Date.now() - 4 * MINUTE_MS) });
  await members.setMemberIds([theo, mara, ines, jonas, kenji, lena].map(({ id }) => id));
  await page.waitForFunction(() => window.phone.session.team.store.getState().roster.length === 6);

  await members.moveMember(jonas.id, OWN_PROGRESS_M - 770, { status: 'stopped', statusDurationS: 130 });
  await expect(page.getByText(/^Jonas stopped/)).toBeVisible();
  await captureContent(page, 'team/navigation');

  await pressButton(page, 'Team, 6 members');
  await captureContent(page, 'team/list');

  await pressButton(page, 'End for all');
  await captureState(page, 'team/end-confirmation');
  await pressButton(page, 'Stay with the team');

  await pressButton(page, 'Regroup');
  await captureState(page, 'team/regroup-options');
  await pressButton(page, 'Where I am now');
  await expect(page.getByText(/^1 of 5 there/)).toBeVisible();
  await captureState(page, 'team/list-regroup');
  await pressButton(page, 'Close the team list');
  await pressButton(page, 'Show team');
  await captureContent(page, 'team/regroup');
});

test('Talking while navigating', async ({ openPhone, users, adminContext }) => {
  await adminContext.firestore.doc(`users/${users.jonas.id}`).update({ nickname: 'Maximiliane Wanderer' });
  const page = await openPhone(users.theo);
  await startTrip(page, adminContext);

  await pressButton(page, 'Team, 1 member');
  await captureState(page, 'team/list-empty');
  await pressButton(page, 'Close the team list');

  await pressButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).toContainText('0:02');
  await captureState(page, 'team/voice-note');
  await pressButton(page, 'Discard voice note');

  await pressButton(page, 'Reply');
  await page.getByLabel('Message', { exact: true }).fill('Stuck at the lights');
  await captureContent(page, 'team/reply');
  await pressButton(page, 'Send');

  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Wait for me');
  await expect(page.getByRole('button', { name: 'Reply' })).toContainText('Sending');
  await captureState(page, 'team/navigation-offline');
});

test('Joining a team', async ({ openPhone, users, adminContext }) => {
  const leader = { userId: users.mara.id };
  const destination = (await fetchRegionInfo()).places.find(({ name }) => name === 'Alder Lighthouse');
  const request = { teamSessionId: crypto.randomUUID(), chatId: `coast-weekend-${users.theo.id}` };
  await adminContext.firestore.doc(`users/${users.mara.id}`).update({ nickname: 'Maximiliane Wanderer' });
  await startTeam(adminContext, leader, { ...request, plan: createDirectPlan(destination, 'drive') });
  const page = await openPhone(users.theo);
  await prepareNavigation(page);

  await expect(page.getByText('Maximiliane Wanderer started a team trip')).toBeVisible();
  await captureContent(page, 'team/invitation');
  await pressButton(page, /^Maximiliane Wanderer started/);
  await captureState(page, 'team/invitation-details');
  await pressButton(page, /^Hide this invitation/);
  await openChat(page, 'Coast weekend');
  await captureState(page, 'team/invitation-in-chat');

  await pressButton(page, /^Join the team trip/);
  await pressButton(page, 'Team, 2 members');
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'team/list-offline');

  await page.evaluate(() => window.phone.setOnline(true));
  await leaveTeam(adminContext, leader, request);
  await expect(page.getByRole('button', { name: 'The team trip has ended' })).toBeVisible();
  await captureState(page, 'team/ended');
});
