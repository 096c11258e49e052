const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Runs `cleanUp` after the current test, before the clean-ups that were registered earlier. */
export function registerCleanup(cleanUp: () => unknown) {
  cleanups.push(cleanUp);
}
