import { fetchRegionInfo } from '@/dev/region/regionClient';
import type { RouteRequest } from '@/domain/routing/contracts';
import { createDirectPlan, type RoutePlan } from '@/domain/routing/routePlan';

import type { AppDriver } from './renderApps';

/** Returns a point of interest of the dev region. */
export async function findRegionPlace(name: string) {
  const place = (await fetchRegionInfo()).places.find((candidate) => candidate.name === name);
  if (!place) throw new Error(`The dev region has no place named "${name}"`);
  return place;
}

/** Returns a request for a drive from where simulated phones start to Alder Lighthouse. */
export async function createRegionRouteRequest(plan: Partial<RoutePlan> = {}): Promise<RouteRequest> {
  return {
    origin: (await fetchRegionInfo()).start,
    headingDeg: null,
    plan: { ...createDirectPlan(await findRegionPlace('Alder Lighthouse'), 'drive'), ...plan },
    units: 'metric',
    includesAlternatives: true,
  };
}

/** In an open place search, types `placeName` and chooses the result of that name. */
export async function selectSearchResult(app: AppDriver, placeName: string) {
  await app.enterText('Search for a place', placeName);
  await app.pressControl(new RegExp(`^${placeName},`));
}

/** In an open PlacePicker, searches for `placeName` and confirms it. */
export async function pickPlace(app: AppDriver, placeName: string, confirmLabel: string) {
  await app.pressControl('Search for a place');
  await selectSearchResult(app, placeName);
  await app.pressControl(confirmLabel);
}

/** Waits until Route preview lists its routes, and returns their controls. */
export function findRouteOptions(app: AppDriver) {
  return app.findAllByRole('radio', { name: /^Route \d/ });
}

/** From the Map tab, searches for `placeName` and waits for its routes. `modeLabel` is such as "Walk". */
export async function openRoutePreview(app: AppDriver, placeName: string, modeLabel?: string) {
  await app.pressControl('Where to?');
  await selectSearchResult(app, placeName);
  if (modeLabel) await app.pressControl(modeLabel, 'radio');
  return findRouteOptions(app);
}
