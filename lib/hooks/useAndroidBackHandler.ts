import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator, while the calling component is mounted. */
export function useAndroidBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
