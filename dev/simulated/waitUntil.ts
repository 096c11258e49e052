const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `check` until it neither throws nor returns false, and resolves with its result. */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false) {
        throw new Error(`Condition was still false after ${timeoutMs} ms: ${check.toString()}`);
      }
      return result;
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
