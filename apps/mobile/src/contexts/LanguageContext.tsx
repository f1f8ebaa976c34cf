import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';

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

/** Renders nothing until the stored preference is read, so that the first frame has the right language. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = usePlatformServices();
  const [languagePreference, setLanguagePreference] = useStoredOption(
    'matjjang.language',
    LANGUAGE_PREFERENCES,
    'system',
  );

  const contextValue = useMemo(() => {
    if (!languagePreference) {
      return null;
    }
    const language =
      languagePreference === 'system'
        ? selectLanguage(locale.getLanguageTags())
        : languagePreference;
    return { language, languagePreference, setLanguagePreference };
  }, [locale, languagePreference, setLanguagePreference]);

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
