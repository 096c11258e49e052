import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { IconName } from '@/constants/icons';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';

const MAP_STYLES: { mapStyle: Settings['mapStyle']; icon: IconName }[] = [
  { mapStyle: 'standard', icon: 'map-outline' },
  { mapStyle: 'outdoors', icon: 'terrain' },
  { mapStyle: 'satellite', icon: 'earth' },
];

interface MapStyleSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MapStyleSheet(props: MapStyleSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const selectedStyle = useSetting('mapStyle');
  const updateSettings = useUpdateSettings();

  return (
    <ActionSheet
      {...props}
      title={t('style.title')}
      actions={MAP_STYLES.map(({ mapStyle, icon }) => ({
        icon,
        title: t(`style.${mapStyle}.name`),
        subtitle: t(`style.${mapStyle}.description`),
        selection: { role: 'radio', isSelected: mapStyle === selectedStyle },
        onPress: () => updateSettings({ mapStyle }),
      }))}
    />
  );
}
