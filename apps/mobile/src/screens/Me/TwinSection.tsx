import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { SectionHeader } from '../../components/SectionHeader';
import { TwinRow } from '../../components/TwinRow';
import { TwinsEmptyState } from '../../components/TwinsEmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Twins } from '../../services/apiTypes';

const PREVIEW_COUNT = 3;

export function TwinSection({ query }: { query: UseQueryResult<Twins> }): ReactElement {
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
      <TwinPreview query={query} />
    </>
  );
}

function TwinPreview({ query: { data, error, refetch } }: { query: UseQueryResult<Twins> }) {
  if (!data) {
    return error ? (
      <ErrorState layout="compact" error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton rowCount={PREVIEW_COUNT} leading="avatar" />
    );
  }

  if (data.twins.length === 0) {
    return (
      <Card padding="rows">
        <TwinsEmptyState twins={data} layout="compact" />
      </Card>
    );
  }

  return (
    <DividedRows>
      {data.twins.slice(0, PREVIEW_COUNT).map((twin) => (
        <TwinRow key={twin.user.id} twin={twin} />
      ))}
    </DividedRows>
  );
}
