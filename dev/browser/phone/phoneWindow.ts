import type { DesignLanguage } from '@/constants/theme';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { createStore } from 'zustand/vanilla';

export interface DisplaySettings {
  designLanguage: DesignLanguage;
  fontScale: number;
}

export const displayStore = createStore<DisplaySettings>(() => ({ designLanguage: 'glass', fontScale: 1 }));

declare global {
  /** What a phone's window exposes to the dev panel and to browser tests. */
  interface Window {
    phone?: SimulatedPhone;
    displayStore?: typeof displayStore;
  }
}
