import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAuth } from '../../contexts/AuthContext';
import { useLocation } from '../../contexts/LocationContext';
import { useRestaurantSearch } from '../../hooks/useRestaurantSearch';
import type { RootScreenProps } from '../../navigation/types';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { MAX_RESTAURANT_NAME_LENGTH } from '../../utils/restaurantLimits';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useRecentSearches } from './useRecentSearches';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { requireSignIn } = useAuth();
  const { origin } = useLocation();
  const [text, setText] = useState('');
  const query = text.trim();
  const { results, resultsQuery, isSearching, error, refetch } = useRestaurantSearch(query, origin);
  const { recentQueries, addRecentQuery, clearRecentQueries } = useRecentSearches();

  const commitQuery = () => {
    Keyboard.dismiss();
    addRecentQuery(query);
  };

  const handleSelectSuggestion = (suggestion: string) => {
    Keyboard.dismiss();
    setText(suggestion);
  };

  const handleAdd = () =>
    requireSignIn(() => navigation.navigate('AddRestaurant', { name: query }));

  const renderContent = () => {
    if (query === '') {
      return (
        <SearchSuggestions
          recentQueries={recentQueries}
          onSelect={handleSelectSuggestion}
          onClearRecent={clearRecentQueries}
        />
      );
    }
    if (results?.length) {
      return <SearchResults results={results} onChoose={commitQuery} onAdd={handleAdd} />;
    }
    if (results) {
      return (
        <EmptyState
          artwork={illustrations.search}
          title={t('empty.title', { query: resultsQuery })}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: handleAdd }}
        />
      );
    }
    return error && !isSearching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton style={styles.skeleton} />
    );
  };

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            icon={faChevronLeft}
            label={t('common:actions.back')}
            onPress={navigation.goBack}
          />
          <SearchField
            label={t('fieldLabel')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={commitQuery}
            maxLength={MAX_RESTAURANT_NAME_LENGTH}
            autoFocus
            style={styles.field}
          />
        </View>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  field: { flex: 1 },
  skeleton: { marginTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
