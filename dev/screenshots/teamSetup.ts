import type { Page } from '@playwright/test';

import type { SeedUsers } from '@/dev/seed/testLogins';
import { ScriptedMembers } from '@/dev/team/ScriptedMembers';
import { decodePolyline } from '@/domain/geo/polyline';
import { measureLine } from '@/domain/routing/measuredLine';
import { createDirectPlan } from '@/domain/routing/routePlan';
import type { ServerContext } from '@/functions/src/serverContext';
import { startTeam } from '@/functions/src/team/startTeam';
import { getButton, pressButton } from '@/tests/browser/controls';
import { findRegionPlace } from '@/tests/support/routePlanning';

export const OWN_PROGRESS_M = 900;

export function getGroupChatId({ theo }: SeedUsers) {
  return `coast-weekend-${theo.id}`;
}

async function createTeamPlan(destinationName: string) {
  return createDirectPlan({ ...(await findRegionPlace('Alder Lighthouse')), name: destinationName }, 'drive');
}

/** Stops the phone's simulated movement, and acknowledges the battery notice. */
export function prepareNavigation(page: Page) {
  return page.evaluate(() => {
    window.phone.movement.setStopped(true);
    return window.phone.session.settings.updateSettings({ hasSeenBatteryNotice: true });
  });
}

/** Opens a trip that Theo leads in his group, `OWN_PROGRESS_M` along its route. */
export async function openTripAsLeader(
  page: Page,
  { firestore }: ServerContext,
  users: SeedUsers,
  destinationName = 'Alder Lighthouse',
) {
  await prepareNavigation(page);
  const { teamSessionId, polyline } = await page.evaluate(
    async ({ chatId, plan }) => {
      const { team, guidance } = window.phone.session;
      const trip = await guidance.planRoute(plan);
      await team.startTeam(chatId, { ...trip, isRecording: true });
      return { teamSessionId: team.store.getState().session.id, polyline: trip.route.polyline };
    },
    { chatId: getGroupChatId(users), plan: await createTeamPlan(destinationName) },
  );
  await pressButton(page, 'Return to navigation');
  await getButton(page, 'Team, 1 member').waitFor();
  await page.evaluate((distanceM) => window.phone.movement.skipAhead(distanceM), OWN_PROGRESS_M);
  const line = measureLine(decodePolyline(polyline));
  return { members: new ScriptedMembers(firestore, teamSessionId, line), line };
}

/** Starts a trip that Mara leads in Theo's group. */
export async function seedInvitation(
  context: ServerContext,
  users: SeedUsers,
  destinationName = 'Alder Lighthouse',
) {
  const plan = await createTeamPlan(destinationName);
  const request = { teamSessionId: crypto.randomUUID(), chatId: getGroupChatId(users), plan };
  return startTeam(context, { userId: users.mara.id }, request);
}
