import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';
import { openLongPlacePreview } from './longPlace';

/** From Route preview, starts a trip in which the phone moves only on request. */
async function startPreviewedTrip(page: Page) {
  await page.evaluate(() => window.phone.movement.setStopped(true));
  await pressButton(page, 'Start');
  await expect(getButton(page, 'End navigation')).toBeVisible();
}

async function startTrip(page: Page, placeName: string, modeLabel?: string) {
  await openRoutePreview(page, placeName, modeLabel);
  await startPreviewedTrip(page);
  await pressButton(page, 'Got it');
}

async function startLongPlaceTrip(page: Page) {
  await openLongPlacePreview(page);
  await startPreviewedTrip(page);
  await pressButton(page, 'Got it');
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

/** Starts a 140 m detour. It does not await the fixes, because a pending reroute delays them. */
function leaveRoute(page: Page) {
  return page.evaluate(async () => {
    const { gps, movement } = window.phone;
    movement.stop();
    await movement.skipAhead(300);
    const start = await gps.getPosition();
    void gps.travelAlong([start, { lat: start.lat + 0.001, lon: start.lon + 0.001 }], 5);
  });
}

test('The first navigation', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await startPreviewedTrip(page);
  await captureContent(page, 'guidance/battery-notice');
});

test('Navigation by car', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse');
  await page.evaluate(() => window.phone.movement.skipAhead(1200));
  await captureContent(page, 'guidance/drive');

  await pressButton(page, 'Show whole route');
  await captureContent(page, 'guidance/overview');
});

test('Trip options and the return bar', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startLongPlaceTrip(page);
  await pressButton(page, /^Trip options/);
  await captureContent(page, 'guidance/options');

  await pressButton(page, /^Minimise/);
  await captureContent(page, 'guidance/return-bar');
});

test('Arrival', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startLongPlaceTrip(page);
  await page.evaluate(() => window.phone.movement.skipAhead());
  await captureContent(page, 'guidance/arrival');
});

test('Navigation at a roundabout with lanes and a long road name', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Summit Viewpoint');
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

test('Navigation while rerouting', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Cycle');
  await page.route('**/planRoutes', () => {});
  await leaveRoute(page);
  await expect(page.getByText('Rerouting')).toBeVisible();
  await captureState(page, 'guidance/rerouting');
});

test('Navigation offline with weak GPS', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Cycle');
  await page.evaluate(() => window.phone.setOnline(false));
  await leaveRoute(page);
  await page.waitForFunction(() => !window.phone.gps.isTravelling);
  await page.evaluate(async () => {
    const { gps } = window.phone;
    await gps.emitFix({ ...(await gps.getPosition()), accuracyM: 500 });
  });
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await captureContent(page, 'guidance/offline');
});

test('Navigation with location denied', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Walk');
  await page.evaluate(async () => {
    window.phone.gps.setPermission('denied');
    await window.phone.session.location.refreshPermission();
  });
  await captureState(page, 'guidance/denied');
});

test('The offer to resume a trip', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startLongPlaceTrip(page);
  await page.reload();
  await expect(page.getByText('Resume your trip?')).toBeVisible();
  await captureContent(page, 'guidance/resume');
});

test('Navigation by public transport', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await startTrip(page, 'Alder Lighthouse', 'Transit');
  await skipToManeuver(page, 'board', 5);
  await captureContent(page, 'guidance/transit-stop');

  // The buses of the dev region run on time.
  await page.route('**/getRideStatus', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, latenessS: 240 } } });
  });
  await skipToManeuver(page, 'board', 1400);
  await expect(page.getByText(/4 min late/)).toBeVisible();
  await captureContent(page, 'guidance/transit-ride');
});

test('Start with an approximate location', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await page.evaluate(() => window.phone.gps.setPermission('approximate'));
  await pressButton(page, 'Start');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureContent(page, 'guidance/approximate-location');
});

test('Start without background access', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openRoutePreview(page, 'Alder Lighthouse');
  await page.evaluate(() => window.phone.gps.setPermission('undetermined'));
  await pressButton(page, 'Start');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureContent(page, 'guidance/background-access');
});
