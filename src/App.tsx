import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/layouts/ErrorBoundary';
import { AppContext, type AppContextValue } from './contexts/AppContext';
import { useSelectedTheme } from './hooks/useSelectedTheme';
import { useStartup } from './hooks/useStartup';
import { i18n } from './locales/i18n';
import { RootNavigator } from './screens/RootNavigator';
import type { Services } from './services/services';
import { createStores } from './stores/createStores';

function ThemedApp(): ReactElement | null {
  const isReady = useStartup();
  const theme = useSelectedTheme();
  if (!isReady) {
    return null;
  }
  return (
    <PaperProvider theme={theme}>
      {/* The app bar is dark blue in both themes. */}
      <StatusBar style="light" />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </PaperProvider>
  );
}

/** Returns the root component of one launch of the app. Each entry point hands in its `services`. */
export function createApp(services: Services): ComponentType {
  const context: AppContextValue = { services, stores: createStores(services) };
  void preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <AppContext value={context}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemedApp />
                <services.TextReaderHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AppContext>
    );
  };
}
