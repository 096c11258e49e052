import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { getDevServerUrl } from '@/dev/backend/addresses';
import type { MapAppearance } from '@/lib/platform/map/mapProvider';

import type { FeatureKind } from './baseMapFeatures';
import { getPalette, type Palette } from './palettes';

export const BASE_MAP_SOURCE_ID = 'baseMap';
const FONT_FAMILY = 'Inter Variable';
const CASING_WIDTH = 1.6;

/** Line widths at zoom 12, 15 and 18. */
const ROAD_WIDTHS = {
  path: [0, 0.7, 3],
  serviceRoad: [0, 1.4, 9],
  minorRoad: [0.5, 4, 22],
  majorRoad: [1.8, 7, 32],
} as const;

/** Without `glyphs`, MapLibre draws text in the page's fonts, and reads the weight from the first name. */
export function getTextFont(weight: 'Medium' | 'Bold'): string[] {
  return [`${FONT_FAMILY} ${weight}`, FONT_FAMILY];
}

/** Glyphs are drawn once, so the font has to be loaded before a map is created. */
export async function loadMapFont(): Promise<void> {
  await document.fonts.load(`1em '${FONT_FAMILY}'`);
}

function createKindFilter(...kinds: FeatureKind[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createAreaLayer(kind: FeatureKind, color: string, minzoom = 0): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: BASE_MAP_SOURCE_ID,
    minzoom,
    filter: createKindFilter(kind),
    paint: { 'fill-color': color },
  };
}

function createRoadLayer(kind: keyof typeof ROAD_WIDTHS, color: string, casingWidth = 0): LayerSpecification {
  const [overviewWidth, streetWidth, closeWidth] = ROAD_WIDTHS[kind];
  const widthStops = [
    12,
    overviewWidth + casingWidth / 2,
    15,
    streetWidth + casingWidth,
    18,
    closeWidth + casingWidth,
  ];
  return {
    id: casingWidth > 0 ? `${kind}Casing` : kind,
    type: 'line',
    source: BASE_MAP_SOURCE_ID,
    minzoom: overviewWidth > 0 ? 0 : 14,
    filter: createKindFilter(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], ...widthStops],
    },
  };
}

function createLabelLayers(palette: Palette): LayerSpecification[] {
  const halo = { 'text-halo-color': palette.land, 'text-halo-width': 1.4 };
  return [
    {
      id: 'roadLabel',
      type: 'symbol',
      source: BASE_MAP_SOURCE_ID,
      minzoom: 14,
      filter: createKindFilter('majorRoad', 'minorRoad'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-field': ['get', 'name'],
        'text-font': getTextFont('Medium'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 9.5, 17, 12],
        'text-padding': ['interpolate', ['linear'], ['zoom'], 14, 22, 16, 6],
        'text-pitch-alignment': 'viewport',
      },
      paint: { ...halo, 'text-color': palette.roadLabel },
    },
    {
      id: 'districtLabel',
      type: 'symbol',
      source: BASE_MAP_SOURCE_ID,
      minzoom: 11,
      maxzoom: 16.2,
      filter: createKindFilter('district'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': getTextFont('Medium'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 12, 9.5, 15, 12],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
      },
      paint: { ...halo, 'text-color': palette.districtLabel },
    },
  ];
}

export function createBaseMapStyle(appearance: MapAppearance): StyleSpecification {
  const palette = getPalette(appearance);
  return {
    version: 8,
    // Each frame of a transition is expensive without a GPU.
    transition: { duration: 0 },
    sources: {
      [BASE_MAP_SOURCE_ID]: { type: 'geojson', data: getDevServerUrl('/base-map'), maxzoom: 16, buffer: 32 },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
      createAreaLayer('sea', palette.water),
      createAreaLayer('land', palette.land),
      createAreaLayer('green', palette.green),
      createAreaLayer('sand', palette.sand),
      createAreaLayer('water', palette.water),
      createAreaLayer('pier', palette.land),
      createAreaLayer('building', palette.building, 13),
      createRoadLayer('path', palette.path),
      createRoadLayer('minorRoad', palette.roadCasing, CASING_WIDTH),
      createRoadLayer('majorRoad', palette.roadCasing, CASING_WIDTH),
      createRoadLayer('serviceRoad', palette.road),
      createRoadLayer('minorRoad', palette.road),
      createRoadLayer('majorRoad', palette.majorRoad),
      ...createLabelLayers(palette),
    ],
  };
}
