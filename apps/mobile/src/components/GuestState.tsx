import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../contexts/AuthContext';
import { illustrations } from '../theme/artwork';
import { EmptyState } from './EmptyState';

const ARTWORK = {
  ranking: illustrations.ranking,
  feed: illustrations.feed,
  profile: illustrations.similarUsers,
};

/** Tells a guest what signing in gives on a tab. A direct child of `Screen`. */
export function GuestState({ feature }: { feature: keyof typeof ARTWORK }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { requireSignIn } = useAuth();

  return (
    <EmptyState
      artwork={ARTWORK[feature]}
      title={t(`guest.${feature}.title`)}
      message={t(`guest.${feature}.message`)}
      action={{ label: t('common:actions.signIn'), onPress: () => requireSignIn() }}
    />
  );
}
