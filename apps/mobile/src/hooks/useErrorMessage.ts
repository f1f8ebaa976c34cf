import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/apiError';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      // A newer server may send a code that this version of the app has no text for.
      const defaultValue = t('unknown');
      return error instanceof ApiError ? t(error.code, { defaultValue }) : defaultValue;
    },
    [t],
  );
}
