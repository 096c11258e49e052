// The measurements of guidance.benchmark.ts, which runs this file once for each engine mode.
import assert from 'node:assert/strict';

import CheapRuler from 'cheap-ruler';

import { checkTarget, getMedian, printMeasurement } from '@/dev/benchmarks/targets';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { createGuidanceState } from '@/domain/guidance/guidanceState';
import { createRouteIndex, type RouteIndex } from '@/domain/guidance/routeIndex';
import { getTripProgress, type TripProgress } from '@/domain/guidance/tripProgress';
import { updateGuidance } from '@/domain/guidance/updateGuidance';

import { createFerrostarRun } from './ferrostarBaseline';
import { createWindingRoute } from './windingRoute';

const VERTEX_COUNTS = [300, 3000, 30_000];
const WINDOW_VERTEX_COUNT = 50;
const ROUND_COUNT = 15;
const MIN_ROUND_DURATION_MS = 20;
/** Fewer fixes for the baselines that take milliseconds for each. */
const SLOW_FIX_COUNT = 10;

interface Measurement {
  description: string;
  fixCount: number;
  run: () => unknown;
  durationsUs: number[];
}

const measurements: Measurement[] = [];

/** Returns a function that gives the median time per fix, once `runMeasurements` has finished. */
function addMeasurement(description: string, fixCount: number, run: () => unknown): () => number {
  const durationsUs: number[] = [];
  measurements.push({ description, fixCount, run, durationsUs });
  return () => getMedian(durationsUs);
}

/** Interleaves the rounds, so that a change in the machine's load affects every measurement alike. */
function runMeasurements(): void {
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const { run, fixCount, durationsUs } of measurements) {
      const startMs = performance.now();
      let runCount = 0;
      do {
        run();
        runCount += 1;
      } while (performance.now() - startMs < MIN_ROUND_DURATION_MS);
      durationsUs.push(((performance.now() - startMs) * 1000) / (runCount * fixCount));
    }
  }
  measurements.forEach(({ description, durationsUs }) =>
    printMeasurement(description, getMedian(durationsUs), 'µs per fix'),
  );
}

function runGuidance(index: RouteIndex, fixes: readonly LocationFix[]): TripProgress {
  let state = createGuidanceState(index);
  let progress = getTripProgress(index, state, 0);
  for (const fix of fixes) {
    state = updateGuidance(index, state, fix, false).state;
    progress = getTripProgress(index, state, fix.timestampMs);
  }
  return progress;
}

function addRulerMeasurement(vertices: readonly Coordinate[], fixes: readonly LocationFix[]): () => number {
  const ruler = new CheapRuler(getElementAt(vertices, 0).lat, 'meters');
  const line = vertices.map(({ lat, lon }): [number, number] => [lon, lat]);
  return addMeasurement(`cheap-ruler pointOnLine, ${line.length} vertices`, fixes.length, () =>
    fixes.reduce((sum, { lat, lon }) => sum + ruler.pointOnLine(line, [lon, lat]).index, 0),
  );
}

async function measureGuidance(): Promise<void> {
  const isJitless = process.execArgv.includes('--jitless');
  console.log(isJitless ? '  Without the JIT' : '  With the JIT');

  // The routes have a common prefix, so the same fixes apply to all three.
  const indexes = VERTEX_COUNTS.map((vertexCount) => createRouteIndex(createWindingRoute(vertexCount)));
  const { vertices } = getElementAt(indexes, indexes.length - 1).line;
  const fixes = sampleLine(vertices.slice(0, 280), 12);
  const offRouteFixes = fixes.map((fix) => ({ ...fix, ...offsetCoordinate(fix, 0, 100) }));
  const slowFixes = fixes.slice(0, SLOW_FIX_COUNT);

  const results = [];
  for (const index of indexes) {
    const size = `${index.line.vertices.length} vertices`;
    assert.ok(runGuidance(index, fixes).progressM > 8000, 'guidance must follow the on-route fixes');
    assert.ok(runGuidance(index, offRouteFixes).isOffRoute, 'guidance must reject the off-route fixes');
    const runFerrostar = isJitless ? null : await createFerrostarRun(index, slowFixes);
    if (runFerrostar) {
      const differenceM = Math.abs(runFerrostar() - runGuidance(index, slowFixes).remainingDistanceM);
      assert.ok(differenceM < 10, `Ferrostar's remaining distance differs by ${differenceM} m`);
    }
    results.push({
      size,
      getOnRouteUs: addMeasurement(`On the route, ${size}`, fixes.length, () => runGuidance(index, fixes)),
      getOffRouteUs: addMeasurement(`Off the route, ${size}`, fixes.length, () =>
        runGuidance(index, offRouteFixes),
      ),
      getFerrostarUs:
        runFerrostar &&
        addMeasurement(
          `Ferrostar, copying its state to and from WASM, ${size}`,
          SLOW_FIX_COUNT,
          runFerrostar,
        ),
    });
  }
  const getWindowUs = addRulerMeasurement(vertices.slice(0, WINDOW_VERTEX_COUNT), fixes);
  const getWholeLineUs = addRulerMeasurement(vertices, offRouteFixes.slice(0, SLOW_FIX_COUNT));
  runMeasurements();

  const [shortest, longest] = [getElementAt(results, 0), getElementAt(results, results.length - 1)];
  checkTarget('On the route, longest / shortest', longest.getOnRouteUs() / shortest.getOnRouteUs(), {
    atMost: 2,
  });
  checkTarget(
    'Off the route, pointOnLine on the whole line / guidance',
    getWholeLineUs() / longest.getOffRouteUs(),
    { atLeast: 2 },
  );
  for (const { size, getOnRouteUs, getFerrostarUs } of results) {
    if (getFerrostarUs) {
      checkTarget(`Ferrostar / guidance, ${size}`, getFerrostarUs() / getOnRouteUs(), { atLeast: 20 });
    } else {
      checkTarget(`Guidance / pointOnLine on a window, ${size}`, getOnRouteUs() / getWindowUs(), {
        atMost: 3,
      });
    }
  }
}

void measureGuidance();
