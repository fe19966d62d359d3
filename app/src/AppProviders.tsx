import { DarkTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, OverlayHost } from './components/ui';
import { i18n } from './locales';
import type { AppRoutes } from './navigation/appRoutes';
import { navigationRef } from './navigation/navigate';
import { reportError } from './services/crashReports';
import { palette } from './theme';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.mint, background: palette.page },
};

/** Makes a browser's Back button work, while its address and history say nothing of a patient. */
const browserHistory: LinkingOptions<AppRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

export function AppProviders({ store, children }: { store: Store; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ErrorBoundary onError={reportError}>
            <NavigationContainer
              ref={navigationRef}
              theme={navigationTheme}
              linking={browserHistory}
              documentTitle={{ formatter: () => i18n.t('shell.appName') }}
            >
              <OverlayHost>{children}</OverlayHost>
            </NavigationContainer>
          </ErrorBoundary>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
