import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineBanner } from './components/OfflineBanner';
import { ToastHost } from './components/Toast/ToastHost';
import { ConfirmProvider } from './contexts/ConfirmContext';
import { DataProviders } from './contexts/DataProviders';
import { LanguageProvider } from './contexts/LanguageContext';
import { PlatformServicesProvider, usePlatformServices } from './contexts/PlatformServicesContext';
import { ThemeProvider, useAppearance, useTheme } from './contexts/ThemeContext';
import { BannerLayout } from './navigation/BannerLayout';
import { navigationRef } from './navigation/navigationRef';
import { createNavigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/types';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';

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
  const { appearancePreference } = useAppearance();
  const { appearance, splash } = usePlatformServices();
  const hideSplash = () => void splash.hide();

  useEffect(() => {
    appearance.setColorScheme(appearancePreference);
  }, [appearance, appearancePreference]);

  return (
    <View style={[styles.container, { backgroundColor: theme.colors.background }]}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={hideSplash}>
        <ConfirmProvider>
          <DataProviders>
            <NavigationContainer
              ref={navigationRef}
              theme={navigationTheme}
              documentTitle={{ enabled: false }}
              onReady={hideSplash}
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
