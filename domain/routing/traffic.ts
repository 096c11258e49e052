/** A shorter delay is shown as none. */
export const MIN_NOTABLE_DELAY_S = 60;

/** Returns a route's `trafficDelayS`. Without traffic coverage, finding no delay does not mean that there is none. */
export function getKnownDelayS(delayS: number, hasCoverage: boolean): number | null {
  const roundedDelayS = Math.max(0, Math.round(delayS));
  return hasCoverage || roundedDelayS >= MIN_NOTABLE_DELAY_S ? roundedDelayS : null;
}
