import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Dismisses the keyboard when an overlay opens, and closes the overlay before it would cover another screen. */
export function useOverlayLifecycle(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
}
