import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { useStoredOption } from '../hooks/useStoredOption';
import { i18n, selectLanguage, type Language } from '../locales/i18n';
import { usePlatformServices } from './PlatformServicesContext';

export const LANGUAGE_PREFERENCES = ['system', 'en', 'ko'] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

interface LanguageContextValue {
  language: Language;
  languagePreference: LanguagePreference;
  setLanguagePreference: (preference: LanguagePreference) => void;
}

const LanguageContext = createContext<LanguageContextValue | null>(null);

/** The phone's language can change only while the app is in the background. */
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders nothing until the stored preference is read, so that the first frame has the right language. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = usePlatformServices();
  const systemLanguage = useSyncExternalStore(subscribeToAppState, () =>
    selectLanguage(locale.getLanguageTags()),
  );
  const [languagePreference, setLanguagePreference] = useStoredOption(
    'matjjang.language',
    LANGUAGE_PREFERENCES,
    'system',
  );

  const contextValue = useMemo(() => {
    if (!languagePreference) {
      return null;
    }
    const language = languagePreference === 'system' ? systemLanguage : languagePreference;
    return { language, languagePreference, setLanguagePreference };
  }, [systemLanguage, languagePreference, setLanguagePreference]);

  useLayoutEffect(() => {
    if (contextValue) {
      void i18n.changeLanguage(contextValue.language);
    }
  }, [contextValue]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={contextValue}>{contextValue && children}</LanguageContext>
    </I18nextProvider>
  );
}

export function useLanguage(): LanguageContextValue {
  const contextValue = useContext(LanguageContext);
  if (!contextValue) {
    throw new Error('useLanguage requires a LanguageProvider ancestor');
  }
  return contextValue;
}
