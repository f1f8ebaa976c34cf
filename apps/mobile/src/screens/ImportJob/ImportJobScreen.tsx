import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useImportJob } from '../../hooks/useImports';
import type { RootScreenProps } from '../../navigation/types';
import type { ImportResult, ImportSource } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { ImportResultView } from './ImportResultView';
import { ImportReview } from './ImportReview';
import { ReviewSkeleton } from './ReviewSkeleton';

export function ImportJobScreen({ navigation, route }: RootScreenProps<'ImportJob'>): ReactElement {
  const { t } = useTranslation('imports');
  const { isSignedIn } = useAuth();
  const query = useImportJob(route.params.importId);
  const [result, setResult] = useState<ImportResult | null>(null);
  const job = query.data;
  const hasItems = job !== undefined && job.items.length > 0;

  // The input screen is kept only for a job that fails. Otherwise Back leads to the sources.
  useEffect(() => {
    if (hasItems && navigation.getState().routes.some(({ name }) => name === 'ImportInput')) {
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ name }) => name !== 'ImportInput');
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }
  }, [hasItems, navigation]);

  // Merging keeps an input screen that already takes names in that mode.
  const editInput = (source: ImportSource, shouldUseNames: boolean) =>
    navigation.popTo('ImportInput', shouldUseNames ? { source, isNameList: true } : { source }, {
      merge: true,
    });

  // The queue opens over My Ranking, so that closing it shows what was ranked.
  const startRanking = () => {
    navigation.popTo('Tabs', { screen: 'MyRanking' });
    navigation.navigate('UnrankedQueue');
  };

  if (result) {
    return (
      <ImportResultView
        result={result}
        onStartRanking={startRanking}
        onClose={() => navigation.popTo('Tabs')}
      />
    );
  }
  if (hasItems) {
    return (
      <ImportReview
        savedJob={job}
        onRefresh={query.refetch}
        onConfirmed={setResult}
        onStartRanking={startRanking}
      />
    );
  }

  const renderContent = () => {
    if (!isSignedIn) {
      return <GuestState feature="ranking" />;
    }
    if (!job) {
      return query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <ReviewSkeleton />
      );
    }
    switch (job.status) {
      case 'parsing':
        return <ImportProgress job={job} isDisconnected={query.isError} />;
      case 'failed':
        return (
          <ImportFailure
            job={job}
            onEditInput={(shouldUseNames) => editInput(job.source, shouldUseNames)}
          />
        );
      default:
        return (
          <EmptyState
            artwork={illustrations.inbox}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => editInput(job.source, false),
            }}
          />
        );
    }
  };

  return <Screen header={<StackHeader title={t('title')} />}>{renderContent()}</Screen>;
}
