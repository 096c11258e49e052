import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { useOverlayLifecycle } from '@/lib/hooks/useOverlayLifecycle';

import { PlacePickerView, type PlacePickerViewProps } from './PlacePickerView';

/** A full-screen overlay for choosing one place, by search or by a long-press on the map. */
export function PlacePicker({
  isOpen,
  ...viewProps
}: PlacePickerViewProps & { isOpen: boolean }): ReactElement | null {
  useOverlayLifecycle(isOpen, viewProps.onClose);

  if (!isOpen) return null;
  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={viewProps.onClose}
        style={StyleSheet.absoluteFill}
      >
        <PlacePickerView {...viewProps} />
      </View>
    </Overlay>
  );
}
