import { act, render, screen } from '@testing-library/react-native';

import { mapColors } from '@/constants/mapColors';
import { MapProviderContext } from '@/contexts/MapProviderContext';
import { fakeMapProvider } from '@/dev/map/fakeMapProvider';
import { encodePolyline } from '@/domain/geo/polyline';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { getMapFeatures } from '@/tests/support/map';

import { PeopleMarkers } from '../PeopleMarkers';
import { RouteLine } from '../RouteLine';
import { UserPuck } from '../UserPuck';

const LINE = [0, 0.001, 0.002, 0.004].map((lon) => ({ lat: 0, lon }));
const ROUTE = { polyline: encodePolyline(LINE), congestionSpans: [], legs: [] };

function renderLayer(layer) {
  return render(layer, {
    wrapper: ({ children }) => <MapProviderContext value={fakeMapProvider}>{children}</MapProviderContext>,
  });
}

function getRouteGradient() {
  const { layers } = screen.getByTestId('routeLine').props;
  return layers.find(({ name }) => name === 'line').style.lineGradient.slice(2);
}

/** Returns 50 people in a row, 3 m apart. */
function createTeam(origin = LINE[0]) {
  return Array.from({ length: 50 }, (_, index) => ({
    id: `member${index}`,
    coordinate: offsetCoordinate(origin, 0, 3 * index),
    initial: 'M',
    color: mapColors.route,
    label: `Member ${index}`,
  }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('RouteLine', () => {
  it('colours a congested span', () => {
    renderLayer(
      <RouteLine route={{ ...ROUTE, congestionSpans: [{ startIndex: 1, endIndex: 2, level: 'heavy' }] }} />,
    );

    expect(getRouteGradient().slice(3)).toEqual([
      expect.closeTo(0.25),
      mapColors.heavyTraffic,
      expect.closeTo(0.5),
      mapColors.route,
    ]);
  });

  it('dims the travelled part', () => {
    renderLayer(
      <RouteLine route={ROUTE} progress={{ segmentIndex: 2, coordinate: { lat: 0, lon: 0.003 } }} />,
    );

    expect(getRouteGradient()).toEqual([mapColors.travelledRoute, expect.closeTo(0.75), mapColors.route]);
  });

  it('does not resend its geometry on a fix', () => {
    renderLayer(<RouteLine route={ROUTE} progress={{ segmentIndex: 0, coordinate: LINE[0] }} />);
    const { data } = screen.getByTestId('routeLine').props;

    screen.rerender(<RouteLine route={ROUTE} progress={{ segmentIndex: 1, coordinate: LINE[1] }} />);

    expect(screen.getByTestId('routeLine').props.data).toBe(data);
  });

  it('draws the walks and stops of public transport', () => {
    const legs = [
      { mode: 'walk', startIndex: 0, endIndex: 1 },
      {
        mode: 'bus',
        startIndex: 1,
        endIndex: 3,
        color: '#AA0000',
        from: LINE[1],
        intermediateStops: [LINE[2]],
        to: LINE[3],
      },
    ];

    renderLayer(<RouteLine route={{ ...ROUTE, legs }} />);

    const kinds = getMapFeatures(screen, 'transitLegDetails').map(({ properties }) => properties.kind);
    expect(kinds).toEqual(['walk', 'stop', 'stop', 'stop']);
  });
});

describe('PeopleMarkers', () => {
  it('draws 50 overlapping members from one source with overlap allowed', () => {
    renderLayer(<PeopleMarkers people={createTeam()} />);

    const { data, layers } = screen.getByTestId('peopleMarkers').props;
    const overlappingLayers = layers.filter(({ style }) => style.textAllowOverlap && style.iconAllowOverlap);
    const drawnFeatures = data.features.filter(({ properties }) =>
      overlappingLayers.some(({ filter }) => filter.at(-1) === properties.zIndex),
    );
    expect(drawnFeatures).toHaveLength(50);
  });

  it('moves 50 members in one source update', () => {
    renderLayer(<PeopleMarkers people={createTeam()} />);
    screen.rerender(<PeopleMarkers people={createTeam(LINE[1])} />);
    const { data } = screen.getByTestId('peopleMarkers').props;

    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByTestId('peopleMarkers').props.data).toBe(data);
  });
});

describe('UserPuck', () => {
  function movePuck(from, to, elapsedMs: number) {
    renderLayer(<UserPuck coordinate={LINE[0]} {...from} />);
    screen.rerender(<UserPuck coordinate={LINE[0]} {...to} />);
    act(() => jest.advanceTimersByTime(elapsedMs));
    const [{ geometry, properties }] = getMapFeatures(screen, 'userPuck');
    return { lon: geometry.coordinates[0], headingDeg: properties.headingDeg };
  }

  it('is halfway to a new fix after half a second', () => {
    expect(movePuck({}, { coordinate: LINE[1] }, 500).lon).toBeCloseTo(0.0005, 4);
  });

  it('comes to rest on the new fix', () => {
    expect(movePuck({}, { coordinate: LINE[1] }, 1100).lon).toBe(0.001);
  });

  it('jumps to a fix that is kilometres away', () => {
    expect(movePuck({}, { coordinate: { lat: 0, lon: 1 } }, 0).lon).toBe(1);
  });

  it('turns through north by the shorter way', () => {
    expect(movePuck({ headingDeg: 350 }, { headingDeg: 10 }, 500).headingDeg).toBeCloseTo(0, 0);
  });
});
