import { type Handler, Parser } from 'htmlparser2';

import { AppError } from '@/domain/errors';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { TrackPoint, TrackSegment } from '@/domain/tracks/trackPoints';

import { parseElevationM, parsePoint, parseTimestampMs } from './gpxValues';

/** The parser yields to the event loop after each slice, so that a large file does not freeze the screen. */
const SLICE_LENGTH = 500_000;

/** The text of an element's `name`, `desc` and `type` children. */
type GpxLabels = Partial<Record<'name' | 'desc' | 'type', string>>;
export type GpxWaypoint = Coordinate & GpxLabels;

export interface GpxDocument {
  /** Of the first track or route that has each, and of the file itself. */
  labels: { line: GpxLabels; file: GpxLabels };
  trackSegments: TrackSegment[];
  routeSegments: TrackSegment[];
  routePoints: GpxWaypoint[];
  waypoints: GpxWaypoint[];
  /** Points that were skipped because their coordinates are missing or out of range. */
  invalidPointCount: number;
}

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Collects a GpxDocument from the events of GPX 1.0 or 1.1, without building a tree. */
class GpxHandler implements Partial<Handler> {
  readonly document: GpxDocument = {
    labels: { line: {}, file: {} },
    trackSegments: [],
    routeSegments: [],
    routePoints: [],
    waypoints: [],
    invalidPointCount: 0,
  };
  rootState: 'missing' | 'open' | 'closed' = 'missing';
  private readonly openElements: string[] = [];
  private text = '';
  /** Of the latest `trkpt`, `rtept` or `wpt`; null if its coordinates are invalid. */
  private point: (TrackPoint & GpxLabels) | null = null;

  onopentag(qualifiedName: string, attributes: Record<string, string>): void {
    const name = getLocalName(qualifiedName);
    if (this.rootState === 'missing' && name !== 'gpx') throw new AppError('tracks/GPX_WRONG_FORMAT');
    this.openElements.push(name);
    this.text = '';
    const { trackSegments, routeSegments, routePoints, waypoints } = this.document;

    switch (name) {
      case 'trkpt':
        this.point = this.appendPoint(trackSegments.at(-1), attributes);
        break;
      case 'rtept':
        this.point = this.appendPoint(routeSegments.at(-1), attributes);
        if (this.point) routePoints.push(this.point);
        break;
      // Garmin's extension for the road between two route points.
      case 'rpt':
        this.appendPoint(routeSegments.at(-1), attributes);
        break;
      case 'wpt':
        this.point = this.appendPoint(waypoints, attributes);
        break;
      // Some writers omit `trkseg`.
      case 'trk':
      case 'trkseg':
        trackSegments.push([]);
        break;
      case 'rte':
        routeSegments.push([]);
        break;
      case 'gpx':
        this.rootState = 'open';
    }
  }

  ontext(text: string): void {
    this.text += text;
  }

  onclosetag(): void {
    const name = this.openElements.pop();
    const parentName = this.openElements.at(-1);
    if (name === 'time' && parentName === 'trkpt' && this.point) {
      this.point.timestampMs = parseTimestampMs(this.text);
    } else if (name === 'ele' && (parentName === 'trkpt' || parentName === 'rtept') && this.point) {
      this.point.elevationM = parseElevationM(this.text);
    } else if (name === 'name' || name === 'desc' || name === 'type') {
      const labels = this.getLabels(parentName);
      if (labels) labels[name] ||= this.text.trim();
    } else if (name === 'gpx') {
      this.rootState = 'closed';
    }
  }

  private appendPoint(
    points: Coordinate[] | undefined,
    attributes: Record<string, string>,
  ): TrackPoint | null {
    const point = parsePoint(attributes);
    if (point) points?.push(point);
    else this.document.invalidPointCount += 1;
    return point;
  }

  private getLabels(elementName: string | undefined): GpxLabels | null {
    if (elementName === 'wpt' || elementName === 'rtept') return this.point;
    if (elementName === 'trk' || elementName === 'rte') return this.document.labels.line;
    return elementName === 'metadata' || elementName === 'gpx' ? this.document.labels.file : null;
  }
}

/** Rejects with `tracks/GPX_WRONG_FORMAT` or `tracks/GPX_TRUNCATED`. Empty segments are omitted. */
export async function parseGpx(text: string): Promise<GpxDocument> {
  const handler = new GpxHandler();
  const parser = new Parser(handler, { xmlMode: true });
  for (let offset = 0; offset < text.length; offset += SLICE_LENGTH) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    parser.write(text.slice(offset, offset + SLICE_LENGTH));
  }
  // `parser.end()` is not called: it would close the open elements of a truncated file.
  if (handler.rootState === 'missing') throw new AppError('tracks/GPX_WRONG_FORMAT');
  if (handler.rootState === 'open') throw new AppError('tracks/GPX_TRUNCATED');

  const { document } = handler;
  return {
    ...document,
    trackSegments: document.trackSegments.filter((segment) => segment.length > 0),
    routeSegments: document.routeSegments.filter((segment) => segment.length > 0),
  };
}
