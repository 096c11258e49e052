import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { NAVIGATION_TOUCH_TARGET } from '@/constants/theme';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';

export function MuteButton(): ReactElement {
  const { t } = useTranslation('guidance');
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={isVoiceEnabled ? 'volume-high' : 'volume-off'}
      iconColor={isVoiceEnabled ? undefined : 'error'}
      size={NAVIGATION_TOUCH_TARGET}
      label={t(isVoiceEnabled ? 'controls.mute' : 'controls.unmute')}
      onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
    />
  );
}

export function OverviewButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <IconButton
      icon="map-outline"
      size={NAVIGATION_TOUCH_TARGET}
      label={t('controls.overview')}
      onPress={onPress}
    />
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
