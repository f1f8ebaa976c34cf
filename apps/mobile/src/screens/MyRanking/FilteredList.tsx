import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { Visit } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { FilterChips } from './FilterChips';
import { EMPTY_FILTER, filterItems, type ListItem } from './listItems';
import { ListRow } from './ListRow';
import { VisitActionSheet } from './VisitActionSheet';

interface FilteredListProps {
  items: ListItem[];
  header: ReactNode;
  /** Shown when `items` is empty, whatever the filter. */
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function FilteredList({
  items,
  header,
  emptyState,
  onRefresh,
}: FilteredListProps): ReactElement {
  const { t } = useTranslation('ranking');
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The visit outlives isOpen, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<{ isOpen: boolean; visit?: Visit }>({ isOpen: false });
  const visibleItems = useMemo(() => filterItems(items, filter), [items, filter]);
  const openMenu = useCallback((visit: Visit) => setMenu({ isOpen: true, visit }), []);

  return (
    <>
      <FlashList
        data={visibleItems}
        keyExtractor={(item) => item.restaurant.id}
        renderItem={({ item }) => <ListRow {...item} onOpenMenu={openMenu} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {items.length > 0 && <FilterChips items={items} filter={filter} onChange={setFilter} />}
          </View>
        }
        ListEmptyComponent={
          items.length === 0 ? (
            emptyState
          ) : (
            <EmptyState
              layout="list"
              artwork={illustrations.search}
              title={t('empty.filtered.title')}
              message={t('empty.filtered.message')}
              action={{ label: t('empty.filtered.action'), onPress: () => setFilter(EMPTY_FILTER) }}
            />
          )
        }
        // The default would keep a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      />
      <VisitActionSheet
        isOpen={menu.isOpen}
        visit={menu.visit}
        canRecompare={items.length > 1}
        onClose={() => setMenu((previous) => ({ ...previous, isOpen: false }))}
      />
    </>
  );
}

function RowSeparator() {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  separator: { paddingHorizontal: spacing.gutter },
});
