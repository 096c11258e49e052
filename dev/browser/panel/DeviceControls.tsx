import type { DesignLanguage } from '@/constants/theme';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface DeviceControlsProps {
  phone: SimulatedPhone;
  designLanguage: DesignLanguage;
  onDesignLanguageChange: (designLanguage: DesignLanguage) => void;
}

export function DeviceControls({
  phone,
  designLanguage,
  onDesignLanguageChange,
}: DeviceControlsProps): ReactElement {
  const { isOnline, isForeground } = useStore(phone.deviceStatus);
  return (
    <section>
      <h2>Device</h2>
      <button aria-pressed={designLanguage === 'glass'} onClick={() => onDesignLanguageChange('glass')}>
        iOS
      </button>
      <button aria-pressed={designLanguage === 'material'} onClick={() => onDesignLanguageChange('material')}>
        Android
      </button>
      <button onClick={phone.services.restartApp}>Restart</button>
      <button aria-pressed={!isOnline} onClick={() => void phone.setOnline(!isOnline)}>
        Airplane mode
      </button>
      <button aria-pressed={!isForeground} onClick={() => phone.setForeground(!isForeground)}>
        Background
      </button>
    </section>
  );
}
