import type { DesignLanguage } from '@/constants/theme';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { AccountControls } from './AccountControls';
import { DeviceControls } from './DeviceControls';
import { GpsControls } from './GpsControls';
import { MediaControls } from './MediaControls';
import { PushControls } from './PushControls';
import { TeammateControls } from './TeammateControls';

interface PhoneStationProps {
  name: string;
  initialDesignLanguage: DesignLanguage;
}

/** One phone, in a frame with its own JavaScript realm, beside the panel that controls it. */
export function PhoneStation({ name, initialDesignLanguage }: PhoneStationProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<SimulatedPhone>();
  const [display, setDisplay] = useState({ designLanguage: initialDesignLanguage, fontScale: 1 });

  useEffect(() => frameRef.current?.contentWindow?.displayStore?.setState(display), [display, phone]);

  return (
    <div className="phone-station">
      <aside className="panel" aria-label={`${name} panel`}>
        {phone && (
          <>
            <AccountControls phone={phone} />
            <GpsControls phone={phone} />
            <TeammateControls phone={phone} />
            <DeviceControls
              phone={phone}
              display={display}
              onDisplayChange={(changes) => setDisplay({ ...display, ...changes })}
            />
            <PushControls phone={phone} />
            <MediaControls phone={phone} />
          </>
        )}
      </aside>
      <iframe
        ref={frameRef}
        title={`${name} phone`}
        src={`/?phone=${name}`}
        allow="microphone; clipboard-write"
        onLoad={(event) => setPhone(event.currentTarget.contentWindow?.phone)}
      />
    </div>
  );
}
