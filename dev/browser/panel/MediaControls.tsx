import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { SECOND_MS } from '@/domain/time';
import { type ReactElement, useReducer } from 'react';
import { useStore } from 'zustand';

const SLOW_UPLOAD_DELAY_MS = 6 * SECOND_MS;

function toggleComputerCapture({ mediaPicker, microphone }: SimulatedPhone): void {
  mediaPicker.usesDelegate = !mediaPicker.usesDelegate;
  microphone.usesDelegate = mediaPicker.usesDelegate;
}

export function MediaControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { shouldFail, delayMs } = useStore(phone.uploadFaults);
  const [, rerender] = useReducer((count: number) => count + 1, 0);

  return (
    <section>
      <h2>Media</h2>
      <button
        aria-pressed={shouldFail}
        onClick={() => phone.uploadFaults.setState({ shouldFail: !shouldFail })}
      >
        Fail uploads
      </button>
      <button
        aria-pressed={delayMs > 0}
        onClick={() => phone.uploadFaults.setState({ delayMs: delayMs > 0 ? 0 : SLOW_UPLOAD_DELAY_MS })}
      >
        Slow uploads
      </button>
      <button
        aria-pressed={phone.mediaPicker.usesDelegate}
        onClick={() => {
          toggleComputerCapture(phone);
          rerender();
        }}
      >
        Own files and microphone
      </button>
    </section>
  );
}
