import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryFilter } from '../../components/CategoryFilter';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocation } from '../../contexts/LocationContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset } from '../../navigation/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Category } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { createRegion } from './mapRegion';
import { PinRow } from './PinRow';
import { useMapPins, type MapPinsQuery } from './useMapPins';

/** About 3 km across. */
const LIST_SPAN_DEGREES = 0.03;

/** Replaces the map in an Android build without a Google Maps key. */
export function PinList(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useRootNavigation();
  const { origin } = useLocation();
  const [category, setCategory] = useState<Category>();
  const query = useMapPins(origin && createRegion(origin, LIST_SPAN_DEGREES), category);

  const searchButton = (
    <IconButton
      variant="round"
      icon={faMagnifyingGlass}
      label={t('common:actions.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );

  return (
    <Screen header={<LargeTitleHeader title={t('title')} actions={searchButton} />}>
      <CategoryFilter category={category} onSelect={setCategory} />
      {query.pins.length > 0 ? (
        <PinRows key={category} query={query} />
      ) : (
        <PinListPlaceholder
          query={query}
          onClearCategory={category && (() => setCategory(undefined))}
        />
      )}
    </Screen>
  );
}

function PinRows({ query }: { query: MapPinsQuery }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useRootNavigation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlashList
      data={query.pins}
      keyExtractor={(pin) => pin.id}
      renderItem={({ item: pin, index }) => (
        <PinRow
          pin={pin}
          rank={index + 1}
          onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: pin.id })}
        />
      )}
      ListHeaderComponent={
        <Text variant="metadata" color="secondaryText" style={styles.notice}>
          {t('list.notice')}
        </Text>
      }
      ItemSeparatorComponent={Divider}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

interface PinListPlaceholderProps {
  query: MapPinsQuery;
  /** Undefined when no category is selected. */
  onClearCategory: (() => void) | undefined;
}

function PinListPlaceholder({ query, onClearCategory }: PinListPlaceholderProps): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useRootNavigation();
  const { status } = useLocation();
  const pickerAction = {
    label: t('status.pickNeighbourhood'),
    onPress: () => navigation.navigate('NeighbourhoodPicker'),
  };

  if (status === 'loading' || query.isFetching) {
    return <RowListSkeleton hasRank style={styles.skeleton} />;
  }
  if (status !== 'ready') {
    return (
      <EmptyState
        artwork={illustrations.neighbourhood}
        title={t('status.noOrigin')}
        message={t('list.noOriginMessage')}
        action={pickerAction}
      />
    );
  }
  if (query.error !== null) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      artwork={illustrations.map}
      title={t(onClearCategory ? 'status.emptyCategory' : 'status.empty')}
      message={t('list.emptyMessage')}
      action={
        onClearCategory ? { label: t('status.showAll'), onPress: onClearCategory } : pickerAction
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.sm },
  skeleton: { paddingHorizontal: spacing.gutter },
});
