import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, LineString, Point } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

import type { Size, Viewport } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Settings } from '@/domain/settings';

/** The drawing order, lowest first. Within a level, the source that mounts last is on top. */
export const MAP_LEVELS = ['secondaryLines', 'lines', 'places', 'labels', 'people', 'puck'] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

/** How long the puck and a following camera take to reach a new fix: the interval between fixes. */
export const INTERPOLATION_DURATION_MS = 1000;

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapAppearance {
  mapStyle: Settings['mapStyle'];
  isDark: boolean;
}

export interface MapCanvasProps extends MapAppearance {
  /** The corner, and the distance from the bottom edge, at which no control covers the attribution. */
  attribution: { side: 'left' | 'right'; bottom: number };
  /** Not called for a press that a source handles. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called once at the start of each pan, pinch or rotation. */
  onUserGesture?: () => void;
  children: ReactNode;
}

export interface CameraMove {
  center: Coordinate;
  /** Undefined leaves the zoom unchanged. */
  zoom?: number;
  headingDeg: number;
  pitchDeg: number;
  /** `center` is drawn in the middle of the area inside the padding. */
  padding: MapPadding;
  easing: 'linear' | 'easeInOut';
  durationMs: number;
}

export interface MapFeatureProperties {
  /** Passed to the source's `onPress`. */
  id?: string;
  label?: string;
  [name: string]: string | number | boolean | undefined;
}

export type MapFeature = Feature<Point | LineString, MapFeatureProperties>;

/** A layer of the Mapbox style specification, limited to properties that MapLibre also has. */
export type MapLayer = {
  /** Unique within its source. */
  name: string;
  filter?: ['==', ['get', string], string | number] | ['has', string];
} & (
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

export interface MapSourceProps {
  /** Unique within its map. */
  id: string;
  level: MapLevel;
  /** Sent to the map only when its identity changes, however often `layers` does. */
  data: FeatureCollection<Point | LineString, MapFeatureProperties>;
  /** Needed by `lineGradient`. It distorts dashes, so a source has one or the other. */
  hasLineMetrics?: boolean;
  /** Lowest first. */
  layers: readonly MapLayer[];
  onPress?: (featureId: string) => void;
}

export type SnapshotRequest = MapAppearance & Viewport & Size;

/** A map engine. It draws the GeoJSON and layer styles that components/map builds. */
export interface MapProvider {
  Canvas: ComponentType<MapCanvasProps>;
  /** A child of Canvas. It jumps to its first `move`, and animates whenever the identity of `move` changes. */
  Camera: ComponentType<{ move: CameraMove }>;
  /** A child of Canvas. */
  Source: ComponentType<MapSourceProps>;
  /** Resolves with the URI of an image of the base map. */
  takeSnapshot: (request: SnapshotRequest) => Promise<string>;
}
