import type { StoreApi } from 'zustand/vanilla';

/** The URL that the system last asked the app to open. It is pending until a user is signed in. */
export type PendingLinkStore = StoreApi<{ url: string | null }>;
