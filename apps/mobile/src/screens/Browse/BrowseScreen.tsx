import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '../../components/CategoryFilter';
import { ChipRow } from '../../components/ChipRow';
import { NeighbourhoodList } from '../../components/NeighbourhoodList/NeighbourhoodList';
import { RangeChip } from '../../components/RangeChip';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocation } from '../../contexts/LocationContext';
import { useDishes } from '../../hooks/useDishes';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/layout';
import { BrowseHeading } from './BrowseHeading';
import { BrowseList } from './BrowseList';
import { DishFilterChip } from './DishFilterChip';
import type { BrowseFilter } from './useBrowse';

export function BrowseScreen({ route }: RootScreenProps<'Browse'>): ReactElement {
  const { t } = useTranslation('home');
  const { status, origin, rangeM } = useLocation();
  const [filter, setFilter] = useState<BrowseFilter>(route.params ?? {});
  const dish = useDishes().data?.find(({ id }) => id === filter.dishId);
  const header = <StackHeader title={t('browse.title')} />;

  if (origin === null) {
    return (
      <Screen header={header}>
        {status === 'loading' ? (
          <RowListSkeleton hasRank style={styles.skeleton} />
        ) : (
          <NeighbourhoodList introduction={t('location.deniedMessage')} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.filters}>
        <ChipRow>
          <RangeChip rangeM={rangeM} />
          <DishFilterChip
            dish={dish}
            category={filter.category}
            onSelect={(dishId) => setFilter(dishId ? { dishId } : { category: filter.category })}
          />
        </ChipRow>
        <CategoryFilter
          category={filter.category}
          onSelect={(category) => setFilter({ ...filter, category })}
        />
      </View>
      <BrowseList
        // A new filter or range starts at the top of the list.
        key={JSON.stringify([filter, rangeM])}
        origin={origin}
        filter={filter}
        heading={<BrowseHeading dish={dish} origin={origin} rangeM={rangeM} />}
        onClearFilter={() => setFilter({})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  filters: { paddingBottom: spacing.xs },
});
