import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalizedName } from '../services/apiTypes';

/** Returns a function that selects a name's text in the current language, or the other language if that is empty. */
export function useLocalizedName(): (name: LocalizedName) => string {
  const { language } = useTranslation().i18n;

  return useCallback(
    (name) => (language === 'ko' ? name.ko || name.en : name.en || name.ko),
    [language],
  );
}
