import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { TRAVEL_MODES, type TravelMode } from '@/domain/travelMode';

interface ModeSwitchProps {
  mode: TravelMode;
  onChange: (mode: TravelMode) => void;
  /** False on a page, where there is no map to float over. */
  isFloating?: boolean;
}

export function ModeSwitch({ mode, onChange, isFloating = true }: ModeSwitchProps): ReactElement {
  const { t } = useTranslation(['routing', 'common']);
  const options = TRAVEL_MODES.map((value) => ({
    value,
    label: t(`common:modes.${value}`),
    icon: TRAVEL_MODE_ICONS[value],
  }));

  return (
    <SegmentedControl
      label={t('modeSwitch')}
      options={options}
      value={mode}
      onChange={onChange}
      isFloating={isFloating}
    />
  );
}
