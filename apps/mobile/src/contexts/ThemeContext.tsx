import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useStoredOption } from '../hooks/useStoredOption';
import { darkTheme, lightTheme, type Theme } from '../theme/themes';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

interface AppearanceContextValue {
  appearancePreference: AppearancePreference;
  setAppearancePreference: (preference: AppearancePreference) => void;
}

const ThemeContext = createContext<Theme>(lightTheme);
const AppearanceContext = createContext<AppearanceContextValue | null>(null);

/** Renders nothing until the stored preference is read, so that the first frame has the right theme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [appearancePreference, setAppearancePreference] = useStoredOption(
    'matjjang.appearance',
    APPEARANCE_PREFERENCES,
    'system',
  );
  const appearance = useMemo(
    () => appearancePreference && { appearancePreference, setAppearancePreference },
    [appearancePreference, setAppearancePreference],
  );

  if (!appearance) {
    return null;
  }

  const scheme = appearancePreference === 'system' ? systemScheme : appearancePreference;
  return (
    <AppearanceContext value={appearance}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAppearance(): AppearanceContextValue {
  const appearance = useContext(AppearanceContext);
  if (!appearance) {
    throw new Error('useAppearance requires a ThemeProvider ancestor');
  }
  return appearance;
}
