import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Trip } from '@/domain/guidance/trip';
import type { GuidanceSessionState } from '@/lib/services/guidance/GuidanceSession';

/** Re-renders the caller only when the selected value changes. */
export function useGuidance<Value>(selector: (state: GuidanceSessionState) => Value): Value {
  return useStore(useSessionServices().guidance.store, selector);
}

export function useTrip(): Trip | null {
  return useGuidance((state) => state.trip);
}

export function useEndTrip(): () => void {
  const { guidance } = useSessionServices();
  return () => guidance.endTrip();
}

/** True while fixes are too inaccurate to use, or have stopped arriving. */
export function useIsGpsWeak(): boolean {
  const isSignalLost = useStore(useSessionServices().location.store, (state) => state.isSignalLost);
  const isInaccurate = useGuidance((state) => state.progress?.isGpsWeak ?? false);
  return isSignalLost || isInaccurate;
}
