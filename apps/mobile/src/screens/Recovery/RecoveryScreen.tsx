import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { illustrations } from '../../theme/artwork';

/** Replaces the app after a rendering error. Restarting remounts the app on Home. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        artwork={illustrations.repair}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
