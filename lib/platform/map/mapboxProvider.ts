import { setAccessToken, setTelemetryEnabled, snapshotManager } from '@rnmapbox/maps';
import { PixelRatio, Platform } from 'react-native';

import { MapboxCamera } from './MapboxCamera';
import { MapboxCanvas } from './MapboxCanvas';
import { MapboxSource } from './MapboxSource';
import { getMapboxStyleUrl } from './mapboxStyles';
import type { MapProvider, SnapshotRequest } from './mapProvider';

/** Returns what gives a sharp snapshot the area that its size in points has at its zoom level. */
function getSnapshotScaling(): { sizeFactor: number; zoomOffset: number } {
  // iOS renders at a pixel ratio of 1. Android takes physical pixels, and renders at its truncated density.
  return Platform.OS === 'ios'
    ? { sizeFactor: 2, zoomOffset: 1 }
    : { sizeFactor: Math.floor(PixelRatio.get()), zoomOffset: 0 };
}

function takeSnapshot({ center, zoom, width, height, ...appearance }: SnapshotRequest): Promise<string> {
  const { sizeFactor, zoomOffset } = getSnapshotScaling();
  return snapshotManager.takeSnap({
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom + zoomOffset,
    width: width * sizeFactor,
    height: height * sizeFactor,
    styleURL: getMapboxStyleUrl(appearance),
    writeToDisk: true,
  });
}

export function createMapboxProvider(accessToken: string): MapProvider {
  // Telemetry is on by default and exports the user's location. On Android, turning it off needs the token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { Canvas: MapboxCanvas, Camera: MapboxCamera, Source: MapboxSource, takeSnapshot };
}
