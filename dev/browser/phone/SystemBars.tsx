import { Icon } from '@/components/ui/Icon';
import { SECOND_MS } from '@/domain/time';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatClockTime } from '@/lib/i18n/dates';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { statusBarStyles } from './BrowserSystemUi';

interface SystemBarsProps {
  statusBarHeight: number;
  isOnline: boolean;
}

/** Draws the status bar and home indicator, so that content that intrudes on them is visible. */
export function SystemBars({ statusBarHeight, isOnline }: SystemBarsProps): ReactElement {
  const nowMs = useNowMs(10 * SECOND_MS);
  const style = useStore(statusBarStyles, (styles) => Object.values(styles).findLast(Boolean));
  return (
    <div aria-hidden data-bar-style={style}>
      <div className="status-bar" style={{ height: statusBarHeight }}>
        <time>{formatClockTime(nowMs).replace(/\s\D+$/, '')}</time>
        {isOnline && <Icon name="signal" size={16} color="onMedia" />}
        <Icon name={isOnline ? 'wifi' : 'airplane'} size={17} color="onMedia" />
        <Icon name="battery" size={17} color="onMedia" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
