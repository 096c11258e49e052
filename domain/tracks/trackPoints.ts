import { z } from 'zod';

import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import { simplifyToVertexCount } from '@/domain/geo/simplify';
import { getLineLengthM } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';

const CHUNK_POINT_COUNT = 5000;
const MAX_LINE_VERTEX_COUNT = 3000;

export interface TrackPoint extends Coordinate {
  /** Null for an imported point without a time. */
  timestampMs: number | null;
  /** Only an imported point can have one. It is stored only for export. */
  elevationM?: number;
}

/** A run of points without an interruption. The gap between two segments adds no distance. */
export type TrackSegment = TrackPoint[];

/** Consecutive points, as stored in a file and in `tracks/{id}/pointChunks/{index}`. */
export const pointChunkSchema = z.object({
  polyline: z.string(),
  /** Comma-separated milliseconds since the chunk's previous timed point, or the epoch; empty without a time. */
  timeDeltas: z.string(),
  /** Comma-separated metres, to one decimal; empty without an elevation. */
  elevations: z.string(),
  /** The indexes of the points that start a segment. */
  segmentStarts: z.array(z.number()),
});
export type PointChunk = z.infer<typeof pointChunkSchema>;

export interface LineSummary {
  distanceM: number;
  durationS: number | null;
  polyline: string;
}

function getDurationS(points: readonly TrackPoint[]): number | null {
  const timestampsMs = points.map((point) => point.timestampMs).filter((timeMs) => timeMs !== null);
  if (timestampsMs.length < 2) return null;
  const durationMs = getElementAt(timestampsMs, timestampsMs.length - 1) - getElementAt(timestampsMs, 0);
  // A file that was reversed in a planning tool has decreasing times.
  return durationMs < 0 ? null : Math.round(durationMs / SECOND_MS);
}

export function summarizeSegments(segments: readonly TrackSegment[]): LineSummary {
  const points = segments.flat();
  return {
    distanceM: segments.reduce((sumM, segment) => sumM + getLineLengthM(segment), 0),
    durationS: getDurationS(points),
    polyline: encodePolyline(simplifyToVertexCount(points, MAX_LINE_VERTEX_COUNT)),
  };
}

function encodeTimeDeltas(points: readonly TrackPoint[]): string {
  let previousMs = 0;
  const deltas = points.map(({ timestampMs }) => {
    if (timestampMs === null) return '';
    const deltaMs = Math.round(timestampMs) - previousMs;
    previousMs += deltaMs;
    return deltaMs;
  });
  return deltas.join(',');
}

function encodeElevations(points: readonly TrackPoint[]): string {
  const values = points.map(({ elevationM }) =>
    elevationM === undefined ? '' : Math.round(elevationM * 10) / 10,
  );
  return values.some((value) => value !== '') ? values.join(',') : '';
}

export function encodePointChunks(segments: readonly TrackSegment[]): PointChunk[] {
  const points = segments.flat();
  const startPoints = new Set(segments.map((segment) => segment[0]));
  const chunks: PointChunk[] = [];
  for (let offset = 0; offset < points.length; offset += CHUNK_POINT_COUNT) {
    const chunkPoints = points.slice(offset, offset + CHUNK_POINT_COUNT);
    chunks.push({
      polyline: encodePolyline(chunkPoints),
      timeDeltas: encodeTimeDeltas(chunkPoints),
      elevations: encodeElevations(chunkPoints),
      segmentStarts: [...chunkPoints.keys()].filter((index) => startPoints.has(chunkPoints[index])),
    });
  }
  return chunks;
}

export function decodePointChunks(chunks: readonly PointChunk[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  for (const chunk of chunks) {
    const deltas = chunk.timeDeltas.split(',');
    const elevations = chunk.elevations.split(',');
    const segmentStarts = new Set(chunk.segmentStarts);
    let timestampMs = 0;
    decodePolyline(chunk.polyline).forEach(({ lat, lon }, index) => {
      if (segmentStarts.has(index)) segments.push([]);
      const delta = deltas[index] ?? '';
      timestampMs += Number(delta);
      const elevationM = elevations[index] ? Number(elevations[index]) : undefined;
      segments.at(-1)?.push({ lat, lon, timestampMs: delta === '' ? null : timestampMs, elevationM });
    });
  }
  return segments;
}
