import type { LocationFix } from '@/domain/geo/fix';
import { createGuidanceState } from '@/domain/guidance/guidanceState';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { getTripProgress, type TripProgress } from '@/domain/guidance/tripProgress';
import { updateGuidance } from '@/domain/guidance/updateGuidance';
import type { Route } from '@/domain/routing/route';
import { SECOND_MS } from '@/domain/time';
import { formatAnnouncements } from '@/lib/i18n/announcements';

/** Times count from the first fix. */
interface GuidanceReport {
  /** One entry per fix. */
  progress: TripProgress[];
  rerouteAtS: number[];
  arrivedAtS: number | null;
  prompts: { atS: number; text: string }[];
  microsecondsPerFix: number;
}

/** Runs `fixes` through guidance. A reroute request is logged, and guidance continues on `route`. */
export function replayGuidance(
  route: Route,
  fixes: readonly LocationFix[],
  { isOnline = true } = {},
): GuidanceReport {
  const index = createRouteIndex(route);
  const firstTimestampMs = fixes[0]?.timestampMs ?? 0;
  let state = createGuidanceState(index);

  const startMs = performance.now();
  const updates = fixes.map((fix) => {
    const update = updateGuidance(index, state, fix, isOnline);
    state = update.state;
    return {
      update,
      progress: getTripProgress(index, state, fix.timestampMs),
      atS: (fix.timestampMs - firstTimestampMs) / SECOND_MS,
    };
  });
  const elapsedMs = performance.now() - startMs;

  return {
    progress: updates.map(({ progress }) => progress),
    rerouteAtS: updates.flatMap(({ update, atS }) => (update.needsReroute ? atS : [])),
    arrivedAtS: updates.find(({ progress }) => progress.hasArrived)?.atS ?? null,
    prompts: updates.flatMap(({ update: { announcements }, atS }) =>
      announcements.length > 0 ? { atS, text: formatAnnouncements(announcements) } : [],
    ),
    microsecondsPerFix: (elapsedMs * 1000) / Math.max(1, fixes.length),
  };
}
