import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { cleanUpExpiredData } from './cleanUpExpiredData';

export function createMaintenanceFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    cleanUpExpiredData: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, () =>
      cleanUpExpiredData(getContext()),
    ),
  };
}
