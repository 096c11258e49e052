import { getElementAt } from '@/domain/array';
import { AppError } from '@/domain/errors';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { simplifyLine } from '@/domain/geo/simplify';
import { getDistanceM, getLineLengthM, interpolateCoordinate } from '@/domain/geo/spherical';

import { createEndPlaces } from './endPlaces';
import { getHiddenDistanceM, selectHiddenZones } from './hiddenZones';
import { MIN_PLACE_COUNT } from './limits';
import type { Track, TrackContent, TrackPlace } from './track';

const CUT_PRECISION_M = 2;

type ViewedTrack = Pick<TrackContent, 'polyline' | 'distanceM' | 'hidesEnds' | 'hiddenZones' | 'places'>;

/** What other people see of a track. The editor previews it and the server publishes it. */
export interface PublicView {
  line: Coordinate[];
  places: TrackPlace[];
  distanceM: number;
}

/** Returns the distance from a coordinate to the nearest hidden zone; negative inside one. */
type GetClearanceM = (coordinate: Coordinate) => number;

function createClearanceGetter(track: ViewedTrack, line: readonly Coordinate[]): GetClearanceM {
  // The ends of a manual track move with its places, so it has no stored zones.
  const ends = [getElementAt(line, 0), getElementAt(line, line.length - 1)];
  const zones = [
    ...new Set([...track.hiddenZones, ...selectHiddenZones(ends, track.distanceM, track.hiddenZones)]),
  ];
  const hiddenDistanceM = getHiddenDistanceM(track.distanceM);
  return (coordinate) =>
    Math.min(...zones.map((zone) => getDistanceM(zone, coordinate) - zone.cellSizeM)) - hiddenDistanceM;
}

/** Returns the vertices after `from` up to `to`, bisecting where the segment may cross the edge of a zone. */
function subdivideSegment(from: Coordinate, to: Coordinate, getClearanceM: GetClearanceM): Coordinate[] {
  const lengthM = getDistanceM(from, to);
  if (lengthM <= Math.max(CUT_PRECISION_M, Math.abs(getClearanceM(from)))) return [to];
  const midpoint = interpolateCoordinate(from, to, 0.5);
  return [
    ...subdivideSegment(from, midpoint, getClearanceM),
    ...subdivideSegment(midpoint, to, getClearanceM),
  ];
}

function getVisibleLine(fullLine: readonly Coordinate[], getClearanceM: GetClearanceM): Coordinate[] {
  const isVisible = (vertex: Coordinate): boolean => getClearanceM(vertex) > 0;
  // Drops the segment from an outlier, which connects two zones and discloses the bearing of the real end.
  const line = fullLine.some(isVisible)
    ? fullLine.slice(Math.max(0, fullLine.findIndex(isVisible) - 1), fullLine.findLastIndex(isVisible) + 2)
    : fullLine;
  const vertices = line
    .slice(1)
    .flatMap((vertex, index) => subdivideSegment(getElementAt(line, index), vertex, getClearanceM));
  return simplifyLine(vertices.filter(isVisible), CUT_PRECISION_M);
}

/**
 * Hides everything in a zone around either end. Trimming a length of the line is insufficient: GPS drift
 * accumulates length without movement, and a track can pass its start again.
 */
export function getPublicView(track: ViewedTrack): PublicView {
  const fullLine = decodePolyline(track.polyline);
  if (!track.hidesEnds || fullLine.length === 0) {
    return { line: fullLine, places: track.places, distanceM: track.distanceM };
  }

  const getClearanceM = createClearanceGetter(track, fullLine);
  const line = getVisibleLine(fullLine, getClearanceM);
  if (line.length < 2) return { line: [], places: [], distanceM: 0 };

  const [startPlace, finishPlace] = createEndPlaces(line, 'public-');
  const places = track.places.flatMap((place, index) => {
    if (getClearanceM(place) > 0) return [place];
    if (index === 0) return [startPlace];
    return index === track.places.length - 1 ? [finishPlace] : [];
  });
  // The full distance would disclose how far along the road each hidden end lies.
  const visibleRatio = getLineLengthM(line) / getLineLengthM(fullLine);
  return { line, places, distanceM: track.distanceM * visibleRatio };
}

/** Throws the reason, if any, why `track` cannot be published. */
export function assertPublishable(track: ViewedTrack & Pick<Track, 'status'>): void {
  if (track.status === 'hidden') throw new AppError('tracks/WORK_HIDDEN');
  if (track.places.length < MIN_PLACE_COUNT) {
    throw new AppError('tracks/TOO_FEW_PLACES', { min: MIN_PLACE_COUNT });
  }
  if (getPublicView(track).line.length < 2) throw new AppError('tracks/NOTHING_VISIBLE');
}
