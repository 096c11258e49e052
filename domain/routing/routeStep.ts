import { z } from 'zod';

export const vertexIndexSchema = z.int().nonnegative();

/** The Directions format's types, plus `board` and `alight` for public transport. */
export const maneuverTypeSchema = z.enum([
  'depart',
  'arrive',
  'turn',
  'continue',
  'new name',
  'merge',
  'on ramp',
  'off ramp',
  'fork',
  'end of road',
  'roundabout',
  'rotary',
  'roundabout turn',
  'exit roundabout',
  'exit rotary',
  'notification',
  'board',
  'alight',
]);

export const turnDirectionSchema = z.enum([
  'uturn',
  'sharp right',
  'right',
  'slight right',
  'straight',
  'slight left',
  'left',
  'sharp left',
]);
export type TurnDirection = z.infer<typeof turnDirectionSchema>;

const maneuverSchema = z.object({
  type: maneuverTypeSchema,
  /** On `depart` and `arrive`, the side that the place is on. */
  modifier: turnDirectionSchema.nullable(),
  /** The exit to take from a roundabout. */
  exitNumber: z.int().nullable(),
  instruction: z.string(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

const laneSchema = z.object({
  directions: z.array(turnDirectionSchema),
  isActive: z.boolean(),
  activeDirection: turnDirectionSchema.nullable(),
});
export type Lane = z.infer<typeof laneSchema>;

const voicePromptSchema = z.object({
  /** The prompt is due once the distance left in its step is at most this. */
  remainingDistanceM: z.number(),
  text: z.string(),
});

/** A manoeuvre at vertex `startIndex`, and the stretch after it up to the next step. */
export const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  /** The road after the manoeuvre; empty if it has no name. On `board` and `alight`, the stop. */
  roadName: z.string(),
  startIndex: vertexIndexSchema,
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  drivingSide: z.enum(['left', 'right']),
  /** Lanes on the approach to this step's own manoeuvre, from left to right. */
  lanes: z.array(laneSchema),
  /** Spoken along this step, about the next step's manoeuvre, by falling `remainingDistanceM`. */
  voicePrompts: z.array(voicePromptSchema),
});
export type RouteStep = z.infer<typeof routeStepSchema>;
