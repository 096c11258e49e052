import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusTone } from '@/components/ui/StatusChip';
import type { Track } from '@/domain/tracks/track';

const TONES: Record<Track['status'], StatusTone> = {
  draft: 'neutral',
  published: 'success',
  hidden: 'error',
};

export function TrackStatusChip({ status }: Pick<Track, 'status'>): ReactElement {
  const { t } = useTranslation('tracks');
  return <StatusChip label={t(`status.${status}`)} tone={TONES[status]} />;
}
