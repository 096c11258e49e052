import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import type { RoutePath, VertexRange } from '@/domain/routing/route';
import type { RouteStep } from '@/domain/routing/routeStep';
import { getKnownDelayS } from '@/domain/routing/traffic';
import type { TransitLeg, TransitStop } from '@/domain/routing/transitLeg';

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function shiftVertexIndexes(path: RoutePath, offset: number): RoutePath {
  function shiftRange<Range extends VertexRange>(range: Range): Range {
    return { ...range, startIndex: range.startIndex + offset, endIndex: range.endIndex + offset };
  }
  function shiftStop(stop: TransitStop): TransitStop {
    return { ...stop, vertexIndex: stop.vertexIndex + offset };
  }
  function shiftLeg(leg: TransitLeg): TransitLeg {
    const intermediateStops = leg.intermediateStops.map(shiftStop);
    return { ...shiftRange(leg), from: shiftStop(leg.from), intermediateStops, to: shiftStop(leg.to) };
  }

  return {
    ...path,
    steps: path.steps.map((step) => ({ ...step, startIndex: step.startIndex + offset })),
    congestionSpans: path.congestionSpans.map(shiftRange),
    speedLimitSpans: path.speedLimitSpans.map(shiftRange),
    legs: path.legs.map(shiftLeg),
  };
}

/** Concatenates `paths` into a single line, with all of their steps, spans and legs. */
export function concatenatePaths(paths: readonly RoutePath[], summary: string): RoutePath {
  let line: Coordinate[] = [];
  const shiftedPaths = paths.map((path) => {
    const vertices = decodePolyline(path.polyline);
    const sharesVertex = line.at(-1)?.lat === vertices[0]?.lat && line.at(-1)?.lon === vertices[0]?.lon;
    const offset = sharesVertex ? line.length - 1 : line.length;
    line = line.slice(0, offset).concat(vertices);
    return shiftVertexIndexes(path, offset);
  });
  const knownDelaysS = paths.map((path) => path.trafficDelayS).filter((delayS) => delayS !== null);

  return {
    polyline: encodePolyline(line),
    lengthM: sumValues(paths.map((path) => path.lengthM)),
    durationS: sumValues(paths.map((path) => path.durationS)),
    trafficDelayS: getKnownDelayS(sumValues(knownDelaysS), knownDelaysS.length === paths.length),
    summary,
    steps: shiftedPaths.flatMap((path) => path.steps),
    congestionSpans: shiftedPaths.flatMap((path) => path.congestionSpans),
    speedLimitSpans: shiftedPaths.flatMap((path) => path.speedLimitSpans),
    legs: shiftedPaths.flatMap((path) => path.legs),
  };
}

/** For a path that ends before the destination: removes its `arrive` step and the prompts that announce it. */
export function removeArrival(steps: readonly RouteStep[]): RouteStep[] {
  return steps.slice(0, -1).map((step, index, remainingSteps) => {
    const nextStep = remainingSteps[index + 1];
    if (nextStep === undefined) return { ...step, voicePrompts: [] };

    const lastPrompt = step.voicePrompts.at(-1);
    if (nextStep !== remainingSteps.at(-1) || lastPrompt === undefined) return step;
    // The prompt at the last turn can end in "Then you will arrive".
    const turnPrompt = { ...lastPrompt, text: nextStep.maneuver.instruction };
    return { ...step, voicePrompts: [...step.voicePrompts.slice(0, -1), turnPrompt] };
  });
}
