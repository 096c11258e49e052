import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModeSwitch } from '@/components/routing/ModeSwitch';
import { ListSection } from '@/components/ui/ListSection';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { getHiddenDistanceM } from '@/domain/tracks/hiddenZones';
import type { Track } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useTrackEditor } from '@/lib/hooks/tracks/useTrackEditor';
import { formatDistance } from '@/lib/i18n/measurements';

export function TrackOptions({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const { setOptions } = useTrackEditor(track.id);
  const distance = formatDistance(getHiddenDistanceM(track.distanceM), useSetting('units'));

  return (
    <View style={styles.options}>
      <ListSection caption={t('privacy.caption')}>
        <SwitchRow
          icon="eye-off-outline"
          title={t('privacy.hideEnds')}
          subtitle={track.hidesEnds ? t('privacy.hiddenEnds', { distance }) : t('privacy.visibleEnds')}
          isOn={track.hidesEnds}
          onChange={(hidesEnds) => setOptions({ hidesEnds })}
        />
      </ListSection>
      <View>
        <SectionCaption>{t('save.mode')}</SectionCaption>
        <ModeSwitch isFloating={false} mode={track.mode} onChange={(mode) => setOptions({ mode })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
