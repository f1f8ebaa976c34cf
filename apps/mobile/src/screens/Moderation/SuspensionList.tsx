import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { UserRow } from '../../components/UserRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useModerationAction, useSuspensions } from '../../hooks/useModeration';
import { api } from '../../services/api';
import type { Suspension } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';

export function SuspensionList(): ReactElement {
  const { t } = useTranslation('moderation');
  const { data: suspensions, error, refetch } = useSuspensions();

  if (!suspensions) {
    return error ? (
      <ErrorState layout="compact" error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton rowCount={2} leading="avatar" />
    );
  }
  if (suspensions.length === 0) {
    return (
      <EmptyState layout="compact" artwork={illustrations.people} title={t('suspension.empty')} />
    );
  }
  return (
    <DividedRows>
      {suspensions.map((suspension) => (
        <SuspensionRow key={suspension.user.id} {...suspension} />
      ))}
    </DividedRows>
  );
}

function SuspensionRow({ user, suspendedAt }: Suspension) {
  const { t } = useTranslation('moderation');
  const { formatShortDate } = useFormatters();
  const { nickname } = user;

  const reinstate = useModerationAction({
    sendRequest: () => api.delete('/moderation/suspensions/{id}', { path: { id: user.id } }),
    successToast: { title: t('suspension.reinstated', { nickname }) },
  });

  return (
    <UserRow
      user={user}
      subtitle={t('suspension.since', { date: formatShortDate(suspendedAt) })}
      action={
        <Button
          size="small"
          label={t('suspension.reinstate')}
          aria-label={t('suspension.reinstateLabel', { nickname })}
          isLoading={reinstate.isPending}
          onPress={reinstate.perform}
        />
      }
    />
  );
}
