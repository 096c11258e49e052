import { registerPushTokenContract, unregisterPushTokenContract } from '@/domain/push/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { registerPushToken, unregisterPushToken } from './pushTokens';

export function createPushFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    registerPushToken: createCallable(getContext, registerPushTokenContract, registerPushToken),
    unregisterPushToken: createCallable(getContext, unregisterPushTokenContract, unregisterPushToken),
  };
}
