import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { SectionHeader } from '../../components/SectionHeader';
import { SimilarUserRow } from '../../components/SimilarUserRow';
import { SimilarUsersEmptyState } from '../../components/SimilarUsersEmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { SimilarityOverview } from '../../services/apiTypes';

const PREVIEW_COUNT = 3;

export function SimilarUserSection({
  query,
}: {
  query: UseQueryResult<SimilarityOverview>;
}): ReactElement {
  const { t } = useTranslation(['social', 'common']);
  const navigation = useRootNavigation();

  return (
    <>
      <SectionHeader
        title={t('twins.title')}
        action={{
          label: t('common:actions.seeAll'),
          'aria-label': t('twins.seeAll'),
          onPress: () => navigation.navigate('Twins'),
        }}
      />
      <SimilarUserPreview query={query} />
    </>
  );
}

function SimilarUserPreview({
  query: { data, error, refetch },
}: {
  query: UseQueryResult<SimilarityOverview>;
}) {
  if (!data) {
    return error ? (
      <ErrorState layout="compact" error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton rowCount={PREVIEW_COUNT} leading="avatar" />
    );
  }

  if (data.similarUsers.length === 0) {
    return (
      <Card padding="rows">
        <SimilarUsersEmptyState overview={data} layout="compact" />
      </Card>
    );
  }

  return (
    <DividedRows>
      {data.similarUsers.slice(0, PREVIEW_COUNT).map((similarUser) => (
        <SimilarUserRow key={similarUser.user.id} similarUser={similarUser} />
      ))}
    </DividedRows>
  );
}
