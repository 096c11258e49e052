import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';

/** The diameter of the round buttons beside the map, large enough for gloves. */
export const SIDE_BUTTON_SIZE = 52;

export function MuteButton(): ReactElement {
  const { t } = useTranslation('guidance');
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={isVoiceEnabled ? 'volume-high' : 'volume-off'}
      iconColor={isVoiceEnabled ? undefined : 'error'}
      size={SIDE_BUTTON_SIZE}
      label={t(isVoiceEnabled ? 'controls.mute' : 'controls.unmute')}
      onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
    />
  );
}

export function OverviewButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <IconButton icon="map-outline" size={SIDE_BUTTON_SIZE} label={t('controls.overview')} onPress={onPress} />
  );
}

export function RecenterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <FloatingSurface>
      <Button variant="text" icon="navigation" label={t('controls.recenter')} onPress={onPress} />
    </FloatingSurface>
  );
}
