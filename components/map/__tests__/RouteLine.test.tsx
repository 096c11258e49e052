import { screen } from '@testing-library/react-native';

import { mapColors } from '@/constants/mapColors';
import { encodePolyline } from '@/domain/geo/polyline';
import { getMapFeatures } from '@/tests/support/map';

import { RouteLine } from '../RouteLine';
import { renderLayer } from './renderLayer';

const LINE = [0, 0.001, 0.002, 0.004].map((lon) => ({ lat: 0, lon }));
const ROUTE = { polyline: encodePolyline(LINE), congestionSpans: [], legs: [] };

function getRouteGradient() {
  const { layers } = screen.getByTestId('routeLine').props;
  return layers.find(({ name }) => name === 'line').style.lineGradient.slice(2);
}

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
  renderLayer(<RouteLine route={ROUTE} progress={{ segmentIndex: 2, coordinate: { lat: 0, lon: 0.003 } }} />);

  expect(getRouteGradient()).toEqual([mapColors.travelledRoute, expect.closeTo(0.75), mapColors.route]);
});

it('does not resend its geometry on a fix', () => {
  renderLayer(<RouteLine route={ROUTE} progress={{ segmentIndex: 0, coordinate: LINE[0] }} />);
  const { data } = screen.getByTestId('routeLine').props;

  screen.rerender(<RouteLine route={ROUTE} progress={{ segmentIndex: 1, coordinate: LINE[1] }} />);

  expect(screen.getByTestId('routeLine').props.data).toBe(data);
});

describe('a public transport route', () => {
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

  it('draws each stop of a ride', () => {
    renderLayer(<RouteLine route={{ ...ROUTE, legs }} />);

    expect(getMapFeatures(screen, 'transitStops')).toHaveLength(3);
  });

  it('draws only the walks as dots', () => {
    renderLayer(<RouteLine route={{ ...ROUTE, legs }} />);

    expect(getMapFeatures(screen, 'transitWalks')).toHaveLength(1);
  });

  it('draws the line above the walks and below the stops', () => {
    renderLayer(<RouteLine route={{ ...ROUTE, legs }} />);

    const sourceNames = screen.getAllByTestId(/^(transit|route)/).map(({ props }) => props.testID);
    expect(sourceNames).toEqual(['transitWalks', 'routeLine', 'transitStops']);
  });
});
