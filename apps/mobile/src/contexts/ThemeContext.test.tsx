import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ThemeProvider, useAppearance, useTheme } from './ThemeContext';

async function renderTheme() {
  const view = renderHook(() => ({ ...useTheme(), ...useAppearance() }), {
    wrapper: ThemeProvider,
  });
  await waitFor(() => expect(view.result.current).toBeTruthy());
  return view;
}

describe('ThemeProvider', () => {
  it('keeps an override after a restart', async () => {
    const firstLaunch = await renderTheme();
    await act(async () => firstLaunch.result.current.setAppearancePreference('dark'));
    firstLaunch.unmount();

    const { result } = await renderTheme();

    expect(result.current.scheme).toBe('dark');
  });

  it('follows the system when the stored preference is invalid', async () => {
    await AsyncStorage.setItem('matjjang.appearance', 'sepia');

    const { result } = await renderTheme();

    expect(result.current.appearancePreference).toBe('system');
  });
});
