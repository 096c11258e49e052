import type { DesignLanguage } from '@/constants/theme';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { createStore } from 'zustand/vanilla';

export const displayStore = createStore<{ designLanguage: DesignLanguage }>(() => ({
  designLanguage: 'glass',
}));

declare global {
  /** What a phone's window exposes to the dev panel and to browser tests. */
  interface Window {
    phone?: SimulatedPhone;
    displayStore?: typeof displayStore;
  }
}
