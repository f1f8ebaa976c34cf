import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineBanner } from './components/OfflineBanner';
import { ToastHost } from './components/Toast/ToastHost';
import { ConfirmProvider } from './contexts/ConfirmContext';
import { DataProviders } from './contexts/DataProviders';
import { LanguageProvider } from './contexts/LanguageContext';
import { PlatformServicesProvider, usePlatformServices } from './contexts/PlatformServicesContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { BannerLayout } from './navigation/BannerLayout';
import { navigationRef } from './navigation/navigationRef';
import { createNavigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/types';

export function App({ platformServices }: { platformServices: PlatformServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.container}>
      <SafeAreaProvider>
        <PlatformServicesProvider platformServices={platformServices}>
          <ThemeProvider>
            <LanguageProvider>
              <AppShell />
            </LanguageProvider>
          </ThemeProvider>
        </PlatformServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppShell() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { splash } = usePlatformServices();

  useEffect(() => {
    void splash.hide();
  }, [splash]);

  return (
    <View style={[styles.container, { backgroundColor: theme.colors.background }]}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <ConfirmProvider>
          <DataProviders>
            <NavigationContainer
              ref={navigationRef}
              theme={navigationTheme}
              documentTitle={{ enabled: false }}
            >
              <BottomSheetModalProvider>
                <BannerLayout banner={<OfflineBanner />}>
                  <RootNavigator />
                </BannerLayout>
              </BottomSheetModalProvider>
            </NavigationContainer>
          </DataProviders>
        </ConfirmProvider>
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
