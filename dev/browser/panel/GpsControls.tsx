import { PERMISSION_PRESETS, type PermissionPreset } from '@/dev/simulated/SimulatedLocationProvider';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

const SPEED_FACTORS = [1, 3, 6];
const DISPLAYED_SOUND_COUNT = 2;

const PERMISSION_BUTTONS: [PermissionPreset, string][] = [
  ['granted', 'Always'],
  ['foregroundOnly', 'While using'],
  ['undetermined', 'Ask'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
  ['serviceDisabled', 'Off'],
];

export function GpsControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { gps, movement } = phone;
  const { level, hasSignal, permission } = useStore(gps.store);
  const { speedFactor, isStopped, isDetouring } = useStore(movement.store);
  const { sounds } = useStore(phone.audioOutput.store);

  /** As on a phone, the user leaves for Settings and the app learns of the change on their return. */
  function changePermission(preset: PermissionPreset): void {
    phone.setForeground(false);
    gps.setPermission(preset);
    phone.setForeground(true);
  }

  return (
    <>
      <section>
        <h2>GPS: {level ?? 'not in use'}</h2>
        {SPEED_FACTORS.map((factor) => (
          <button
            key={factor}
            aria-pressed={factor === speedFactor}
            onClick={() => movement.setSpeedFactor(factor)}
          >
            {factor}×
          </button>
        ))}
        <button aria-pressed={isStopped} onClick={() => movement.setStopped(!isStopped)}>
          Stop
        </button>
        <button
          aria-pressed={isDetouring}
          disabled={level !== 'navigation'}
          onClick={() => movement.setDetouring(!isDetouring)}
        >
          Detour
        </button>
        <button aria-pressed={!hasSignal} onClick={() => gps.setSignal(!hasSignal)}>
          Lose signal
        </button>
        {sounds.slice(-DISPLAYED_SOUND_COUNT).map((sound, index) => (
          <p key={index}>{sound.kind === 'speech' ? `“${sound.text}”` : 'Played a voice note'}</p>
        ))}
      </section>
      <section>
        <h2>Location permission</h2>
        {PERMISSION_BUTTONS.map(([preset, label]) => (
          // The copy gives the object of the phone's frame this realm's prototype, which `shallow` compares.
          <button
            key={preset}
            aria-pressed={shallow({ ...permission }, PERMISSION_PRESETS[preset])}
            onClick={() => changePermission(preset)}
          >
            {label}
          </button>
        ))}
      </section>
    </>
  );
}
