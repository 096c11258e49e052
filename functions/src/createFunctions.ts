import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAuthFunctions } from './auth';
import type { FunctionGroup, ServerContext, ServerProviders } from './serverContext';

/**
 * Defines every Cloud Function. `createProviders` runs on the first invocation, because parameters and
 * secrets have no value while the Firebase CLI loads this module to discover the functions.
 */
export function createFunctions(createProviders: () => ServerProviders): FunctionGroup {
  const app = initializeApp();
  let context: ServerContext | undefined;

  function getContext(): ServerContext {
    context ??= {
      ...createProviders(),
      auth: getAuth(app),
      firestore: getFirestore(app),
      getNowMs: Date.now,
    };
    return context;
  }

  return {
    ...createAuthFunctions(getContext),
  };
}
