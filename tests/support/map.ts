import { fireEvent } from '@testing-library/react-native';

import type { Coordinate } from '@/domain/geo/coordinate';

import type { AppDriver } from './renderApps';

type Queries = Pick<AppDriver, 'findAllByTestId' | 'queryAllByTestId'>;
type SourceName =
  | 'transitWalks'
  | 'transitStops'
  | 'routeLine'
  | 'trackLine'
  | 'peopleMarkers'
  | 'placeMarkers'
  | 'routeLabels'
  | 'userPuck';

/** An overlay's map is rendered after that of the screen below it. */
async function findTopMap(app: Queries) {
  return (await app.findAllByTestId('map')).at(-1);
}

export async function longPressMap(app: Queries, coordinate: Coordinate) {
  fireEvent(await findTopMap(app), 'mapLongPress', { lat: coordinate.lat, lon: coordinate.lon });
}

/** Starts a pan or a pinch. */
export async function startMapGesture(app: Queries) {
  fireEvent(await findTopMap(app), 'userGesture');
}

/** Returns the latest CameraMove of the visible map, or undefined before its first. */
export function getCameraMove(app: Queries) {
  return app.queryAllByTestId('mapCamera').at(-1)?.props.move;
}

/** Returns the GeoJSON features of every visible source with `sourceName`. */
export function getMapFeatures(app: Queries, sourceName: SourceName) {
  return app.queryAllByTestId(sourceName).flatMap((source) => source.props.data.features);
}
