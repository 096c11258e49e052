import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import type { Work } from '@/domain/tracks/work';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { formatDistance, formatDuration } from '@/lib/i18n/measurements';

export function WorkFigures({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation('community');
  const figures = [
    { label: t('work.distance'), value: formatDistance(work.distanceM, useSetting('units')) },
    ...(work.durationS === null ? [] : [{ label: t('work.time'), value: formatDuration(work.durationS) }]),
    { label: t('work.places'), value: String(work.placeCount) },
  ];
  return <FigureRow color="surfaceVariant" figures={figures} />;
}
