import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { SectionHeader } from '../../components/SectionHeader';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useDeleteImport } from '../../hooks/useImports';
import type { ImportSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { ImportHistoryRow } from './ImportHistoryRow';

interface ImportHistoryProps {
  query: UseQueryResult<ImportSummary[]>;
  onOpen: (importId: string) => void;
}

/** Renders nothing for a user who has no imports. */
export function ImportHistory({ query, onOpen }: ImportHistoryProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const deleteImport = useDeleteImport();

  const handleDelete = async (importId: string) => {
    const isConfirmed = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteImport.mutateAsync(importId);
    } catch (error) {
      showErrorToast(t('history.deleteFailed'), error);
    }
  };

  if (query.data?.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('history.title')} />
      <Card padding="rows">
        {query.data ? (
          <DividedRows>
            {query.data.map((summary) => (
              <ImportHistoryRow
                key={summary.id}
                summary={summary}
                onOpen={() => onOpen(summary.id)}
                onDelete={() => handleDelete(summary.id)}
              />
            ))}
          </DividedRows>
        ) : query.isError ? (
          <ErrorState
            layout="compact"
            title={t('history.loadFailed')}
            error={query.error}
            onRetry={query.refetch}
          />
        ) : (
          <RowListSkeleton rowCount={2} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
