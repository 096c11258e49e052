import type { ReactElement } from 'react';

import { RadarHeader } from '@/components/radar/RadarHeader';
import { RadarPermissionState } from '@/components/radar/RadarPermissionState';
import { RadarScan } from '@/components/radar/RadarScan';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';
import type { MainScreenProps } from '@/navigation/types';

export function RadarScreen({ navigation }: MainScreenProps<'Radar'>): ReactElement {
  const { access } = useLocationPermission();

  // An approximate position can be further off than Radar's whole range.
  if (access !== 'precise') {
    return (
      <Screen>
        <RadarHeader expiresAtMs={null} />
        <ScrollContent>
          <RadarPermissionState />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <RadarScan onOpenChat={(chatId) => navigation.replace('Chat', { chatId })} />
    </Screen>
  );
}
