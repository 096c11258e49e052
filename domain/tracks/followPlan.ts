import { AppError } from '@/domain/errors';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { getLineViaPoints, getPlaceViaPoints } from '@/domain/routing/viaPoints';

import { MIN_PLACE_COUNT } from './limits';
import type { Work } from './work';

/** A work or one of the user's own tracks. */
export interface FollowedTrack extends Pick<Work, 'title' | 'mode' | 'polyline' | 'hasRecordedLine'> {
  places: readonly NamedCoordinate[];
}

/** Returns the plan of a route along the track's recorded line, or else through its places. */
export function createFollowPlan(
  track: FollowedTrack,
): Pick<RoutePlan, 'destination' | 'mode' | 'viaPoints'> {
  const { title, mode, places } = track;
  const line = track.hasRecordedLine ? decodePolyline(track.polyline) : places;
  const end = line.at(-1);
  if (!end) throw new AppError('tracks/TOO_FEW_PLACES', { min: MIN_PLACE_COUNT });

  const { lat, lon } = end;
  if (track.hasRecordedLine) {
    return { mode, destination: { lat, lon, name: title }, viaPoints: getLineViaPoints(line) };
  }
  const name = places.at(-1)?.name ?? title;
  return { mode, destination: { lat, lon, name }, viaPoints: getPlaceViaPoints(places.slice(0, -1)) };
}
