import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useUserSession } from '@/contexts/RuntimeContext';
import { RadarScanner, type RadarState } from '@/lib/services/radar/RadarScanner';

/** Keeps the user on Radar while the screen is focused and the app is in the foreground. */
export function useRadar(): RadarState & { restartScanning: () => void } {
  const { context, services } = useUserSession();
  const [scanner] = useState(() => new RadarScanner(context, services));
  const isForeground = useStore(context.deviceStatus, (status) => status.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (!isVisible) return undefined;
    scanner.startScanning();
    return () => scanner.stopScanning();
  }, [isVisible, scanner]);

  return { ...useStore(scanner.store), restartScanning: () => scanner.startScanning() };
}
