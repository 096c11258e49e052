import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { idSchema } from '@/domain/id';
import { createEndPlaces } from '@/domain/tracks/endPlaces';
import type { TrackPlace } from '@/domain/tracks/track';
import type { LineSummary, TrackSegment } from '@/domain/tracks/trackPoints';
import { travelModeSchema } from '@/domain/travelMode';

const MIN_DISTANCE_M = 100;
const MIN_DURATION_S = 60;
/** A trip often ends in a car park or at a gate, short of the destination itself. */
const DESTINATION_RADIUS_M = 150;

export const recordingHeaderSchema = z.object({
  /** The id of the trip and of the resulting track: a resumed trip extends it, and it cannot be saved twice. */
  id: idSchema,
  mode: travelModeSchema,
  destination: namedCoordinateSchema,
});
export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;

/** A finished recording that the user has neither saved nor discarded. */
export interface Recording extends RecordingHeader, LineSummary {
  segments: TrackSegment[];
  startedAt: Date;
  /** Loaded at launch, because the process ended before it was saved or discarded. */
  isRecovered: boolean;
}

export function isShortRecording({ distanceM, durationS }: LineSummary): boolean {
  return distanceM < MIN_DISTANCE_M || (durationS ?? 0) < MIN_DURATION_S;
}

/** Returns the two places with which a recorded track starts. A name is null if geocoding found none. */
export function getRecordingPlaces(
  { segments, destination }: Pick<Recording, 'segments' | 'destination'>,
  [startName, finishName]: readonly (string | null)[],
): TrackPlace[] {
  const [start, finish] = createEndPlaces(segments.flat());
  const hasArrived = getDistanceM(finish, destination) <= DESTINATION_RADIUS_M;
  return [
    { ...start, name: startName ?? start.name },
    { ...finish, name: hasArrived ? destination.name : (finishName ?? finish.name) },
  ];
}
