import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

async function startTrip(page: Page, placeName: string, modeLabel?: string) {
  await page.evaluate(() => window.phone.movement.setStopped(true));
  await openRoutePreview(page, placeName, modeLabel);
  await pressButton(page, 'Start');
  await expect(getButton(page, 'End navigation')).toBeVisible();
}

/** Travels to `offsetM` from the first manoeuvre of `type`. */
function skipToManeuver(page: Page, type: string, offsetM: number) {
  return page.evaluate(
    (target) => {
      const { routeIndex, progress } = window.phone.session.guidance.store.getState();
      const stepIndex = routeIndex.route.steps.findIndex((step) => step.maneuver.type === target.type);
      if (stepIndex < 0) throw new Error(`The route has no ${target.type} step`);
      return window.phone.movement.skipAhead(
        routeIndex.stepOffsetsM[stepIndex] + target.offsetM - progress.progressM,
      );
    },
    { type, offsetM },
  );
}

test('Navigation by car', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse');
  await captureContent(page, 'guidance/battery-notice');

  await pressButton(page, 'Got it');
  await page.evaluate(() => window.phone.movement.skipAhead(1200));
  await captureContent(page, 'guidance/drive');

  await pressButton(page, 'Show whole route');
  await captureState(page, 'guidance/overview');

  await pressButton(page, 'Recentre');
  await pressButton(page, /^Trip options/);
  await captureState(page, 'guidance/options');

  await pressButton(page, /^Minimise/);
  await captureContent(page, 'guidance/return-bar');

  await pressButton(page, 'Return to navigation');
  await page.evaluate(() => window.phone.movement.skipAhead());
  await captureContent(page, 'guidance/arrival');
});

test('Navigation at a roundabout with lanes and a long road name', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Summit Viewpoint');
  await pressButton(page, 'Got it');
  // The dev region has no lane data, long road name or closely following turn.
  await page.evaluate(async () => {
    const { session, movement } = window.phone;
    const { route, stepOffsetsM } = session.guidance.store.getState().routeIndex;
    const index = route.steps.findIndex((step) => step.maneuver.exitNumber !== null);
    const progressM = stepOffsetsM[index] - 120;
    await movement.skipAhead(progressM);

    const trip = structuredClone(session.guidance.store.getState().trip);
    const [entry, exit] = trip.route.steps.slice(index);
    entry.roadName = 'Boulevard of the Old Harbour Lifeboat Crews';
    entry.lanes = ['left', 'straight', 'straight'].map((direction) => ({
      directions: [direction],
      isActive: direction === 'straight',
      activeDirection: null,
    }));
    exit.durationS = 10;
    session.guidance.resumeTrip({ trip, progressM });
  });
  await captureContent(page, 'guidance/roundabout');

  await page.clock.setSystemTime(new Date().setUTCHours(24));
  await page.evaluate(() => window.phone.session.settings.updateSettings({ isNightMapEnabled: true }));
  await captureState(page, 'guidance/night');
});

test('Navigation without a signal, a connection or a process', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Cycle');
  await pressButton(page, 'Got it');
  await page.evaluate(async () => {
    const { gps, movement } = window.phone;
    movement.stop();
    await movement.skipAhead(600);
    await window.phone.setOnline(false);
    const { lat, lon } = await gps.getPosition();
    await gps.travelAlong(
      [
        { lat, lon },
        { lat: lat - 0.001, lon: lon + 0.001 },
      ],
      5,
    );
    await gps.emitFix({ ...(await gps.getPosition()), accuracyM: 500 });
  });
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await captureContent(page, 'guidance/offline');

  await page.reload();
  await expect(page.getByText('Resume your trip?')).toBeVisible();
  await captureState(page, 'guidance/resume');
});

test('Navigation by public transport', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Transit');
  await pressButton(page, 'Got it');
  await skipToManeuver(page, 'board', -20);
  await captureContent(page, 'guidance/transit-walk');

  await skipToManeuver(page, 'board', 300);
  await captureState(page, 'guidance/transit-ride');
});

test('Start with an approximate location', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await page.evaluate(() => window.phone.gps.setPermission('approximate'));
  await pressButton(page, 'Start');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureState(page, 'guidance/approximate-location');
});
