import { App } from '@/App';
import { mapLibreProvider } from '@/dev/map/mapLibre/mapLibreProvider';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { BrowserSystemUi } from './BrowserSystemUi';
import { displayStore } from './phoneWindow';
import { SystemBars } from './SystemBars';

const SAFE_AREA_INSETS = {
  glass: { top: 48, bottom: 30, left: 0, right: 0 },
  material: { top: 36, bottom: 20, left: 0, right: 0 },
};

export function PhoneScreen({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { designLanguage } = useStore(displayStore);
  const { isOnline } = useStore(phone.deviceStatus);
  const insets = SAFE_AREA_INSETS[designLanguage];

  useEffect(() => {
    document.body.className = designLanguage;
  }, [designLanguage]);

  return (
    <BrowserSystemUi>
      <App
        runtime={phone.runtime}
        mapProvider={mapLibreProvider}
        designLanguage={designLanguage}
        safeAreaInsets={insets}
      />
      <SystemBars statusBarHeight={insets.top} isOnline={isOnline} />
    </BrowserSystemUi>
  );
}
