import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { illustrations } from '../theme/artwork';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces children with a recovery screen after a rendering error. Restarting remounts them. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        artwork={illustrations.repair}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
