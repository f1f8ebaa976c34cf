import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useFavourites } from '../../hooks/useFavourites';
import { usePendingImportItemCount } from '../../hooks/usePendingImportItems';
import { spacing } from '../../theme/layout';
import type { PersonalRanking } from '../../utils/personalRanking';
import { EmptyList } from './EmptyList';
import { FilteredList } from './FilteredList';
import { LIST_NAMES, toListItem, type ListItem, type ListName } from './listItems';
import { QueueCard } from './QueueCard';

interface RankingListsProps {
  ranking: PersonalRanking;
  refetchVisits: () => Promise<unknown>;
}

export function RankingLists({ ranking, refetchVisits }: RankingListsProps): ReactElement {
  const { t } = useTranslation('ranking');
  const favourites = useFavourites();
  const queueLength = ranking.unranked.length + usePendingImportItemCount();
  const [listName, setListName] = useState<ListName>('ranked');

  const lists = useMemo<Record<ListName, ListItem[] | undefined>>(
    () => ({
      ranked: ranking.ranked.map(toListItem),
      unranked: ranking.unranked.map(toListItem),
      favourites: favourites.data?.map((restaurant) => ({ restaurant })),
    }),
    [ranking, favourites.data],
  );
  const items = lists[listName];

  const hasAnyItem = ranking.ranked.length + queueLength + (favourites.data?.length ?? 0) > 0;
  if (!hasAnyItem && listName === 'ranked') {
    return <EmptyList variant="ranked" layout="screen" />;
  }

  function renderList() {
    if (items) {
      const hasQueueCard = queueLength > 0 && listName !== 'favourites';
      return (
        <FilteredList
          key={listName}
          items={items}
          header={hasQueueCard && <QueueCard queueLength={queueLength} />}
          emptyState={
            <EmptyList
              variant={listName === 'unranked' && queueLength > 0 ? 'pending' : listName}
              layout="list"
            />
          }
          onRefresh={() => Promise.all([refetchVisits(), favourites.refetch()])}
        />
      );
    }
    if (favourites.error) {
      return <ErrorState error={favourites.error} onRetry={favourites.refetch} />;
    }
    return <RowListSkeleton rowCount={6} style={styles.skeleton} />;
  }

  return (
    <>
      <UnderlineTabs
        tabs={LIST_NAMES.map((name) => ({ value: name, label: t(`lists.${name}`) }))}
        selectedValue={listName}
        onSelect={setListName}
      />
      {renderList()}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
