import { type ReactElement, use } from 'react';

import { SystemUiContext } from '@/contexts/SystemUiContext';

/** Sets the colour of the clock and icons in the status bar while it is mounted. */
export function StatusBar({ style }: { style: 'light' | 'dark' }): ReactElement {
  const { SystemStatusBar } = use(SystemUiContext);
  return <SystemStatusBar style={style} />;
}
