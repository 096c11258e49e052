import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { type EdgeInsets, SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { DesignLanguage } from '@/constants/theme';
import { MapProviderContext } from '@/contexts/MapProviderContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { RuntimeContext, UserSessionContext } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { MapProvider } from '@/lib/platform/map/mapProvider';
import type { AppRuntime } from '@/lib/services/AppRuntime';
import { i18n } from '@/locales';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen';

const PLATFORM_DESIGN_LANGUAGE: DesignLanguage = Platform.OS === 'android' ? 'material' : 'glass';

interface AppProps {
  runtime: AppRuntime;
  mapProvider: MapProvider;
  designLanguage?: DesignLanguage;
  /** Replaces the insets that the system reports. */
  safeAreaInsets?: EdgeInsets;
}

export function App({
  runtime,
  mapProvider,
  designLanguage = PLATFORM_DESIGN_LANGUAGE,
  safeAreaInsets,
}: AppProps): ReactElement {
  const { status, session } = useStore(runtime.store);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  const content = (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => runtime.services.errorReporter.reportError(error)}
    >
      {status === 'failed' && <CrashScreen />}
      {(status === 'signedIn' || status === 'signedOut') && (
        // The key discards the previous user's queries, screens and dialogs.
        <QueryProvider key={session?.context.userId}>
          <MapProviderContext value={mapProvider}>
            <RootNavigator isSignedIn={session !== null} />
          </MapProviderContext>
        </QueryProvider>
      )}
    </ErrorBoundary>
  );

  return (
    <RuntimeContext value={runtime}>
      <UserSessionContext value={session}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider designLanguage={designLanguage}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <SafeAreaProvider>
                  {safeAreaInsets ? (
                    <SafeAreaInsetsContext value={safeAreaInsets}>{content}</SafeAreaInsetsContext>
                  ) : (
                    content
                  )}
                </SafeAreaProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </UserSessionContext>
    </RuntimeContext>
  );
}
