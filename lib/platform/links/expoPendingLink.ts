import { addEventListener, getLinkingURL } from 'expo-linking';
import { createStore } from 'zustand/vanilla';

import type { PendingLinkStore } from './pendingLink';

export function createExpoPendingLink(): PendingLinkStore {
  const store: PendingLinkStore = createStore(() => ({ url: getLinkingURL() }));
  addEventListener('url', ({ url }) => store.setState({ url }));
  return store;
}
