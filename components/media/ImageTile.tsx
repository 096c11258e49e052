import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/media/media';

import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';

const REMOVE_BUTTON_SIZE = 26;
/** A touch target does not extend past its parent, so it extends inwards. */
const INNER_HIT_SLOP = MIN_TOUCH_TARGET - REMOVE_BUTTON_SIZE - spacing.xs;

interface ImageTileProps {
  image: Attachment;
  /** Counts from 1. */
  position: number;
  count: number;
  onPress: () => void;
  onRemove: () => void;
}

export function ImageTile({ image, position, count, onPress, onRemove }: ImageTileProps): ReactElement {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.frame}>
        <PressTarget label={t('photo', { position, count })} feedback="card" onPress={onPress}>
          <MediaImage source={image} style={styles.image} />
        </PressTarget>
        <UploadOverlay mediaId={image.id} />
      </View>
      <PressTarget
        label={t('removePhoto', { position })}
        hitSlop={{ top: spacing.xs, right: spacing.xs, bottom: INNER_HIT_SLOP, left: INNER_HIT_SLOP }}
        onPress={onRemove}
        style={[styles.removeButton, { backgroundColor: colors.mediaScrim }]}
      >
        <Icon name="close" size={16} color="onMedia" />
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, overflow: 'hidden' },
  image: { aspectRatio: 1 },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
