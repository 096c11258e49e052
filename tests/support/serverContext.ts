import { closeAdminContext, createAdminContext } from '@/dev/backend/adminContext';
import type { ServerContext } from '@/functions/src/serverContext';

import { registerCleanup } from './cleanup';

/** Returns a context for calling handlers directly: an empty project without triggers, and a manual clock. */
export function createIsolatedContext(overrides: Partial<ServerContext> = {}) {
  const context = createAdminContext(`demo-${crypto.randomUUID()}`);
  registerCleanup(() => closeAdminContext(context));
  let nowMs = Date.now();

  return {
    ...context,
    getNowMs: () => nowMs,
    advanceClock(durationMs: number) {
      nowMs += durationMs;
    },
    ...overrides,
  };
}

export function createCaller(userId: string) {
  return { userId };
}
