import { useState } from 'react';

import { createDirectPlan, type RoutePlan } from '@/domain/routing/routePlan';
import type { TravelMode } from '@/domain/travelMode';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';

export type AvoidOptions = Pick<RoutePlan, 'avoidsMotorways' | 'avoidsTolls'>;

interface EditablePlan {
  plan: RoutePlan;
  setMode: (mode: TravelMode) => void;
  /** Also saves the change for later trips. */
  setAvoidOptions: (changes: Partial<AvoidOptions>) => void;
}

/** Completes `initialPlan` from the settings, and lets the user change it. */
export function useEditablePlan(
  initialPlan: Partial<RoutePlan> & Pick<RoutePlan, 'destination'>,
): EditablePlan {
  const defaultMode = useSetting('defaultMode');
  const avoidsMotorways = useSetting('avoidsMotorways');
  const avoidsTolls = useSetting('avoidsTolls');
  const updateSettings = useUpdateSettings();

  // Opening a link passes a new `initialPlan` to the screen that is already mounted.
  const [edits, setEdits] = useState({ initialPlan, changes: {} });
  const changes: Partial<RoutePlan> = edits.initialPlan === initialPlan ? edits.changes : {};

  function applyChanges(newChanges: Partial<RoutePlan>): void {
    setEdits({ initialPlan, changes: { ...changes, ...newChanges } });
  }

  return {
    plan: {
      ...createDirectPlan(initialPlan.destination, initialPlan.mode ?? defaultMode),
      viaPoints: initialPlan.viaPoints ?? [],
      avoidsMotorways: initialPlan.avoidsMotorways ?? avoidsMotorways,
      avoidsTolls: initialPlan.avoidsTolls ?? avoidsTolls,
      ...changes,
    },
    setMode: (mode) => applyChanges({ mode }),
    setAvoidOptions(newChanges) {
      applyChanges(newChanges);
      updateSettings(newChanges);
    },
  };
}
