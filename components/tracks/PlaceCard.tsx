import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { TrackPlace } from '@/domain/tracks/track';
import { useTrackEditor } from '@/lib/hooks/tracks/useTrackEditor';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { IntroductionCard } from './IntroductionCard';
import { PlaceNumber } from './PlaceNumber';

/** Distinguishes a drag from a scroll gesture that starts on the handle. */
const HANDLE_PRESS_DELAY_MS = 100;

interface PlaceCardProps {
  trackId: string;
  place: TrackPlace;
  index: number;
  placeCount: number;
  isHiddenFromOthers: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function PlaceCard({ trackId, place, index, placeCount, ...cardProps }: PlaceCardProps): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useMainNavigation();
  const editor = useTrackEditor(trackId);
  const drag = useReorderableDrag();
  const { id: placeId, name } = place;
  const accessibilityActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('places.moveUp') }] : []),
    ...(index < placeCount - 1 ? [{ name: 'moveDown', label: t('places.moveDown') }] : []),
  ];

  function startDrag(): void {
    void selectionAsync();
    drag();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    void editor.reorderPlace(placeId, targetIndex);
    AccessibilityInfo.announceForAccessibility(t('places.moved', { name, number: targetIndex + 1 }));
  }

  return (
    <IntroductionCard
      {...cardProps}
      title={name}
      label={t('places.label', { number: index + 1, name })}
      text={place.text}
      media={place.media}
      leading={<PlaceNumber number={index + 1} />}
      trailing={
        <Pressable
          aria-hidden
          delayLongPress={HANDLE_PRESS_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />
        </Pressable>
      }
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={handleAccessibilityAction}
      onLongPress={startDrag}
      onAddMedia={(media) => editor.addMedia(placeId, media)}
      onRemoveMedia={editor.removeMedia}
      editAction={{
        label: t('places.edit'),
        onPress: () => navigation.navigate('TrackTexts', { trackId, placeId }),
      }}
    >
      <Button
        variant="danger"
        size="small"
        label={t('places.remove')}
        accessibilityLabel={t('places.removeNamed', { name })}
        onPress={() => editor.deletePlace(placeId)}
      />
    </IntroductionCard>
  );
}

const styles = StyleSheet.create({
  handle: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
