import { useTheme } from '../contexts/ThemeContext';
import { darkTheme, lightTheme, type Theme } from '../theme/themes';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = { light: createStyles(lightTheme), dark: createStyles(darkTheme) };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
