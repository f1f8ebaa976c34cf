import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { DishSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';

export function NeighbourhoodDishes({ dishes }: { dishes: DishSummary[] }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const localizeName = useLocalizedName();

  return (
    <View role="region" aria-label={t('neighbourhoodDishes.title')}>
      <SectionHeader title={t('neighbourhoodDishes.title')} style={styles.header} />
      <ChipRow style={styles.chips}>
        {dishes.map((dish) => (
          <Chip
            key={dish.id}
            label={localizeName(dish.name)}
            artwork={getFoodArtwork(dish.category, dish.id)}
            onPress={() => navigation.navigate('Browse', { dishId: dish.id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  chips: { marginTop: -spacing.xs },
});
