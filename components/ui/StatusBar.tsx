import { type ReactElement, use } from 'react';

import { SystemComponentsContext } from '@/contexts/SystemComponentsContext';

/** Sets the colour of the clock and icons in the status bar while it is mounted. */
export function StatusBar({ style }: { style: 'light' | 'dark' }): ReactElement {
  const { SystemStatusBar } = use(SystemComponentsContext);
  return <SystemStatusBar style={style} />;
}
