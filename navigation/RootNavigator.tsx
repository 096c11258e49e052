import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ConfirmationProvider } from '@/contexts/ConfirmationContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';

import { AuthNavigator } from './AuthNavigator';
import { SignedInNavigator } from './SignedInNavigator';

/** The providers draw their overlays in this order, lowest first: screens, sheets, dialogs, toasts. */
export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <ToastProvider>
        <ConfirmationProvider>
          <OverlayProvider>{isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}</OverlayProvider>
        </ConfirmationProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
