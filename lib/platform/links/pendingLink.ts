import type { StoreApi } from 'zustand/vanilla';

/** The URL that the system last asked the app to open. It waits here until a signed-in user can see it. */
export type PendingLinkStore = StoreApi<{ url: string | null }>;
