import type { Coordinate } from './coordinate';

/** One reading of the device's location. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  accuracyM: number;
  speedMps: number | null;
  /** Course over ground, clockwise from north. */
  headingDeg: number | null;
}
