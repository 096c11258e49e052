import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SHARE_DURATIONS, type ShareDuration } from '@/domain/sharing/locationShare';

interface ShareDurationControlProps {
  value: ShareDuration;
  onChange: (duration: ShareDuration) => void;
}

export function ShareDurationControl(props: ShareDurationControlProps): ReactElement {
  const { t } = useTranslation('sharing');
  const options = SHARE_DURATIONS.map((value) => ({ value, label: t(`duration.${value}`) }));
  return <SegmentedControl label={t('duration.label')} options={options} {...props} />;
}
