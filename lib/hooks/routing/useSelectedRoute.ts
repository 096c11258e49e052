import { useState } from 'react';

import type { Route } from '@/domain/routing/route';

interface RouteSelection {
  /** The first of `routes` until the user selects another; null if there are none. */
  route: Route | null;
  selectRoute: (routeId: string) => void;
}

export function useSelectedRoute(routes: readonly Route[]): RouteSelection {
  const [selection, setSelection] = useState<Route>();
  // A refresh gives every route a new id, so the selection passes to the one with the same roads or lines.
  const selectedRoute =
    routes.find(({ id }) => id === selection?.id) ??
    routes.find(({ summary }) => summary === selection?.summary);

  return {
    route: selectedRoute ?? routes[0] ?? null,
    selectRoute: (routeId) => setSelection(routes.find(({ id }) => id === routeId)),
  };
}
