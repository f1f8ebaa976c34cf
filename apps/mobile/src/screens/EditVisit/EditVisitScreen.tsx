import { useState, type ReactElement } from 'react';

import { VisitPlaceholder } from '../../components/VisitPlaceholder';
import { useVisits } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/types';
import { findVisit } from '../../utils/personalRanking';
import { EditVisitForm } from './EditVisitForm';

export function EditVisitScreen({ route }: RootScreenProps<'EditVisit'>): ReactElement {
  const visits = useVisits();
  const currentVisit = visits.data && findVisit(visits.data, route.params.visitId);

  // The first loaded visit is kept, so that a refetch cannot close a form that is in use.
  const [visit, setVisit] = useState(currentVisit);
  if (!visit && currentVisit) {
    setVisit(currentVisit);
  }

  return visit ? <EditVisitForm visit={visit} /> : <VisitPlaceholder visits={visits} />;
}
