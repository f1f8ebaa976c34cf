import type { ReactElement } from 'react';

import { VisitPlaceholder } from '../../components/VisitPlaceholder';
import { useVisits } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/types';
import { findVisit } from '../../utils/personalRanking';
import { CompareFlow } from './CompareFlow';

export function CompareScreen({ navigation, route }: RootScreenProps<'Compare'>): ReactElement {
  const { visitId, isQueueRun = false, ...options } = route.params;
  const visits = useVisits();
  const visit = visits.data && findVisit(visits.data, visitId);

  if (!visits.data || !visit) {
    return <VisitPlaceholder visits={visits} />;
  }

  function handleSaved(mutationId: string) {
    if (isQueueRun) {
      navigation.goBack();
    } else {
      navigation.replace('RankResult', { visitId, mutationId });
    }
  }

  return (
    <CompareFlow
      key={visitId}
      visit={visit}
      rankedVisits={visits.data.ranked}
      options={options}
      shouldExplainExit={visit.status === 'unranked' && !isQueueRun}
      onSaved={handleSaved}
    />
  );
}
