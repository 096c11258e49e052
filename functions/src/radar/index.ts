import {
  answerGroupInviteContract,
  createRadarGroupContract,
  leaveRadarContract,
  scanRadarContract,
} from '@/domain/radar/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { answerGroupInvite, createRadarGroup } from './groupInvites';
import { leaveRadar, scanRadar } from './radarSessions';

export function createRadarFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    scanRadar: createCallable(getContext, scanRadarContract, scanRadar),
    leaveRadar: createCallable(getContext, leaveRadarContract, leaveRadar),
    createRadarGroup: createCallable(getContext, createRadarGroupContract, createRadarGroup),
    answerGroupInvite: createCallable(getContext, answerGroupInviteContract, answerGroupInvite),
  };
}
