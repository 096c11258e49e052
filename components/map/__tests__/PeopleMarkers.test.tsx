import { act, screen } from '@testing-library/react-native';

import { mapColors } from '@/constants/mapColors';
import { getMapFeatures } from '@/tests/support/map';

import { PeopleMarkers } from '../PeopleMarkers';
import { renderLayer } from './renderLayer';

/** Returns one marker on the equator for each of `longitudes`. */
function createMarkers(longitudes: number[]) {
  const people = longitudes.map((lon, index) => ({
    id: `member${index}`,
    coordinate: { lat: 0, lon },
    initial: 'M',
    color: mapColors.route,
    label: `Member ${index}`,
  }));
  return <PeopleMarkers people={people} />;
}

function createFullTeam(lon: number) {
  return createMarkers(Array(50).fill(lon));
}

function getDrawnLongitudes() {
  return getMapFeatures(screen, 'peopleMarkers').map(({ geometry }) => geometry.coordinates[0]);
}

function advanceClock(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('draws 50 overlapping members from one source with overlap allowed', () => {
  renderLayer(createFullTeam(0));

  const { data, layers } = screen.getByTestId('peopleMarkers').props;
  const overlappingLayers = layers.filter(({ style }) => style.textAllowOverlap && style.iconAllowOverlap);
  const drawnFeatures = data.features.filter(({ properties }) =>
    overlappingLayers.some(({ filter }) => filter.at(-1) === properties.zIndex),
  );
  expect(drawnFeatures).toHaveLength(50);
});

it('draws 50 members halfway after half of the interval between positions', () => {
  renderLayer(createFullTeam(0));

  screen.rerender(createFullTeam(0.001));
  advanceClock(1500);

  expect(getDrawnLongitudes()).toEqual(Array(50).fill(expect.closeTo(0.0005, 5)));
});

it('updates the source of 50 moving members 10 times a second', () => {
  renderLayer(createFullTeam(0));
  screen.rerender(createFullTeam(0.001));
  const initialData = screen.getByTestId('peopleMarkers').props.data;

  const dataSamples = Array.from({ length: 100 }, () => {
    advanceClock(10);
    return screen.getByTestId('peopleMarkers').props.data;
  });

  expect(new Set(dataSamples.filter((data) => data !== initialData)).size).toBe(10);
});

it('does not delay a moving marker when another one receives a position', () => {
  renderLayer(createMarkers([0, 0]));
  screen.rerender(createMarkers([0.001, 0]));
  advanceClock(1500);

  screen.rerender(createMarkers([0.001, 0.001]));
  advanceClock(1550);

  expect(getDrawnLongitudes()).toEqual([0.001, expect.closeTo(0.0005, 4)]);
});

it('moves a marker in one step on a map that is not animated', () => {
  renderLayer(createMarkers([0]), { isAnimated: false });

  screen.rerender(createMarkers([0.001]));

  expect(getDrawnLongitudes()).toEqual([0.001]);
});
