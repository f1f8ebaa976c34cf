import { setTimeout as sleep } from 'node:timers/promises';
import { act, render } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import type { RootStackParamList } from '../src/navigation/types';
import { storeSession } from './accounts';
import { createFakePlatformServices } from './fakePlatformServices';
import './mockServer';
import type { RenderOptions } from './renderWithProviders';

/** The tab navigator updates its state from a 32 ms timer after it mounts. */
const TAB_TRANSITION_MS = 80;

/** Renders the whole app and resolves once its navigator shows Home. */
export async function renderApp({
  account,
  platformServices = createFakePlatformServices(),
}: RenderOptions = {}): Promise<void> {
  if (account) {
    await storeSession(account);
  }
  render(<App platformServices={platformServices} />);
  // Restoring from the mocked storage takes only microtasks, which an asynchronous act drains.
  await act(async () => {});
  await act(() => sleep(TAB_TRANSITION_MS));
  expect(navigationRef.isReady()).toBe(true);
}

export async function navigateTo<RouteName extends keyof RootStackParamList>(
  routeName: RouteName,
  params?: RootStackParamList[RouteName],
): Promise<void> {
  await act(async () => navigationRef.navigate(routeName, params));
}
