import { createLine, createRoute } from '@/tests/support/routes';

import { getDisplayedLanes, getFollowingManeuverIndex, getRoundaboutTurnDeg } from '../maneuvers';
import { createRouteIndex } from '../routeIndex';

const roundaboutIndex = createRouteIndex(
  createRoute({
    line: createLine([
      [90, 500],
      [120, 20],
      [45, 20],
      [0, 100],
      [90, 1000],
    ]),
    turns: [
      { startIndex: 10, maneuver: { type: 'roundabout', modifier: 'slight right' } },
      { startIndex: 12, maneuver: { type: 'exit roundabout' } },
      { startIndex: 14 },
    ],
  }),
);

const stepWithLanes = {
  maneuver: { modifier: 'right' },
  lanes: [
    { directions: ['straight'], isActive: false, activeDirection: null },
    { directions: ['straight', 'right'], isActive: true, activeDirection: null },
  ],
};

test('the turn of a roundabout is measured between its roads, not at its entry', () => {
  expect(getRoundaboutTurnDeg(roundaboutIndex, 1)).toBeCloseTo(-90, 0);
});

test('the manoeuvre that follows a roundabout is the one after its exit', () => {
  expect(getFollowingManeuverIndex(roundaboutIndex, 1)).toBe(3);
});

test('a manoeuvre that is 100 s later is not shown as following', () => {
  expect(getFollowingManeuverIndex(roundaboutIndex, 3)).toBeNull();
});

test('a shared lane shows the arrow of the manoeuvre', () => {
  expect(getDisplayedLanes(stepWithLanes, 100)[1].activeDirection).toBe('right');
});

test('lanes are hidden far from their junction', () => {
  expect(getDisplayedLanes(stepWithLanes, 2000)).toEqual([]);
});
