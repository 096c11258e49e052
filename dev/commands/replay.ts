// Reproduces a reported drive through the production parser, guidance and recorder, and prints one JSON object.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { readGpxFixes, replayImport, replayRecording } from '@/dev/tracks/replayTrack';
import { getElementAt } from '@/domain/array';
import { AppError } from '@/domain/errors';
import { coordinateSchema } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { decodePolyline } from '@/domain/geo/polyline';
import { parseDirections } from '@/domain/routing/directions/parseDirections';
import type { Route } from '@/domain/routing/route';
import { TRAVEL_MODES, type TravelMode, travelModeSchema } from '@/domain/travelMode';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const USAGE = `Usage: npm run --silent replay -- --mode ${TRAVEL_MODES.join('|')} --trace FILE [--route FILE]
       npm run --silent replay -- --import FILE.gpx`;

const traceSchema = z.array(
  coordinateSchema.extend({
    timestampMs: z.number(),
    accuracyM: z.number().nonnegative(),
    speedMps: z.number().nullable().default(null),
    headingDeg: z.number().nullable().default(null),
  }),
);

function describeError(error: unknown): string {
  if (error instanceof AppError) return getErrorMessage(error);
  if (error instanceof z.ZodError) return z.prettifyError({ issues: error.issues.slice(0, 3) });
  return error instanceof Error ? error.message : String(error);
}

async function parseFile<Value>(
  path: string,
  description: string,
  parse: (text: string) => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await parse((await readFile(path, 'utf8')).trimStart());
  } catch (cause) {
    throw new Error(
      `Cannot read ${path} as ${description}: ${cause instanceof AppError ? cause.code : describeError(cause)}`,
      { cause },
    );
  }
}

function readTrace(path: string): Promise<LocationFix[]> {
  return parseFile(path, 'a trace', (text) =>
    text.startsWith('<') ? readGpxFixes(path) : traceSchema.parse(JSON.parse(text)),
  );
}

function readRoute(path: string, mode: TravelMode): Promise<Route> {
  return parseFile(path, 'a Directions response with polyline6', (text) => {
    const routePath = getElementAt(parseDirections(JSON.parse(text)), 0);
    const line = decodePolyline(routePath.polyline);
    const destination = { ...getElementAt(line, line.length - 1), name: 'Destination' };
    return { ...routePath, id: 'replay', mode, origin: getElementAt(line, 0), destination };
  });
}

async function runReplay(): Promise<unknown> {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({ options: { mode: option, trace: option, route: option, import: option } });
  if (values.import !== undefined) return replayImport(values.import);

  const mode = travelModeSchema.safeParse(values.mode).data;
  if (mode === undefined || values.trace === undefined) throw new Error(USAGE);
  const fixes = await readTrace(values.trace);
  const track = replayRecording(fixes, mode);
  if (values.route === undefined) return { track, guidance: null };

  const { progress, ...report } = replayGuidance(await readRoute(values.route, mode), fixes);
  return {
    track,
    guidance: { progressM: progress.map(({ progressM }) => Number(progressM.toFixed(1))), ...report },
  };
}

runReplay().then(
  (output) => console.log(JSON.stringify(output)),
  (error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
