import { setAccessToken, setTelemetryEnabled, snapshotManager } from '@rnmapbox/maps';
import { Platform } from 'react-native';

import { MapboxCamera } from './MapboxCamera';
import { MapboxCanvas } from './MapboxCanvas';
import { MapboxSource } from './MapboxSource';
import { getMapboxStyleUrl } from './mapboxStyles';
import type { MapProvider, SnapshotRequest } from './mapProvider';

function takeSnapshot({ center, zoom, width, height, ...appearance }: SnapshotRequest): Promise<string> {
  // iOS renders at a pixel ratio of 1. Twice the size at the next zoom level shows the same area, sharper.
  const scale = Platform.OS === 'ios' ? 2 : 1;
  return snapshotManager.takeSnap({
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom + Math.log2(scale),
    width: width * scale,
    height: height * scale,
    styleURL: getMapboxStyleUrl(appearance),
    writeToDisk: true,
  });
}

export function createMapboxProvider(accessToken: string): MapProvider {
  // Telemetry is on by default and exports the user's location. On Android, turning it off needs the token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { Canvas: MapboxCanvas, Camera: MapboxCamera, Source: MapboxSource, takeSnapshot };
}
