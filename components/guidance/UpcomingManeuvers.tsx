import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { getElementAt } from '@/domain/array';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { formatManeuverTitle } from '@/lib/i18n/maneuverText';
import { formatDistance } from '@/lib/i18n/measurements';

import { ManeuverIcon } from './ManeuverIcon';

const MAX_ROW_COUNT = 12;

/** The next manoeuvres, each with its distance from the user. */
export function UpcomingManeuvers(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { routeIndex, progress } = useGuidance((state) => state);
  const units = useSetting('units');
  if (!routeIndex || !progress) return null;

  const { route, stepOffsetsM } = routeIndex;
  const firstIndex = progress.stepIndex + 1;
  return (
    <ListSection caption={t('options.directions')} color="surfaceVariant">
      {route.steps.slice(firstIndex, firstIndex + MAX_ROW_COUNT).map((step, rowIndex) => {
        const stepIndex = firstIndex + rowIndex;
        const title = formatManeuverTitle(step, route);
        const { instruction } = step.maneuver;
        return (
          <ListRow
            key={stepIndex}
            title={title}
            subtitle={instruction.startsWith(title) ? undefined : instruction}
            value={formatDistance(getElementAt(stepOffsetsM, stepIndex) - progress.progressM, units)}
            leading={
              <ManeuverIcon
                routeIndex={routeIndex}
                stepIndex={stepIndex}
                size={28}
                color="primaryForeground"
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
