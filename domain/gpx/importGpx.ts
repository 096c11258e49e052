import { AppError } from '@/domain/errors';
import { MAX_PLACE_NAME_LENGTH } from '@/domain/geo/coordinate';
import { truncateText } from '@/domain/text';
import { createEndPlaces } from '@/domain/tracks/endPlaces';
import {
  MAX_GPX_SIZE_MB,
  MAX_INTRODUCTION_LENGTH,
  MAX_PLACE_COUNT,
  MAX_TRACK_TITLE_LENGTH,
  MIN_PLACE_COUNT,
} from '@/domain/tracks/limits';
import type { TrackPlace } from '@/domain/tracks/track';
import { createPlace, createTrackDraft, type TrackDraft } from '@/domain/tracks/trackEdits';
import type { TrackPoint } from '@/domain/tracks/trackPoints';
import type { TravelMode } from '@/domain/travelMode';
import { i18n } from '@/locales';

import { parseTravelMode } from './gpxValues';
import { type GpxDocument, type GpxWaypoint, parseGpx } from './parseGpx';

const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

interface GpxFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

interface ImportOptions {
  /** For a file that does not name its activity. */
  defaultMode: TravelMode;
  nowMs: number;
}

export interface GpxImport {
  draft: TrackDraft;
  invalidPointCount: number;
  /** Waypoints beyond `MAX_PLACE_COUNT`. */
  omittedPlaceCount: number;
}

function normalizeText(text: string | undefined, maxLength: number): string {
  return truncateText((text ?? '').normalize('NFC').trim(), maxLength);
}

function selectWaypoints({ waypoints, routePoints }: GpxDocument): GpxWaypoint[] {
  if (waypoints.length > 0) return waypoints;
  const namedPoints = routePoints.filter((point) => point.name);
  // More than `MAX_PLACE_COUNT` names indicate generated vertex labels, not places.
  return namedPoints.length <= MAX_PLACE_COUNT ? namedPoints : [];
}

function createPlaces(waypoints: readonly GpxWaypoint[], points: readonly TrackPoint[]): TrackPlace[] {
  const places = waypoints.map((waypoint, index) => {
    const name =
      normalizeText(waypoint.name, MAX_PLACE_NAME_LENGTH) ||
      i18n.t('tracks:places.unnamed', { number: index + 1 });
    const text = normalizeText(waypoint.desc, MAX_INTRODUCTION_LENGTH);
    return createPlace(`waypoint-${index}`, { ...waypoint, name }, text);
  });
  if (places.length >= MIN_PLACE_COUNT || points.length === 0) return places;
  const [start, finish] = createEndPlaces(points);
  return [start, ...places, finish];
}

/** Returns the time of the first timed point, unless the device's clock was evidently unset or ahead. */
function getStartDate(points: readonly TrackPoint[], nowMs: number): Date {
  const startMs = points.find((point) => point.timestampMs !== null)?.timestampMs ?? nowMs;
  return new Date(startMs >= Date.UTC(1990, 0) && startMs <= nowMs ? startMs : nowMs);
}

/** Converts a file's tracks, or else its routes, and its waypoints to a draft. Rejects only with an AppError. */
export async function importGpx(file: GpxFile, { defaultMode, nowMs }: ImportOptions): Promise<GpxImport> {
  if (file.sizeBytes > MAX_GPX_SIZE_BYTES) {
    throw new AppError('tracks/GPX_TOO_LARGE', { max: MAX_GPX_SIZE_MB });
  }
  const text = await file.readText().catch((cause: unknown) => {
    throw new AppError('tracks/GPX_UNREADABLE', {}, { cause });
  });
  if (text.trim() === '') throw new AppError('tracks/GPX_EMPTY');

  const document = await parseGpx(text);
  const { labels, trackSegments, routeSegments, invalidPointCount } = document;
  const segments = trackSegments.length > 0 ? trackSegments : routeSegments;
  const points = segments.flat();
  const waypoints = selectWaypoints(document);
  if (points.length === 0 && waypoints.length === 0) {
    throw new AppError(invalidPointCount > 0 ? 'tracks/GPX_INVALID_COORDINATES' : 'tracks/GPX_NO_POINTS');
  }

  const title = labels.line.name || labels.file.name || file.name.replace(/\.\w+$/, '');
  const draft = createTrackDraft(
    {
      title:
        normalizeText(title.replace(/\s+/g, ' '), MAX_TRACK_TITLE_LENGTH) || i18n.t('tracks:import.untitled'),
      intro: normalizeText(labels.line.desc || labels.file.desc, MAX_INTRODUCTION_LENGTH),
      source: 'imported',
      mode: parseTravelMode(labels.line.type ?? '') ?? defaultMode,
      places: createPlaces(waypoints.slice(0, MAX_PLACE_COUNT), points),
      createdAt: getStartDate(points, nowMs),
    },
    segments,
  );
  return { draft, invalidPointCount, omittedPlaceCount: Math.max(0, waypoints.length - MAX_PLACE_COUNT) };
}
