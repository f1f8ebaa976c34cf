import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocation } from '../contexts/LocationContext';
import { useFormatters } from '../hooks/useFormatters';
import { useLocalizedName } from '../hooks/useLocalizedName';
import { useRestaurantSearch } from '../hooks/useRestaurantSearch';
import type { Coordinates } from '../platform/types';
import type { RestaurantSummary } from '../services/apiTypes';
import { illustrations } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { computeDistanceMeters, formatDistance } from '../utils/distance';
import { joinMetadata } from '../utils/joinMetadata';
import { MAX_RESTAURANT_NAME_LENGTH } from '../utils/restaurantLimits';
import { DividedRows } from './DividedRows';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { FullScreenModal, type FullScreenModalProps } from './FullScreenModal';
import { RankRow } from './RankRow';
import { RestaurantArtwork } from './RestaurantArtwork';
import { RowListSkeleton } from './RowListSkeleton';
import { ScreenScrollView } from './ScreenScrollView';
import { SearchField } from './SearchField';

interface PickerContentProps {
  initialQuery?: string;
  /** Results near this point come first. The default is the user's position. */
  center?: Coordinates | null;
  excludedRestaurantId?: string;
  /** Omits the user's private imports, which a moderator cannot see. */
  isPublicOnly?: boolean;
  /** Does not close the picker. */
  onSelect: (restaurant: RestaurantSummary) => void;
}

/** A full-screen search for choosing one existing restaurant. */
export function RestaurantPicker({
  isOpen,
  title,
  onClose,
  ...contentProps
}: FullScreenModalProps & PickerContentProps): ReactElement {
  return (
    <FullScreenModal isOpen={isOpen} title={title} onClose={onClose}>
      <PickerContent {...contentProps} />
    </FullScreenModal>
  );
}

function PickerContent({
  initialQuery = '',
  center,
  excludedRestaurantId,
  isPublicOnly = false,
  onSelect,
}: PickerContentProps) {
  const { t } = useTranslation('search');
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const { origin } = useLocation();
  const searchCenter = center ?? origin;
  const [text, setText] = useState(initialQuery);
  const { results, isSearching, error, refetch } = useRestaurantSearch(text, searchCenter);
  const restaurants = (results ?? [])
    .map((result) => result.restaurant)
    .filter(({ id, isPublic }) => id !== excludedRestaurantId && (isPublic || !isPublicOnly));

  const renderRow = (restaurant: RestaurantSummary) => (
    <RankRow
      key={restaurant.id}
      leading={<RestaurantArtwork category={restaurant.category} photoUrl={restaurant.photoUrl} />}
      title={restaurant.name}
      subtitle={joinMetadata(
        restaurant.isClosed ? t('closed') : formatCategory(restaurant.category),
        restaurant.address || localizeName(restaurant.neighbourhood.name),
      )}
      metricCaption={
        searchCenter ? formatDistance(computeDistanceMeters(searchCenter, restaurant)) : undefined
      }
      onPress={() => onSelect(restaurant)}
    />
  );

  const renderResults = () => {
    if (text.trim() === '') {
      return <EmptyState artwork={illustrations.search} title={t('picker.prompt')} />;
    }
    if (restaurants.length > 0) {
      return (
        <ScreenScrollView keyboardDismissMode="on-drag">
          <DividedRows>{restaurants.map(renderRow)}</DividedRows>
        </ScreenScrollView>
      );
    }
    if (isSearching) {
      return <RowListSkeleton style={styles.skeleton} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return (
      <EmptyState
        artwork={illustrations.search}
        title={t('empty.title', { query: text.trim() })}
        message={t('picker.emptyMessage')}
      />
    );
  };

  return (
    <>
      <SearchField
        label={t('picker.fieldLabel')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_RESTAURANT_NAME_LENGTH}
        autoFocus={initialQuery === ''}
        style={styles.field}
      />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  skeleton: { paddingHorizontal: spacing.gutter },
});
