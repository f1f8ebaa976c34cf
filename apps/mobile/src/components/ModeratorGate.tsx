import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { hasErrorCode } from '../services/apiError';
import { illustrations } from '../theme/artwork';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface ModeratorGateProps {
  /** The title of the screen that the gate replaces. */
  title: string;
  /** The error of the screen's query. The server's `forbidden` overrides the role in the stored account. */
  error?: unknown;
}

/** Renders its children for a moderator, and a screen that explains the refusal for anyone else. */
export function ModeratorGate({
  title,
  error,
  children,
}: PropsWithChildren<ModeratorGateProps>): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { account } = useAuth();
  const navigation = useRootNavigation();

  if (account?.role === 'moderator' && !hasErrorCode(error, 'forbidden')) {
    return children;
  }

  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        artwork={illustrations.locked}
        title={t('forbidden.title')}
        message={t('forbidden.message')}
        action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
