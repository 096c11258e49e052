import { MAX_FONT_SCALE } from '@/constants/theme';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DisplaySettings } from '@/dev/browser/phone/phoneWindow';

interface DeviceControlsProps {
  phone: SimulatedPhone;
  display: DisplaySettings;
  onDisplayChange: (changes: Partial<DisplaySettings>) => void;
}

export function DeviceControls({
  phone,
  display: { designLanguage, fontScale },
  onDisplayChange,
}: DeviceControlsProps): ReactElement {
  const { isOnline, isForeground } = useStore(phone.deviceStatus);
  return (
    <section>
      <h2>Device</h2>
      <button
        aria-pressed={designLanguage === 'glass'}
        onClick={() => onDisplayChange({ designLanguage: 'glass' })}
      >
        iOS
      </button>
      <button
        aria-pressed={designLanguage === 'material'}
        onClick={() => onDisplayChange({ designLanguage: 'material' })}
      >
        Android
      </button>
      <button
        aria-pressed={fontScale > 1}
        onClick={() => onDisplayChange({ fontScale: fontScale > 1 ? 1 : MAX_FONT_SCALE })}
      >
        Large text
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
