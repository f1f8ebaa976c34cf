import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { illustrations } from '../theme/artwork';
import { EmptyState, type EmptyStateLayout } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
  layout?: EmptyStateLayout;
}

export function ErrorState({
  error,
  onRetry,
  title,
  isRetrying,
  layout,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      artwork={illustrations.error}
      title={title ?? t('errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry, isLoading: isRetrying }}
      layout={layout}
    />
  );
}
