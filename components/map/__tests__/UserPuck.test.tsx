import { act, screen } from '@testing-library/react-native';

import { getMapFeatures } from '@/tests/support/map';

import { UserPuck } from '../UserPuck';
import { renderLayer } from './renderLayer';

const ORIGIN = { lat: 0, lon: 0 };
const NEXT_FIX = { lat: 0, lon: 0.001 };

/** Returns the puck as it is drawn `elapsedMs` after its props have changed. */
function movePuck(initialProps, nextProps, elapsedMs: number) {
  renderLayer(<UserPuck coordinate={ORIGIN} {...initialProps} />);
  screen.rerender(<UserPuck coordinate={ORIGIN} {...nextProps} />);
  act(() => jest.advanceTimersByTime(elapsedMs));
  const [{ geometry, properties }] = getMapFeatures(screen, 'userPuck');
  return { lon: geometry.coordinates[0], headingDeg: properties.headingDeg };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is halfway to a new fix after half a second', () => {
  expect(movePuck({}, { coordinate: NEXT_FIX }, 500).lon).toBeCloseTo(0.0005, 4);
});

it('ends on the new fix', () => {
  expect(movePuck({}, { coordinate: NEXT_FIX }, 1100).lon).toBe(0.001);
});

it('jumps to a fix that is kilometres away', () => {
  expect(movePuck({}, { coordinate: { lat: 0, lon: 1 } }, 0).lon).toBe(1);
});

it('rotates through the smaller angle', () => {
  expect(movePuck({ headingDeg: 350 }, { headingDeg: 10 }, 500).headingDeg).toBeCloseTo(0, 0);
});
