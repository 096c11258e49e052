import * as Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { createMapboxProvider } from '../mapboxProvider';

const mockSetCamera = jest.fn();
const mockSerializeShape = jest.fn();

// Each component becomes a host element of its name. ShapeSource is pure, as it is in the library.
jest.mock('@rnmapbox/maps', () => {
  const { createElement, memo, useImperativeHandle } = jest.requireActual('react');
  const hostNames = ['MapView', 'Images', 'BackgroundLayer', 'LineLayer', 'CircleLayer', 'SymbolLayer'];
  return {
    ...Object.fromEntries(hostNames.map((name) => [name, name])),
    ShapeSource: memo(function ShapeSource(props) {
      mockSerializeShape(props.shape);
      return createElement('ShapeSource', props);
    }),
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return createElement('Camera', props);
    },
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    snapshotManager: { takeSnap: jest.fn(async () => 'file:///snapshot.png') },
  };
});

const { Canvas, Camera, Source, takeSnapshot } = createMapboxProvider('pk.test');

const PIXEL_RATIO = PixelRatio.get();
const CENTER = { lat: 43.7, lon: 7.4 };
const MOVE = {
  center: CENTER,
  zoom: 15,
  headingDeg: 90,
  pitchDeg: 50,
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
  easing: 'linear',
  durationMs: 1000,
};
const SOURCE_PROPS = {
  id: 'route',
  level: 'lines',
  data: { type: 'FeatureCollection', features: [] },
  layers: [],
};

function renderCanvas(props = {}) {
  render(
    <Canvas mapStyle="standard" isDark={false} attribution={{ side: 'left', bottom: 200 }} {...props} />,
  );
  return screen.UNSAFE_getByType('MapView');
}

function createLineLayers(lineColor: string) {
  return [{ name: 'line', type: 'line', style: { lineColor } }];
}

beforeEach(() => jest.clearAllMocks());

it('sets the access token', () => {
  createMapboxProvider('pk.other');

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.other');
});

it('disables telemetry', async () => {
  createMapboxProvider('pk.other');

  await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
});

it('scales a snapshot to the pixel ratio at which the platform renders it', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3.5);

  await takeSnapshot({
    center: CENTER,
    zoom: 12,
    width: 80,
    height: 60,
    mapStyle: 'standard',
    isDark: false,
  });

  const expectedSize = Platform.select({
    ios: { zoomLevel: 13, width: 160, height: 120 },
    android: { zoomLevel: 12, width: 240, height: 180 },
  });
  expect(Mapbox.snapshotManager.takeSnap).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [7.4, 43.7], ...expectedSize }),
  );
});

describe('Canvas', () => {
  it.each([
    ['standard', false, 'streets-v12'],
    ['standard', true, 'dark-v11'],
    ['outdoors', false, 'outdoors-v12'],
    ['satellite', true, 'satellite-streets-v12'],
  ])('shows the %s setting, with dark mode %s, as %s', (mapStyle, isDark, expectedName) => {
    expect(renderCanvas({ mapStyle, isDark }).props.styleURL).toBe(`mapbox://styles/mapbox/${expectedName}`);
  });

  it('positions the logo and the attribution above a panel', () => {
    expect(renderCanvas().props).toMatchObject({
      logoPosition: { bottom: 200 },
      attributionPosition: { bottom: 200 },
    });
  });

  it('gives label stretch ranges in points on iOS and in pixels on Android', () => {
    renderCanvas();

    const { stretchX } = screen.UNSAFE_getByType('Images').props.images.labelLight;
    expect(stretchX).toEqual([Platform.select({ ios: [19, 21], android: [57, 63] })]);
  });

  it('wraps the longitude of a long press on a copy of the world', () => {
    const onLongPress = jest.fn();

    fireEvent(renderCanvas({ onLongPress }), 'longPress', { geometry: { coordinates: [181, -16] } });

    expect(onLongPress).toHaveBeenCalledWith({ lat: -16, lon: -179 });
  });

  it('reports each gesture once, and no move of its own', () => {
    const onUserGesture = jest.fn();
    const mapView = renderCanvas({ onUserGesture });

    for (const isGestureActive of [false, true, true, true, false, false, true]) {
      fireEvent(mapView, 'cameraChanged', { gestures: { isGestureActive } });
    }

    expect(onUserGesture).toHaveBeenCalledTimes(2);
  });
});

describe('Camera', () => {
  it('starts at its first move without an animation', () => {
    render(<Camera move={MOVE} />);

    expect(screen.UNSAFE_getByType('Camera').props.defaultSettings).toEqual({
      centerCoordinate: [7.4, 43.7],
      zoomLevel: 15,
      heading: 90,
      pitch: 50,
      padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
      animationMode: 'none',
      animationDuration: 0,
    });
  });

  it('also sends its first move as a command, for a map that is already laid out', () => {
    render(<Camera move={MOVE} />);

    expect(mockSetCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [7.4, 43.7], animationMode: 'none' }],
    ]);
  });

  it('animates a later move, even to the same position', () => {
    render(<Camera move={MOVE} />);

    screen.rerender(<Camera move={{ ...MOVE }} />);

    expect(mockSetCamera.mock.lastCall).toMatchObject([
      { animationMode: 'linearTo', animationDuration: 1000 },
    ]);
  });
});

describe('Source', () => {
  it('adds its layers to itself, below the top of its level', () => {
    render(<Source {...SOURCE_PROPS} layers={createLineLayers('blue')} />);

    expect(screen.UNSAFE_getByType('LineLayer').props).toMatchObject({
      id: 'route-line',
      sourceID: 'route',
      belowLayerID: 'lines',
    });
  });

  it('changes a layer’s style without serializing the shape again', () => {
    render(<Source {...SOURCE_PROPS} layers={createLineLayers('blue')} />);

    screen.rerender(<Source {...SOURCE_PROPS} layers={createLineLayers('grey')} />);

    expect(screen.UNSAFE_getByType('LineLayer').props.style).toEqual({ lineColor: 'grey' });
    expect(mockSerializeShape).toHaveBeenCalledTimes(1);
  });

  it('gives its hitbox in points on iOS and in pixels on Android', () => {
    render(<Source {...SOURCE_PROPS} />);

    const size = Platform.select({ ios: 44, android: 44 * PIXEL_RATIO });
    expect(screen.UNSAFE_getByType('ShapeSource').props.hitbox).toEqual({ width: size, height: size });
  });

  it('reports the id of a pressed feature', () => {
    const onPress = jest.fn();
    render(<Source {...SOURCE_PROPS} onPress={onPress} />);

    fireEvent.press(screen.UNSAFE_getByType('ShapeSource'), { features: [{ properties: { id: 'mara' } }] });

    expect(onPress).toHaveBeenCalledWith('mara');
  });
});
