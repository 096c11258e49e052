import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PlacePickerView, type PlacePickerViewProps } from './PlacePickerView';

/** A full-screen overlay for choosing one place, by search or by a long-press on the map. */
export function PlacePicker({
  isOpen,
  ...viewProps
}: PlacePickerViewProps & { isOpen: boolean }): ReactElement | null {
  const { onClose } = viewProps;
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // The overlay lies above every screen, so it would hide one that opens meanwhile.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  if (!isOpen) return null;
  return (
    <Portal>
      <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
        <PlacePickerView {...viewProps} />
      </View>
    </Portal>
  );
}
