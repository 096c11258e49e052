/** Options for `fc.assert`: seeded and short by default. PROPERTY_RUNS and PROPERTY_SEED widen a run. */
export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};
