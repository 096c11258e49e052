import { AppError } from '@/domain/errors';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { encodePolyline } from '@/domain/geo/polyline';
import { getLineLengthM } from '@/domain/geo/spherical';

import { findEndPoints, selectHiddenZones } from './hiddenZones';
import { MAX_PLACE_COUNT, MIN_PLACE_COUNT } from './limits';
import { hasRecordedLine, type Track, type TrackContent, type TrackPlace } from './track';
import { encodePointChunks, type PointChunk, summarizeSegments, type TrackSegment } from './trackPoints';

/** A track that has not been stored yet. */
export interface TrackDraft {
  content: TrackContent;
  pointChunks: PointChunk[];
  /** The points that get a hidden zone when the track is stored. */
  endPoints: Coordinate[];
}

export function createPlace(id: string, { name, lat, lon }: NamedCoordinate, text = ''): TrackPlace {
  return { id, name, lat, lon, text, media: [] };
}

/** Throws `tracks/TOO_MANY_PLACES` if a track cannot hold `placeCount` places. */
export function assertPlaceCapacity(placeCount: number): void {
  if (placeCount > MAX_PLACE_COUNT) throw new AppError('tracks/TOO_MANY_PLACES', { max: MAX_PLACE_COUNT });
}

/** Replaces the places. They are the line of a track without points, which therefore needs at least two. */
export function setPlaces(content: TrackContent, places: TrackPlace[]): TrackContent {
  assertPlaceCapacity(places.length);
  if (hasRecordedLine(content)) return { ...content, places };
  if (places.length < Math.min(MIN_PLACE_COUNT, content.places.length)) {
    throw new AppError('tracks/TOO_FEW_PLACES', { min: MIN_PLACE_COUNT });
  }
  return { ...content, places, polyline: encodePolyline(places), distanceM: getLineLengthM(places) };
}

export function removePlace(places: readonly TrackPlace[], placeId: string): TrackPlace[] {
  return places.filter(({ id }) => id !== placeId);
}

export function insertPlace(places: readonly TrackPlace[], place: TrackPlace, index: number): TrackPlace[] {
  const otherPlaces = removePlace(places, place.id);
  return [...otherPlaces.slice(0, index), place, ...otherPlaces.slice(index)];
}

export function movePlace(places: TrackPlace[], placeId: string, index: number): TrackPlace[] {
  const place = places.find(({ id }) => id === placeId);
  return place ? insertPlace(places, place, index) : places;
}

/** Throws `common/NOT_FOUND` if the place was removed, for example on another phone. */
export function updatePlace(
  content: TrackContent,
  placeId: string,
  update: (place: TrackPlace) => TrackPlace,
): TrackContent {
  if (!content.places.some(({ id }) => id === placeId)) throw new AppError('common/NOT_FOUND');
  return {
    ...content,
    places: content.places.map((place) => (place.id === placeId ? update(place) : place)),
  };
}

export function createTrackDraft(
  fields: Pick<TrackContent, 'title' | 'source' | 'mode' | 'places' | 'createdAt'> & { intro?: string },
  segments: readonly TrackSegment[] = [],
): TrackDraft {
  const pointChunks = encodePointChunks(segments);
  const content: TrackContent = {
    intro: '',
    ...fields,
    ...summarizeSegments(segments),
    pointChunkCount: pointChunks.length,
    hidesEnds: fields.source !== 'manual',
    hiddenZones: [],
    media: [],
  };
  const endPoints = findEndPoints(segments.flat());
  return { content: setPlaces(content, fields.places), pointChunks, endPoints };
}

/** The creation counts as the first edit, with `id` as its change id. Reuses the hidden zones of `otherTracks`. */
export function createUnsyncedTrack(
  id: string,
  { content, endPoints }: TrackDraft,
  otherTracks: readonly Track[] = [],
): Track {
  const knownZones = otherTracks.flatMap((track) => track.hiddenZones);
  return {
    ...content,
    id,
    hiddenZones: [...content.hiddenZones, ...selectHiddenZones(endPoints, content.distanceM, knownZones)],
    status: 'draft',
    publishedRevision: null,
    revision: 0,
    pendingChangeIds: [id],
    pendingChunkCount: content.pointChunkCount,
    isDeleted: false,
  };
}
