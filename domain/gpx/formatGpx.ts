import type { Coordinate } from '@/domain/geo/coordinate';
import type { TrackContent } from '@/domain/tracks/track';
import type { TrackPoint, TrackSegment } from '@/domain/tracks/trackPoints';

import { ACTIVITY_TYPES } from './gpxValues';

const COORDINATE_DIGIT_COUNT = 6;

/** XML 1.0 cannot represent these characters, even as references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatTextElement(name: string, text: string): string {
  const escapedText = text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return text === '' ? '' : `<${name}>${escapedText}</${name}>`;
}

function formatLabels(name: string, description: string): string {
  return formatTextElement('name', name) + formatTextElement('desc', description);
}

function formatPoint(name: string, { lat, lon }: Coordinate, children: string): string {
  const attributes = `lat="${lat.toFixed(COORDINATE_DIGIT_COUNT)}" lon="${lon.toFixed(COORDINATE_DIGIT_COUNT)}"`;
  return `<${name} ${attributes}>${children}</${name}>`;
}

function formatTrackPoint(point: TrackPoint): string {
  const time = point.timestampMs === null ? '' : new Date(point.timestampMs).toISOString();
  const elevation = String(point.elevationM ?? '');
  return formatPoint('trkpt', point, formatTextElement('ele', elevation) + formatTextElement('time', time));
}

/** Returns GPX 1.1 with the places as waypoints, and `segments` as a track or, without any, the places as a route. */
export function formatGpx(track: TrackContent, segments: readonly TrackSegment[]): string {
  const formatPlaces = (elementName: string): string[] =>
    track.places.map((place) => formatPoint(elementName, place, formatLabels(place.name, place.text)));
  const labels =
    formatLabels(track.title, track.intro) + formatTextElement('type', ACTIVITY_TYPES[track.mode].name);
  const segmentLines = segments.flatMap((segment) => [
    '<trkseg>',
    segment.map(formatTrackPoint).join('\n'),
    '</trkseg>',
  ]);

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Flockway" xmlns="http://www.topografix.com/GPX/1/1">',
    ...formatPlaces('wpt'),
    ...(segments.length > 0
      ? ['<trk>', labels, ...segmentLines, '</trk>']
      : ['<rte>', labels, ...formatPlaces('rtept'), '</rte>']),
    '</gpx>\n',
  ].join('\n');
}

/** Returns `title` as a file name that is valid on every platform and stays within its directory. */
export function getGpxFileName(title: string): string {
  const baseName = title.replace(/[\p{Cc}\\/:*?"<>|.%#\s]+/gu, ' ').trim();
  return `${baseName || 'track'}.gpx`;
}
