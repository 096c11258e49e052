import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { ModalBackground } from '@/components/ui/ModalBackground';
import type { Unsubscribe } from '@/lib/utils/store';

/** Counts an overlay as open until the returned function is called. */
type RegisterOverlay = () => Unsubscribe;

export const OverlayContext = createContext<RegisterOverlay | null>(null);

/** Draws each `Overlay` above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        <ModalBackground isCovered={openCount > 0}>{children}</ModalBackground>
      </PortalProvider>
    </OverlayContext>
  );
}
