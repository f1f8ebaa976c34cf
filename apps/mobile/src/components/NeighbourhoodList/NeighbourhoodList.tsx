import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../contexts/LocationContext';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useNeighbourhoods } from '../../hooks/useNeighbourhoods';
import type { Neighbourhood } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { groupByCity } from '../../utils/neighbourhoods';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { RowListSkeleton } from '../RowListSkeleton';
import { ScreenScrollView } from '../ScreenScrollView';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { CitySection } from './CitySection';
import { DeviceLocationButton } from './DeviceLocationButton';

const MAX_SEARCH_LENGTH = 100;

interface NeighbourhoodListProps {
  introduction?: string;
  /** Called once a neighbourhood or the device's location has become the origin. */
  onOriginChange?: () => void;
}

export function NeighbourhoodList({
  introduction,
  onOriginChange,
}: NeighbourhoodListProps): ReactElement {
  const { t } = useTranslation('home');
  const localizeName = useLocalizedName();
  const { pickedNeighbourhood, pickNeighbourhood } = useLocation();
  const [searchText, setSearchText] = useState('');
  const { neighbourhoods, isSearching, error, refetch } = useNeighbourhoods(searchText);
  const hasSearchText = searchText.trim() !== '';

  const handleSelect = (neighbourhood: Neighbourhood) => {
    pickNeighbourhood(neighbourhood);
    onOriginChange?.();
  };

  const renderResults = () => {
    if (!neighbourhoods && error) {
      return <ErrorState layout="list" error={error} onRetry={refetch} />;
    }
    if (!neighbourhoods || (neighbourhoods.length === 0 && isSearching)) {
      return <RowListSkeleton />;
    }
    if (neighbourhoods.length === 0) {
      return (
        <EmptyState
          layout="list"
          artwork={illustrations.neighbourhood}
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
          action={{ label: t('picker.clearSearch'), onPress: () => setSearchText('') }}
        />
      );
    }
    return groupByCity(neighbourhoods, localizeName).map((group) => (
      <CitySection
        key={group.city}
        group={group}
        isCollapsible={!hasSearchText}
        selectedId={pickedNeighbourhood?.id}
        onSelect={handleSelect}
      />
    ));
  };

  return (
    <>
      <View style={styles.search}>
        {introduction ? <Text color="secondaryText">{introduction}</Text> : null}
        <SearchField
          label={t('picker.search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag" onRefresh={refetch}>
        {!hasSearchText && <DeviceLocationButton onLocated={onOriginChange} />}
        {renderResults()}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
