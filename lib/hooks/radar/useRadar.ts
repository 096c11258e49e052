import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useUserSession } from '@/contexts/RuntimeContext';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';
import { RadarScanner, type RadarState } from '@/lib/services/radar/RadarScanner';

/** Scans while the screen is focused and the app is in the foreground. */
export function useRadar(): RadarState & { restartScanning: () => void } {
  const { context, services } = useUserSession();
  const [scanner] = useState(() => new RadarScanner(context, services));
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    // After expiry, only `restartScanning` lists the user again; unlocking the phone must not.
    if (scanner.store.getState().status !== 'expired') scanner.startScanning();
    return () => scanner.stopScanning();
  }, [isVisible, scanner]);

  return { ...useStore(scanner.store), restartScanning: () => scanner.startScanning() };
}
