import { requestCodeContract, verifyCodeContract } from '@/domain/auth/contracts';

import { createAnonymousCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createAuthFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    requestCode: createAnonymousCallable(getContext, requestCodeContract, requestCode),
    verifyCode: createAnonymousCallable(getContext, verifyCodeContract, verifyCode),
  };
}
