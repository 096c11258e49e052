import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { useUserId } from '@/contexts/RuntimeContext';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useAuthorCounts } from '@/lib/hooks/community/useAuthorCounts';
import { useTrackSummaries } from '@/lib/hooks/tracks/useTrackSummaries';
import { formatDistance } from '@/lib/i18n/measurements';

const UNKNOWN_VALUE = '–';

export function ProfileFigures(): ReactElement {
  const { t } = useTranslation('profile');
  const units = useSetting('units');
  const { tracks, isLoaded } = useTrackSummaries();
  const { data: counts } = useAuthorCounts(useUserId());
  // A manual track is a plan, not a distance that the user has covered.
  const recordedTracks = tracks.filter(({ source }) => source === 'recorded');
  const travelledM = recordedTracks.reduce((sum, { distanceM }) => sum + distanceM, 0);

  return (
    <FigureRow
      color="surfaceVariant"
      figures={[
        {
          label: t('figures.travelled'),
          value: isLoaded ? formatDistance(travelledM, units) : UNKNOWN_VALUE,
        },
        { label: t('figures.works'), value: String(counts?.workCount ?? UNKNOWN_VALUE) },
        { label: t('figures.posts'), value: String(counts?.postCount ?? UNKNOWN_VALUE) },
      ]}
    />
  );
}
