import { z } from 'zod';

import { defineContract, type RequestOf } from '@/domain/callable';
import { idSchema } from '@/domain/id';
import { routePlanSchema } from '@/domain/routing/routePlan';

import { regroupStopSchema, teamSessionSchema } from './teamSession';

const teamRequestSchema = z.object({ teamSessionId: idSchema });
export type TeamRequest = z.infer<typeof teamRequestSchema>;

const teamRouteRequestSchema = teamRequestSchema.extend({
  destination: routePlanSchema.shape.destination,
  viaPoints: routePlanSchema.shape.viaPoints,
});
export type TeamRouteRequest = z.infer<typeof teamRouteRequestSchema>;

export const startTeamContract = defineContract({
  name: 'startTeam',
  requestSchema: teamRequestSchema.extend({ chatId: idSchema, plan: routePlanSchema }),
  responseSchema: teamSessionSchema,
});
export type StartTeamRequest = RequestOf<typeof startTeamContract>;

export const joinTeamContract = defineContract({
  name: 'joinTeam',
  requestSchema: teamRequestSchema,
  responseSchema: teamSessionSchema,
});

/** The leader's leaving ends the trip for everyone. */
export const leaveTeamContract = defineContract({
  name: 'leaveTeam',
  requestSchema: teamRequestSchema,
  responseSchema: z.null(),
});

export const updateTeamViaPointsContract = defineContract({
  name: 'updateTeamViaPoints',
  requestSchema: teamRouteRequestSchema,
  responseSchema: z.null(),
});

export const changeTeamDestinationContract = defineContract({
  name: 'changeTeamDestination',
  requestSchema: teamRouteRequestSchema,
  responseSchema: z.null(),
});

export const setRegroupStopContract = defineContract({
  name: 'setRegroupStop',
  /** A null `stop` clears it. */
  requestSchema: teamRequestSchema.extend({ stop: regroupStopSchema.nullable() }),
  responseSchema: z.null(),
});
export type RegroupRequest = RequestOf<typeof setRegroupStopContract>;
