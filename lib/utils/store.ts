import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** State that only its owner changes. Components read a slice with zustand's `useStore(store, selector)`. */
export type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
