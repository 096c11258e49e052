import { getWorldSize, projectCoordinate } from '@/domain/geo/mercator';

import { getCameraMove } from '../camera';

const SOUTH = { lat: 43.7, lon: 7.42 };
const NORTH = { lat: 43.8, lon: 7.42 };
const FIT_CAMERA = { mode: 'fit', coordinates: [SOUTH, NORTH] };

function createLayout(padding = {}) {
  return { width: 390, height: 844, padding: { top: 0, right: 0, bottom: 0, left: 0, ...padding } };
}

it.each([{ mode: 'free' }, { mode: 'fit', coordinates: [] }])('does not move for %j', (camera) => {
  expect(getCameraMove(camera, createLayout())).toBeNull();
});

it('fits coordinates into the part of the map that is not covered', () => {
  const { zoom } = getCameraMove(FIT_CAMERA, createLayout({ top: 144, bottom: 300 }));

  const drawnHeight = (projectCoordinate(SOUTH).y - projectCoordinate(NORTH).y) * getWorldSize(zoom);
  expect(drawnHeight).toBeGreaterThan(250);
  expect(drawnHeight).toBeLessThan(400);
});

it('leaves space for a label and the attribution below a fit in a short area', () => {
  const { padding } = getCameraMove(FIT_CAMERA, createLayout({ top: 344, bottom: 350 }));

  expect(padding.bottom - 350).toBeGreaterThanOrEqual(70);
});

it('adds the bottom inset of a fit to its padding', () => {
  const { padding } = getCameraMove({ ...FIT_CAMERA, bottomInset: 50 }, createLayout());

  expect(padding.bottom).toBe(getCameraMove(FIT_CAMERA, createLayout()).padding.bottom + 50);
});

it('leaves a strip of map when the padding would cover all of it', () => {
  const { padding } = getCameraMove(FIT_CAMERA, createLayout({ top: 400, bottom: 600 }));
  expect(padding.top + padding.bottom).toBeLessThan(844);
});

it('follows along the heading, with more of the map ahead than behind', () => {
  const move = getCameraMove({ mode: 'follow', coordinate: SOUTH, headingDeg: 120 }, createLayout());

  expect(move).toMatchObject({ center: SOUTH, headingDeg: 120 });
  expect(move.padding.top).toBeGreaterThan(move.padding.bottom);
});
