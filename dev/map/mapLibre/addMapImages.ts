import { Asset } from 'expo-asset';
import type { Map as MapLibreMap, StyleImageMetadata } from 'maplibre-gl';

import {
  getLabelStretch,
  MAP_ICON_IMAGES,
  MAP_IMAGE_SCALE,
  MAP_LABEL_IMAGES,
} from '@/lib/platform/map/mapImages';

export async function addMapImages(map: MapLibreMap): Promise<void> {
  async function addImage(
    name: string,
    assetId: number,
    metadata?: Partial<StyleImageMetadata>,
  ): Promise<void> {
    const { data } = await map.loadImage(Asset.fromModule(assetId).uri);
    map.addImage(name, data, { pixelRatio: MAP_IMAGE_SCALE, ...metadata });
  }

  const labelStretch = getLabelStretch(MAP_IMAGE_SCALE);
  await Promise.all([
    ...Object.entries(MAP_ICON_IMAGES).map(([name, assetId]) => addImage(name, assetId)),
    ...Object.entries(MAP_LABEL_IMAGES).map(([name, assetId]) => addImage(name, assetId, labelStretch)),
  ]);
}
