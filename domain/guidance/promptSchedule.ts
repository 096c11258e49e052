import { getElementAt } from '@/domain/array';
import type { MeasuredLine } from '@/domain/routing/measuredLine';
import type { Route } from '@/domain/routing/route';
import type { TransitLeg } from '@/domain/routing/transitLeg';

import type { Announcement } from './announcement';
import { FINAL_APPROACH_LENGTH_M, STOP_RADIUS_M } from './limits';

/** "In 500 metres" is no longer true once this fraction of the distance has been travelled. */
const ADVANCE_PROMPT_TOLERANCE = 0.25;

const ALIGHT_PROMPT_DISTANCE_M = 150;

/** An announcement that is correct while progress is between `startM` and `endM`. */
export interface ScheduledPrompt {
  startM: number;
  endM: number;
  announcement: Announcement;
}

function scheduleVoicePrompts({ steps }: Route, { offsetsM }: MeasuredLine): ScheduledPrompt[] {
  return steps.slice(0, -1).flatMap((step, stepIndex) => {
    const nextStep = getElementAt(steps, stepIndex + 1);
    const stepStartM = getElementAt(offsetsM, step.startIndex);
    const stepEndM = getElementAt(offsetsM, nextStep.startIndex);
    const endsWithArrival = nextStep.maneuver.type === 'arrive';

    return step.voicePrompts.flatMap(({ remainingDistanceM, text }, promptIndex): ScheduledPrompt[] => {
      const isDeparture = stepIndex === 0 && promptIndex === 0;
      const isLastOfStep = promptIndex === step.voicePrompts.length - 1;
      const isArrival = endsWithArrival && (isLastOfStep || remainingDistanceM <= FINAL_APPROACH_LENGTH_M);
      // Guidance announces the arrival when it happens, so the provider's prompt would repeat it.
      if (isArrival && !isDeparture) return [];

      // The provider measures the line differently, which must not delay a prompt for the step's start.
      const isAtStepStart = Math.ceil(remainingDistanceM) >= Math.floor(step.distanceM);
      const startM = isAtStepStart ? stepStartM : Math.max(stepStartM, stepEndM - remainingDistanceM);
      const tolerance = isLastOfStep ? 1 : ADVANCE_PROMPT_TOLERANCE;
      return [
        {
          startM,
          endM: startM + tolerance * (stepEndM - startM),
          announcement: { kind: 'instruction', text },
        },
      ];
    });
  });
}

function scheduleLegPrompts(leg: TransitLeg, { offsetsM }: MeasuredLine): ScheduledPrompt[] {
  const startM = getElementAt(offsetsM, leg.startIndex);
  const endM = getElementAt(offsetsM, leg.endIndex);
  if (leg.mode === 'walk') {
    return [{ startM, endM: endM - STOP_RADIUS_M, announcement: { kind: 'walk', leg } }];
  }

  // "The next stop" is the right one only once the vehicle has left the stop before it.
  const previousStop = leg.intermediateStops.at(-1) ?? leg.from;
  const warningM = getElementAt(offsetsM, previousStop.vertexIndex) + STOP_RADIUS_M;
  const alightM = Math.max(endM - ALIGHT_PROMPT_DISTANCE_M, (warningM + endM) / 2);
  return [
    { startM: startM - STOP_RADIUS_M, endM: startM + STOP_RADIUS_M, announcement: { kind: 'board', leg } },
    { startM: warningM, endM: alightM, announcement: { kind: 'alightNext', leg } },
    { startM: alightM, endM, announcement: { kind: 'alight', leg } },
  ];
}

/** Returns every prompt of `route`, by rising `startM`. */
export function schedulePrompts(route: Route, line: MeasuredLine): ScheduledPrompt[] {
  const legPrompts = route.legs.flatMap((leg) => scheduleLegPrompts(leg, line));
  return [...legPrompts, ...scheduleVoicePrompts(route, line)].sort(
    (first, second) => first.startM - second.startM,
  );
}

/** Consumes the prompts from `nextPromptIndex` that `progressM` has reached, and returns those still correct. */
export function takeDuePrompts(
  prompts: readonly ScheduledPrompt[],
  nextPromptIndex: number,
  progressM: number,
): { announcements: Announcement[]; nextPromptIndex: number } {
  const announcements: Announcement[] = [];
  let index = nextPromptIndex;
  for (let prompt = prompts[index]; prompt && prompt.startM <= progressM; prompt = prompts[index]) {
    if (progressM <= prompt.endM) announcements.push(prompt.announcement);
    index += 1;
  }
  return { announcements, nextPromptIndex: index };
}
