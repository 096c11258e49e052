import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { OverlayContext } from '@/contexts/OverlayContext';

/** Makes an open overlay modal, and closes it before it would cover another screen. */
export function useOverlayLifecycle(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  const registerOverlay = use(OverlayContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    return registerOverlay?.();
  }, [isOpen, registerOverlay]);

  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
}
