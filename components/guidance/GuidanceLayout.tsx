import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { WakeLock } from '@/components/ui/WakeLock';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { isNight } from '@/domain/guidance/daylight';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

/** While the navigation screen is visible, holds a wake lock, and applies the dark theme after sunset. */
export function GuidanceLayout({ children }: { children: ReactNode }): ReactElement {
  const { isMaterial } = useTheme();
  const isFocused = useIsFocused();
  const isNightMapEnabled = useSetting('isNightMapEnabled');
  const isAfterSunset = useGuidance(
    ({ progress }) => progress !== null && isNight(progress.position, Date.now()),
  );

  return (
    <ThemeProvider
      designLanguage={isMaterial ? 'material' : 'glass'}
      prefersDark={isFocused && isNightMapEnabled && isAfterSunset}
    >
      {isFocused && <WakeLock />}
      {children}
    </ThemeProvider>
  );
}
