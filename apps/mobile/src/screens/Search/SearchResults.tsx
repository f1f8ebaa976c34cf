import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocation } from '../../contexts/LocationContext';
import { useStartRegistration } from '../../hooks/useStartRegistration';
import { useVisits } from '../../hooks/useVisits';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { SearchResult } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { findRestaurantVisit } from '../../utils/personalRanking';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  results: SearchResult[];
  /** Called before a result is opened or registered. */
  onChoose: () => void;
  onAdd: () => void;
}

export function SearchResults({ results, onChoose, onAdd }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useRootNavigation();
  const startRegistration = useStartRegistration();
  const { origin } = useLocation();
  const { data: ranking } = useVisits();
  const sections = [
    { title: t('nearby'), items: results.filter(({ isNearby }) => isNearby) },
    {
      title: t(origin ? 'elsewhere' : 'results'),
      items: results.filter(({ isNearby }) => !isNearby),
    },
  ].filter(({ items }) => items.length > 0);

  const renderRow = (result: SearchResult) => {
    const restaurantId = result.restaurant.id;
    return (
      <SearchResultRow
        key={restaurantId}
        result={result}
        ownPosition={ranking && findRestaurantVisit(ranking, restaurantId)?.position}
        onOpen={() => {
          onChoose();
          navigation.navigate('RestaurantDetail', { restaurantId });
        }}
        onRegister={() => {
          onChoose();
          startRegistration(restaurantId);
        }}
      />
    );
  };

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {sections.map(({ title, items }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <DividedRows>{items.map(renderRow)}</DividedRows>
        </View>
      ))}
      <View style={styles.addPrompt}>
        <Text color="secondaryText" align="center">
          {t('addPrompt')}
        </Text>
        <Button label={t('add')} icon={faPlus} variant="secondary" onPress={onAdd} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ addPrompt: { gap: spacing.md, marginTop: spacing.xl } });
