import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../src/components/Toast/ToastHost';
import { ConfirmProvider } from '../src/contexts/ConfirmContext';
import { DataProviders } from '../src/contexts/DataProviders';
import { LanguageProvider } from '../src/contexts/LanguageContext';
import { PlatformServicesProvider } from '../src/contexts/PlatformServicesContext';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import type { PlatformServices } from '../src/platform/types';
import type { Account } from '../src/services/apiTypes';
import { storeSession } from './accounts';
import { createFakePlatformServices } from './fakePlatformServices';
import './mockServer';

export interface RenderOptions {
  /** Without an account, the user is a guest. */
  account?: Account;
  platformServices?: PlatformServices;
}

/** Renders a component inside the app's providers. For a whole screen, use renderApp. */
export async function renderWithProviders(
  element: ReactElement,
  { account, platformServices = createFakePlatformServices() }: RenderOptions = {},
): Promise<void> {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PlatformServicesProvider platformServices={platformServices}>
            <ThemeProvider>
              <LanguageProvider>
                <ConfirmProvider>
                  <DataProviders>
                    <NavigationContainer>
                      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                    </NavigationContainer>
                  </DataProviders>
                </ConfirmProvider>
                <ToastHost />
              </LanguageProvider>
            </ThemeProvider>
          </PlatformServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  if (account) {
    await storeSession(account);
  }
  render(element, { wrapper: Providers });
  // Restoring from the mocked storage takes only microtasks, which an asynchronous act drains.
  await act(async () => {});
}
