import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrackPickerSheet } from '@/components/tracks/TrackPickerSheet';
import { WorkLink } from '@/components/tracks/WorkLink';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import type { PostFields } from '@/domain/community/post';

import { ComposerSection } from './ComposerSection';

export function PostTrackField({ control }: { control: Control<PostFields> }): ReactElement {
  const { t } = useTranslation('community');
  const { field } = useController({ control, name: 'trackId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ComposerSection label={t('composer.track')}>
      <Card>
        {field.value === null ? (
          <ListRow
            icon="map-marker-path"
            title={t('composer.attachTrack')}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <View style={styles.attachment}>
            <View style={styles.link}>
              <WorkLink trackId={field.value} />
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t('composer.removeTrack')}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </Card>
      <TrackPickerSheet
        isOpen={isPickerOpen}
        onSelect={field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </ComposerSection>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingRight: spacing.xs },
  link: { flex: 1 },
});
