import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RADAR_DURATION_MS } from '@/domain/radar/limits';
import { SECOND_MS } from '@/domain/time';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

interface RadarHeaderProps {
  /** Null while the user is not on Radar. */
  expiresAtMs: number | null;
  scrollOffset?: SharedValue<number>;
}

/** Counts down the time for which others can see the user, without re-rendering the screen. */
export function RadarHeader({ expiresAtMs, scrollOffset }: RadarHeaderProps): ReactElement {
  const { t } = useTranslation('radar');
  const nowMs = useNowMs(SECOND_MS);

  function getSubtitle(): string {
    if (expiresAtMs === null) return t('hidden');
    const remainingMs = Math.min(RADAR_DURATION_MS, expiresAtMs - nowMs);
    return t('countdown', { time: formatMinutesAndSeconds(remainingMs / SECOND_MS) });
  }

  return <ScreenHeader title={t('title')} subtitle={getSubtitle()} scrollOffset={scrollOffset} />;
}
