import { Map as MapLibreMap } from 'maplibre-gl';

import { createBaseMapStyle } from '@/dev/map/baseMap/baseMapStyle';
import type { MapProvider, SnapshotRequest } from '@/lib/platform/map/mapProvider';
import { SerialQueue } from '@/lib/utils/SerialQueue';

import { MapLibreCamera } from './MapLibreCamera';
import { MapLibreCanvas } from './MapLibreCanvas';
import { MapLibreSource } from './MapLibreSource';

/** A page may hold only a few WebGL contexts, so one hidden map takes every snapshot in turn. */
const snapshotQueue = new SerialQueue();
let snapshotMap: MapLibreMap | undefined;

function createSnapshotMap(): MapLibreMap {
  const container = document.createElement('div');
  container.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  document.body.append(container);
  return new MapLibreMap({
    container,
    interactive: false,
    attributionControl: false,
    trackResize: false,
    pixelRatio: 2,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
}

async function renderSnapshot({
  center,
  zoom,
  width,
  height,
  ...appearance
}: SnapshotRequest): Promise<string> {
  snapshotMap ??= createSnapshotMap();
  const container = snapshotMap.getContainer();
  const style = createBaseMapStyle(appearance);

  container.dataset.mapLoading = 'true';
  Object.assign(container.style, { width: `${width}px`, height: `${height}px` });
  snapshotMap.setStyle({ ...style, layers: style.layers.filter(({ type }) => type !== 'symbol') });
  await snapshotMap.resize().jumpTo({ center, zoom }).once('idle');
  container.dataset.mapLoading = 'false';
  return snapshotMap.getCanvas().toDataURL();
}

/** The browser preview's map: MapLibre over the dev region. */
export const mapLibreProvider: MapProvider = {
  Canvas: MapLibreCanvas,
  Camera: MapLibreCamera,
  Source: MapLibreSource,
  takeSnapshot: (request) => snapshotQueue.runTask(() => renderSnapshot(request)),
};
