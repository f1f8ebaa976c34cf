import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

async function emitAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

/** Sends the app to the background and back. */
export async function returnToForeground(): Promise<void> {
  await emitAppState('background');
  await emitAppState('active');
}
