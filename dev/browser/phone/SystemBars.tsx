import { Fragment, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SECOND_MS } from '@/domain/time';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatClockTime } from '@/lib/i18n/dates';

/** The first layer inverts the content behind it, and the second removes the resulting tint. */
const BLEND_MODES = ['difference', 'saturation'] as const;

interface SystemBarsProps {
  statusBarHeight: number;
  isOnline: boolean;
}

/** Draws the status bar and home indicator, so that content that intrudes on them is visible. */
export function SystemBars({ statusBarHeight, isOnline }: SystemBarsProps): ReactElement {
  const nowMs = useNowMs(10 * SECOND_MS);
  return (
    <div aria-hidden>
      {BLEND_MODES.map((mixBlendMode) => (
        <Fragment key={mixBlendMode}>
          <div className="status-bar" style={{ height: statusBarHeight, mixBlendMode }}>
            <time>{formatClockTime(nowMs).replace(/\s\D+$/, '')}</time>
            {isOnline && <Icon name="signal" size={16} color="onMedia" />}
            <Icon name={isOnline ? 'wifi' : 'airplane'} size={17} color="onMedia" />
            <Icon name="battery" size={17} color="onMedia" />
          </div>
          <div className="home-indicator" style={{ mixBlendMode }} />
        </Fragment>
      ))}
    </div>
  );
}
