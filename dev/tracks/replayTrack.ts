import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { AppError } from '@/domain/errors';
import type { LocationFix } from '@/domain/geo/fix';
import { importGpx } from '@/domain/gpx/importGpx';
import { parseGpx } from '@/domain/gpx/parseGpx';
import { createPointFilter, filterFix, type RecordedPoint } from '@/domain/recording/pointFilter';
import { decodePointChunks, summarizeSegments } from '@/domain/tracks/trackPoints';
import type { TravelMode } from '@/domain/travelMode';
import { getImportWarning } from '@/lib/i18n/trackTexts';

/** GPX has no accuracy in metres. */
const GPX_ACCURACY_M = 10;

interface RecordingReport {
  pointCount: number;
  distanceM: number;
  durationS: number | null;
}

interface ImportReport extends RecordingReport {
  title: string;
  placeCount: number;
}

/** Returns the points that the recorder stores for `fixes`. */
export function filterFixes(fixes: readonly LocationFix[], mode: TravelMode): RecordedPoint[] {
  let state = createPointFilter(mode);
  return fixes.flatMap((fix) => {
    const result = filterFix(state, fix);
    state = result.state;
    return result.points;
  });
}

export function replayRecording(fixes: readonly LocationFix[], mode: TravelMode): RecordingReport {
  const points = filterFixes(fixes, mode);
  const { distanceM, durationS } = summarizeSegments([points]);
  return { pointCount: points.length, distanceM, durationS: durationS ?? 0 };
}

/** Rejects with the AppError that the app would show, and prints the app's warning, if any, to stderr. */
export async function replayImport(path: string): Promise<ImportReport> {
  const { size } = await stat(path).catch((cause: unknown) => {
    throw new AppError('tracks/GPX_UNREADABLE', {}, { cause });
  });
  const file = { name: basename(path), sizeBytes: size, readText: () => readFile(path, 'utf8') };
  const gpxImport = await importGpx(file, { defaultMode: 'drive', nowMs: Date.now() });
  const warning = getImportWarning(gpxImport);
  if (warning !== '') console.error(warning);

  const { title, places, distanceM, durationS } = gpxImport.draft.content;
  const pointCount = decodePointChunks(gpxImport.draft.pointChunks).flat().length;
  return { title, pointCount, placeCount: places.length, distanceM, durationS };
}

/** Returns the timed track points of a GPX file as fixes without speed or heading. */
export async function readGpxFixes(path: string): Promise<LocationFix[]> {
  const { trackSegments } = await parseGpx(await readFile(path, 'utf8'));
  return trackSegments
    .flat()
    .flatMap(({ lat, lon, timestampMs }) =>
      timestampMs === null
        ? []
        : [{ lat, lon, timestampMs, accuracyM: GPX_ACCURACY_M, speedMps: null, headingDeg: null }],
    );
}
